import type { ReactElement } from 'react';
import { REMINDER_CLOCK_TIME } from '../../planning/reminders/reminderTime';
import { useAppStore, useSettings } from '../../store/hooks';
import { ReminderNotice } from './ReminderNotice';
import { ReminderSwitch } from './ReminderSwitch';
import { useReminderAccess } from './useReminderAccess';

/** The main switch. Turning it off cancels every reminder and keeps each trip's choices. */
export function RemindersSetting(): ReactElement {
  const { remindersEnabled } = useSettings();
  const { updateSettings } = useAppStore();
  const access = useReminderAccess(remindersEnabled);

  function handleChange(isOn: boolean): void {
    if (isOn) void access.enableReminders();
    else updateSettings({ remindersEnabled: false });
  }

  return (
    <>
      <ReminderSwitch
        label="Reminders"
        hint={`At ${REMINDER_CLOCK_TIME}, for the tasks you choose in a trip’s timeline. They stay on this device.`}
        value={remindersEnabled}
        onChange={handleChange}
      />
      <ReminderNotice {...access} className="px-4 pb-4" />
    </>
  );
}
