import { useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, SectionList, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { useListProps } from '../../components/layout/useListProps';
import { RailItem } from '../../components/Rail';
import { Text } from '../../components/Text';
import { ReminderNotice } from '../../flows/reminders/ReminderNotice';
import { useReminderAccess } from '../../flows/reminders/useReminderAccess';
import { groupBy, toggleItem } from '../../model/collections';
import type { Milestone } from '../../model/task';
import { findReminderTime } from '../../planning/reminders/reminderTime';
import { getMilestoneDates, MILESTONE_LABELS } from '../../planning/timeline/milestones';
import { buildTimeline, type TimelineTask } from '../../planning/timeline/timeline';
import type { RootStackParamList, TripScreenProps } from '../../routes';
import { createId } from '../../services/ids';
import { useServices } from '../../services/services';
import { useNow, usePlanContext } from '../../store/planContext';
import { SIZES } from '../../theme/tokens';
import { MilestoneHeader } from './components/MilestoneHeader';
import { ProgressCard } from './components/ProgressCard';
import { TaskCard } from './components/TaskCard';
import { TaskSheet } from './components/TaskSheet';
import { UnlistedTasksCard } from './components/UnlistedTasksCard';
import { useTaskActions } from './useTaskActions';

interface MilestoneGroup {
  milestone: Milestone;
  tasks: TimelineTask[];
  doneCount: number;
}

function groupByMilestone(timeline: TimelineTask[]): MilestoneGroup[] {
  return [...groupBy(timeline, (task) => task.milestone)].map(([milestone, tasks]) => ({
    milestone,
    tasks,
    doneCount: tasks.filter(({ done }) => done).length,
  }));
}

export function TimelineScreen({ trip }: TripScreenProps): ReactElement {
  const { params } = useRoute<RouteProp<RootStackParamList, 'Timeline'>>();
  const { reminders } = useServices();
  const context = usePlanContext();
  const now = useNow();
  const listProps = useListProps({ clearance: SIZES.tabClearance });
  const timeline = buildTimeline(trip, context);
  const groups = groupByMilestone(timeline);
  const tappedTask = timeline.find(({ id }) => id === params.taskId);

  const [editedTaskId, setEditedTaskId] = useState<string>();
  const [collapsedMilestones, setCollapsedMilestones] = useState(() =>
    groups
      .filter(({ tasks, doneCount }) => doneCount === tasks.length)
      .map(({ milestone }) => milestone),
  );
  const toggleMilestone = useCallback(
    (milestone: Milestone) => setCollapsedMilestones((current) => toggleItem(current, milestone)),
    [],
  );
  const access = useReminderAccess(
    timeline.some((task) => task.remind && findReminderTime(trip, task, now)),
  );
  const actions = useTaskActions(trip.id, access.enableReminders, setEditedTaskId);

  function renderCard(task: TimelineTask): ReactElement {
    return (
      <TaskCard
        tripId={trip.id}
        task={task}
        milestoneDate={getMilestoneDates(trip)[task.milestone]}
        reminderDate={reminders && findReminderTime(trip, task, now)?.date}
        areRemindersBlocked={access.blocker !== undefined}
        actions={actions}
      />
    );
  }

  return (
    <Screen
      title="Timeline"
      overline={trip.name}
      isScrollable={false}
      addAction={{ label: 'Add a task', onPress: () => setEditedTaskId(createId()) }}
    >
      {/* Pinned, so that it is in view at any offset. Capped, so that large text leaves room. */}
      <ScrollView className="max-h-[40%] shrink-0 grow-0">
        <ReminderNotice {...access} className="px-gutter pb-2" />
        {tappedTask && (
          <View role="group" aria-label="Your reminder" className="mb-2 bg-info-fill pb-3">
            <View className="flex-row items-center justify-between pl-gutter pr-2">
              <Text
                variant="label"
                tone="info"
                className="shrink"
              >{`Your reminder · ${MILESTONE_LABELS[tappedTask.milestone]}`}</Text>
              <IconButton icon="close" label="Close" onPress={actions.closeTappedTask} />
            </View>
            <View className="px-gutter">{renderCard(tappedTask)}</View>
          </View>
        )}
      </ScrollView>
      <SectionList
        {...listProps}
        sections={groups.map((group) => ({
          ...group,
          key: group.milestone,
          data: collapsedMilestones.includes(group.milestone) ? [] : group.tasks,
        }))}
        keyExtractor={({ id }) => id}
        renderSectionHeader={({ section: { milestone, tasks, doneCount, data } }) => (
          <MilestoneHeader
            milestone={milestone}
            date={getMilestoneDates(trip)[milestone]}
            today={context.today}
            doneCount={doneCount}
            totalCount={tasks.length}
            hasLateTask={tasks.some(({ isLate }) => isLate)}
            isExpanded={data.length > 0}
            isLast={milestone === groups.at(-1)?.milestone}
            onToggle={toggleMilestone}
          />
        )}
        renderItem={({ item }) => (
          <RailItem isLast={item === timeline.at(-1)}>{renderCard(item)}</RailItem>
        )}
        ListHeaderComponent={
          <ProgressCard trip={trip} onChangeRemindAll={actions.setAllReminders} />
        }
        ListFooterComponent={<UnlistedTasksCard trip={trip} />}
        stickySectionHeadersEnabled={false}
        initialNumToRender={8}
      />
      {editedTaskId && (
        <TaskSheet trip={trip} taskId={editedTaskId} onClose={() => setEditedTaskId(undefined)} />
      )}
    </Screen>
  );
}
