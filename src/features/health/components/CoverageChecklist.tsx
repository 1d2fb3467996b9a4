import type { ReactElement } from 'react';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import { toggleItem } from '../../../model/collections';
import { countCheckedItems, hasPolicy, listCoverageItems } from '../../../planning/health/coverage';
import type { TripScreenProps } from '../../../routes';
import { useUpdateTrip } from '../../../store/hooks';
import { usePlanContext } from '../../../store/planContext';

/** Unfolds once there is a policy to check, and starts folded when every item is ticked. */
export function CoverageChecklist({ trip }: TripScreenProps): ReactElement {
  const updateTrip = useUpdateTrip(trip.id);
  const items = listCoverageItems(trip, usePlanContext());
  const checkedCount = countCheckedItems(trip, items);

  function toggleCoverage(itemId: string): void {
    updateTrip(({ insurance, ...current }) => ({
      ...current,
      insurance: { ...insurance, coverage: toggleItem(insurance.coverage, itemId) },
    }));
  }

  return (
    <CollapsibleCard
      key={String(hasPolicy(trip))}
      title="What it should cover"
      detail="For this trip"
      badge={{ status: 'neutral', label: `${checkedCount}/${items.length}` }}
      isInitiallyExpanded={hasPolicy(trip) && checkedCount < items.length}
    >
      {items.map(({ id, title, detail }) => (
        <CheckboxRow
          key={id}
          title={title}
          detail={detail}
          isChecked={trip.insurance.coverage.includes(id)}
          onChange={() => toggleCoverage(id)}
        />
      ))}
    </CollapsibleCard>
  );
}
