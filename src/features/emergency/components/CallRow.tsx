import type { ReactElement } from 'react';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { dialNumber } from '../../../components/openLink';

interface CallRowProps {
  name: string;
  phone: string;
  note?: string;
  icon?: IconName;
  onEdit?: () => void;
}

export function CallRow({ name, phone, note, icon, onEdit }: CallRowProps): ReactElement {
  return (
    <ListRow
      icon={icon}
      title={name}
      detail={note ? `${phone}\n${note}` : phone}
      actionIcon="call"
      onPress={() => dialNumber(phone)}
      trailing={
        onEdit && (
          <IconButton icon="create-outline" color="muted" label={`Edit ${name}`} onPress={onEdit} />
        )
      }
    />
  );
}
