import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useListEditor } from '../../components/useListEditor';
import type { Contact } from '../../model/emergency';
import { createId } from '../../services/ids';
import { CallRow } from './components/CallRow';
import { ContactSheet, type ContactKind } from './components/ContactSheet';

const CONTACT_ICONS: Record<ContactKind, IconName> = {
  person: 'person-outline',
  airline: 'airplane-outline',
  card: 'card-outline',
};

interface ContactRows {
  callRows: ReactElement[];
  renderAddRow: (title: string, suggestedName?: string) => ReactElement;
  /** The open form, if any. */
  sheet: ReactElement | undefined;
}

export function useContactRows(
  kind: ContactKind,
  contacts: Contact[],
  updateContacts: (update: (contacts: Contact[]) => Contact[]) => boolean,
): ContactRows {
  const { editItem, sheetProps } = useListEditor({
    items: contacts,
    updateItems: updateContacts,
    removedMessage: 'Number removed.',
  });
  const icon = CONTACT_ICONS[kind];
  return {
    callRows: contacts.map((contact) => (
      <CallRow
        key={contact.id}
        icon={icon}
        name={contact.name}
        phone={contact.phone}
        onEdit={() => editItem(contact)}
      />
    )),
    renderAddRow: (title, suggestedName = '') => (
      <ListRow
        icon={icon}
        title={title}
        actionIcon="add"
        onPress={() => editItem({ id: createId(), name: suggestedName, phone: '' })}
      />
    ),
    sheet: sheetProps && <ContactSheet kind={kind} {...sheetProps} />,
  };
}
