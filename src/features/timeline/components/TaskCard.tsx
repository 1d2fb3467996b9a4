import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CARD_CLASSES } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { openLink } from '../../../components/openLink';
import { StatusBadge } from '../../../components/StatusBadge';
import { areTaskPropsEqual, TaskStateRow } from '../../../components/TaskRow';
import { TextLink } from '../../../components/TextLink';
import { Touchable } from '../../../components/Touchable';
import { formatWeekdayDate } from '../../../model/dateFormat';
import type { IsoDate } from '../../../model/dates';
import { SECTION_TITLES } from '../../../model/section';
import { REMINDER_CLOCK_TIME } from '../../../planning/reminders/reminderTime';
import type { TimelineTask } from '../../../planning/timeline/timeline';
import { SHADOWS } from '../../../theme/tokens';
import type { TaskActions } from '../useTaskActions';

interface TaskCardProps {
  tripId: string;
  task: TimelineTask;
  milestoneDate: IsoDate;
  /** The day that a reminder would fire. Undefined when the task can have none. */
  reminderDate: IsoDate | undefined;
  areRemindersBlocked: boolean;
  actions: TaskActions;
}

function TaskFooter({ task, reminderDate, actions }: TaskCardProps): ReactElement | null {
  const { title, section, url, source, remind, isLate } = task;
  if (!section && !url && source !== 'user' && !reminderDate && !isLate) return null;
  return (
    <View className="flex-row items-end border-t border-edge pl-4">
      <View className="flex-1 flex-row flex-wrap gap-x-4">
        {section && (
          <TextLink
            label={SECTION_TITLES[section]}
            accessibilityLabel={`${SECTION_TITLES[section]}: ${title}`}
            icon="chevron-forward"
            onPress={() => actions.openSection(section)}
          />
        )}
        {url ? (
          <TextLink
            label="Official page"
            accessibilityLabel={`Official page: ${title}`}
            icon="open-outline"
            onPress={() => openLink(url)}
          />
        ) : null}
        {source === 'user' && (
          <TextLink
            label="Edit"
            accessibilityLabel={`Edit: ${title}`}
            icon="create-outline"
            onPress={() => actions.editTask(task.id)}
          />
        )}
      </View>
      {isLate && (
        <View className="min-h-target justify-center pl-2 pr-3">
          <StatusBadge status="fail" label="Late" />
        </View>
      )}
      {reminderDate && (
        <Touchable
          role="switch"
          label={`Remind me: ${title}`}
          aria-checked={remind}
          onPress={() => actions.setReminder(task, !remind)}
          className="items-center justify-center"
        >
          <Icon
            name={remind ? 'notifications' : 'notifications-outline'}
            color={remind ? 'primary' : 'muted'}
          />
        </Touchable>
      )}
    </View>
  );
}

export const TaskCard = memo(function TaskCard(props: TaskCardProps): ReactElement {
  const { tripId, task, milestoneDate, reminderDate, areRemindersBlocked } = props;
  const hasOwnDate = task.date !== milestoneDate;
  const hasReminder = task.remind && reminderDate !== undefined && !areRemindersBlocked;
  return (
    <View className={CARD_CLASSES} style={SHADOWS.card}>
      <TaskStateRow tripId={tripId} task={task}>
        {(hasOwnDate || hasReminder) && (
          <View className="flex-row flex-wrap gap-1.5 pt-1">
            {hasOwnDate && <StatusBadge status="neutral" label={formatWeekdayDate(task.date)} />}
            {hasReminder && (
              <StatusBadge
                status="neutral"
                label={`Reminder ${formatWeekdayDate(reminderDate)}, ${REMINDER_CLOCK_TIME}`}
              />
            )}
          </View>
        )}
      </TaskStateRow>
      <TaskFooter {...props} />
    </View>
  );
}, areTaskPropsEqual);
