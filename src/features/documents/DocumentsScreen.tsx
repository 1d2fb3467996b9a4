import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { FindingCard } from '../../components/FindingCard';
import { Screen } from '../../components/layout/Screen';
import { useListProps } from '../../components/layout/useListProps';
import { TaskGroup } from '../../components/TaskGroup';
import { Text } from '../../components/Text';
import { SECTION_TITLES } from '../../model/section';
import { planDocuments } from '../../planning/documents/documentPlan';
import { collectTasks } from '../../planning/documents/tasks';
import { getVerdict } from '../../planning/documents/verdict';
import type { TripScreenProps } from '../../routes';
import { usePlanContext } from '../../store/planContext';
import { BorderDetails, CollapsibleBorder } from './components/BorderDetails';
import { PermitsSection } from './components/PermitsSection';
import { VerdictCard } from './components/VerdictCard';

const FIRST_SCREEN_BORDER_COUNT = 6;

export function DocumentsScreen({ trip }: TripScreenProps): ReactElement {
  const context = usePlanContext();
  const { kind, borders, tripFindings } = planDocuments(trip, context);
  const verdict = getVerdict(trip, context);
  const listProps = useListProps();
  const hasSeveralBorders = borders.length > 1;
  const problemBorder = borders.find(({ selected }) => selected.passportStatus !== 'pass');
  const otherFindings = [...verdict.airsideVisas, ...verdict.certificates, ...tripFindings];

  return (
    <Screen title={SECTION_TITLES.Documents} overline={trip.name} isScrollable={false}>
      <FlatList
        {...listProps}
        data={borders}
        keyExtractor={({ border }) => border.area}
        ListHeaderComponent={<VerdictCard trip={trip} verdict={verdict} />}
        renderItem={({ item }) => (
          <View className="gap-3 pt-3">
            {hasSeveralBorders ? (
              <CollapsibleBorder
                trip={trip}
                plan={item}
                isInitiallyExpanded={item === problemBorder}
              />
            ) : (
              <BorderDetails trip={trip} plan={item} />
            )}
          </View>
        )}
        ListFooterComponent={
          <View className="gap-3 pt-3">
            {otherFindings.map((finding) => (
              <FindingCard key={finding.id} finding={finding} />
            ))}
            <TaskGroup
              trip={trip}
              title={hasSeveralBorders ? 'For the whole trip' : 'To do and verify'}
              tasks={hasSeveralBorders ? collectTasks(otherFindings) : verdict.tasks}
            />
            {kind === 'international' && (
              <>
                <PermitsSection trip={trip} />
                <Text variant="caption" className="mt-2 text-center">
                  These answers are for one tourist with an ordinary passport. Rules change, and the
                  airline and the border officer decide.
                </Text>
              </>
            )}
          </View>
        }
        initialNumToRender={FIRST_SCREEN_BORDER_COUNT}
      />
    </Screen>
  );
}
