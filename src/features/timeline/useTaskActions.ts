import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Section } from '../../model/section';
import type { TaskDraft } from '../../model/task';
import { setTaskReminder, setTripReminders } from '../../planning/timeline/taskState';
import type { RootStackParamList } from '../../routes';
import { useUpdateTrip } from '../../store/hooks';

export interface TaskActions {
  /** Unpins the task that a tapped reminder opened. */
  closeTappedTask: () => void;
  openSection: (section: Section) => void;
  editTask: (taskId: string) => void;
  setReminder: (task: TaskDraft, isOn: boolean) => void;
  setAllReminders: (isOn: boolean) => void;
}

/** The result keeps its identity across ticks, so that memoized cards do not re-render. */
export function useTaskActions(
  tripId: string,
  enableReminders: () => Promise<boolean>,
  onEdit: (taskId: string) => void,
): TaskActions {
  const navigation = useNavigation<NavigationProp<RootStackParamList, 'Timeline'>>();
  const updateTrip = useUpdateTrip(tripId);
  return useMemo((): TaskActions => {
    const closeTappedTask = (): void => navigation.setParams({ taskId: undefined });
    return {
      closeTappedTask,
      openSection(section) {
        closeTappedTask();
        navigation.navigate(section, { tripId });
      },
      editTask(taskId) {
        closeTappedTask();
        onEdit(taskId);
      },
      async setReminder(task, isOn) {
        if (!isOn || (await enableReminders()))
          updateTrip((trip) => setTaskReminder(trip, task, isOn));
      },
      async setAllReminders(isOn) {
        if (!isOn || (await enableReminders())) updateTrip((trip) => setTripReminders(trip, isOn));
      },
    };
  }, [navigation, tripId, updateTrip, enableReminders, onEdit]);
}
