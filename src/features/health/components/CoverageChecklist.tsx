import type { ReactElement } from 'react';
import { FoldingCard } from '../../../components/FoldingCard';
import { TickRow } from '../../../components/TickRow';
import { toggleItem } from '../../../model/collections';
import { countTickedItems, hasPolicy, listCoverageItems } from '../../../planning/health/coverage';
import type { TripScreenProps } from '../../../routes';
import { useUpdateTrip } from '../../../store/hooks';
import { usePlanContext } from '../../../store/planContext';

/** Unfolds once there is a policy to check, and starts folded when every item is ticked. */
export function CoverageChecklist({ trip }: TripScreenProps): ReactElement {
  const updateTrip = useUpdateTrip(trip.id);
  const items = listCoverageItems(trip, usePlanContext());
  const tickedCount = countTickedItems(trip, items);

  function toggleCoverage(itemId: string): void {
    updateTrip(({ insurance, ...current }) => ({
      ...current,
      insurance: { ...insurance, coverage: toggleItem(insurance.coverage, itemId) },
    }));
  }

  return (
    <FoldingCard
      key={String(hasPolicy(trip))}
      title="What it should cover"
      detail="For this trip"
      badge={{ status: 'neutral', label: `${tickedCount}/${items.length}` }}
      isInitiallyExpanded={hasPolicy(trip) && tickedCount < items.length}
    >
      {items.map(({ id, title, detail }) => (
        <TickRow
          key={id}
          title={title}
          detail={detail}
          isChecked={trip.insurance.coverage.includes(id)}
          onChange={() => toggleCoverage(id)}
        />
      ))}
    </FoldingCard>
  );
}
