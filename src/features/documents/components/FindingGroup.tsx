import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import { FindingContent } from '../../../components/FindingCard';
import { STATUS_STYLES } from '../../../components/statusStyles';
import { getSeverity, type Finding } from '../../../model/finding';

interface FindingGroupProps {
  title: string;
  detail?: string;
  findings: readonly Finding[];
}

/** Worst first. It starts open when it holds a warning or a fail. */
export function FindingGroup({ findings, ...header }: FindingGroupProps): ReactElement | null {
  const sortedFindings = [...findings].sort(
    (left, right) => getSeverity(right.status) - getSeverity(left.status),
  );
  const status = sortedFindings[0]?.status;
  if (!status) return null;
  return (
    <CollapsibleCard
      // A change of result resets the fold, so that a new problem is never hidden.
      key={status}
      {...header}
      badge={status === 'info' ? undefined : { status, label: STATUS_STYLES[status].label }}
      isInitiallyExpanded={status === 'warn' || status === 'fail'}
    >
      {sortedFindings.map((finding) => (
        <View key={finding.id} role="group" aria-label={finding.title} className="p-4">
          <FindingContent finding={finding} />
        </View>
      ))}
    </CollapsibleCard>
  );
}
