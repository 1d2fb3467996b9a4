import type { PropsWithChildren, ReactElement } from 'react';
import { FoldingCard } from './FoldingCard';
import type { IconName } from './Icon';

interface TickGroupProps extends PropsWithChildren {
  title: string;
  detail?: string;
  icon?: IconName;
  doneCount: number;
  totalCount: number;
}

/** A finished group starts folded. */
export function TickGroup({ doneCount, totalCount, ...props }: TickGroupProps): ReactElement {
  const isFinished = doneCount === totalCount;
  return (
    <FoldingCard
      {...props}
      badge={{ status: 'neutral', label: `${doneCount}/${totalCount}` }}
      isInitiallyExpanded={!isFinished}
    />
  );
}
