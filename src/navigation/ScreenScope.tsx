import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { RowCard } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Screen } from '../components/layout/Screen';
import { ListRow } from '../components/ListRow';
import { PausablePlanContext, usePlanContext } from '../store/planContext';

/** Uses no planning function, because one of those may be what failed. */
function ScreenFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const navigation = useNavigation();
  const { savedTrips, today } = usePlanContext();
  const currentTrips = savedTrips.filter(({ returnDate }) => !returnDate || returnDate >= today);
  return (
    <Screen title="Something went wrong">
      <EmptyState
        icon="alert-circle-outline"
        title="This screen could not open"
        description="Your trips are unchanged, and the other screens still work."
        action={{ label: 'Try again', onPress: onRetry }}
      />
      {currentTrips.length > 0 && (
        <RowCard>
          {currentTrips.map((trip) => (
            <ListRow
              key={trip.id}
              icon="call-outline"
              title="Emergency"
              detail={trip.name}
              onPress={() => navigation.navigate('Emergency', { tripId: trip.id })}
            />
          ))}
        </RowCard>
      )}
    </Screen>
  );
}

function ScreenScope({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return (
    <PausablePlanContext isPaused={!isFocused}>
      <ErrorBoundary renderFallback={(retry) => <ScreenFailure onRetry={retry} />}>
        {children}
      </ErrorBoundary>
    </PausablePlanContext>
  );
}

/** A navigator's `screenLayout`: contains a crash to its screen and pauses covered screens. */
export function renderScreenScope({ children }: PropsWithChildren): ReactElement {
  return <ScreenScope>{children}</ScreenScope>;
}
