import type { ReactElement } from 'react';
import type { FieldProps } from '../../components/fields/FieldFrame';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../services/services';

/** A switch row, or an explanation on a platform that cannot schedule notifications. */
export function ReminderSwitch(props: FieldProps<boolean>): ReactElement {
  return useServices().reminders ? (
    <SwitchRow {...props} />
  ) : (
    <ListRow
      title="Reminders need the phone app"
      detail="A browser cannot notify you while Runup is closed."
    />
  );
}
