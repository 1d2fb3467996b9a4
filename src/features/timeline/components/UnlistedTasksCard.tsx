import type { ReactElement } from 'react';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import { ListRow } from '../../../components/ListRow';
import type { Trip } from '../../../model/trip';
import { listUnlistedDoneTasks } from '../../../planning/timeline/timeline';
import { usePlanContext } from '../../../store/planContext';

export function UnlistedTasksCard({ trip }: { trip: Trip }): ReactElement | null {
  const tasks = listUnlistedDoneTasks(trip, usePlanContext());
  if (tasks.length === 0) return null;
  return (
    <CollapsibleCard
      title="Also done"
      detail="Ticked before the trip changed, or on another screen"
      badge={{ status: 'neutral', label: String(tasks.length) }}
    >
      {tasks.map(({ id, title }) => (
        <ListRow key={id} title={title} />
      ))}
    </CollapsibleCard>
  );
}
