import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import { FindingContent } from '../../../components/FindingCard';
import { TaskRow } from '../../../components/TaskRow';
import type { Trip } from '../../../model/trip';
import {
  FLAG_LABELS,
  listConfirmTasks,
  type Connection,
} from '../../../planning/flights/connection';
import { listOpenFindings } from '../../../planning/flights/summary';

/** A tick changes `trip`, which only the task rows depend on. */
const MemoizedFindingContent = memo(FindingContent);

interface FlagsCardProps {
  trip: Trip;
  connection: Connection;
}

/** Each flag with its reason and what to confirm. Starts folded once nothing is left open. */
export function FlagsCard({ trip, connection }: FlagsCardProps): ReactElement {
  const { city, flags, findings } = connection;
  const openCount = listConfirmTasks(listOpenFindings(trip, findings)).length;
  return (
    <CollapsibleCard
      icon="flag-outline"
      title={openCount > 0 ? `${openCount} to confirm in ${city}` : `Notes on ${city}`}
      detail={flags.map((flag) => FLAG_LABELS[flag]).join(' · ')}
      isInitiallyExpanded={openCount > 0 || listConfirmTasks(findings).length === 0}
    >
      {findings.map((finding) => (
        <View key={finding.id} className="gap-3 p-4">
          <MemoizedFindingContent finding={finding} />
          {finding.task && (
            <View className="rounded-notice bg-page">
              <TaskRow trip={trip} task={finding.task} detail="" />
            </View>
          )}
        </View>
      ))}
    </CollapsibleCard>
  );
}
