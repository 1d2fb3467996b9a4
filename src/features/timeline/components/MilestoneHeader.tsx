import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { RailItem } from '../../../components/Rail';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatRelativeDay, formatWeekdayDate } from '../../../model/dateFormat';
import type { IsoDate } from '../../../model/dates';
import type { Milestone } from '../../../model/task';
import { MILESTONE_LABELS } from '../../../planning/timeline/milestones';

const MILESTONE_ICONS: Partial<Record<Milestone, IconName>> = {
  d1: 'moon-outline',
  d0: 'airplane-outline',
  arrival: 'location-outline',
  preReturn: 'home-outline',
};

interface MilestoneHeaderProps {
  milestone: Milestone;
  date: IsoDate;
  today: IsoDate;
  doneCount: number;
  totalCount: number;
  hasLateTask: boolean;
  isExpanded: boolean;
  isLast: boolean;
  onToggle: (milestone: Milestone) => void;
}

export const MilestoneHeader = memo(function MilestoneHeader({
  milestone,
  date,
  today,
  doneCount,
  totalCount,
  hasLateTask,
  isExpanded,
  isLast,
  onToggle,
}: MilestoneHeaderProps): ReactElement {
  const title = MILESTONE_LABELS[milestone];
  const dateText = `${formatWeekdayDate(date)} · ${formatRelativeDay(date, today)}`;
  const isFinished = doneCount === totalCount;
  const openStatus = hasLateTask ? 'fail' : 'info';
  return (
    <RailItem
      icon={isFinished ? 'checkmark' : (MILESTONE_ICONS[milestone] ?? 'calendar-outline')}
      status={isFinished ? 'pass' : openStatus}
      isLast={isLast && !isExpanded}
    >
      <Touchable
        label={`${title}, ${dateText}, ${doneCount} of ${totalCount} done`}
        aria-expanded={isExpanded}
        onPress={() => onToggle(milestone)}
        className="-mt-1.5 flex-row items-center gap-2"
      >
        <View className="flex-1">
          <Text variant="label" tone="navy">
            {title}
          </Text>
          <Text variant="caption">{dateText}</Text>
        </View>
        <View>
          <StatusBadge status="neutral" label={`${doneCount}/${totalCount}`} />
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
    </RailItem>
  );
});
