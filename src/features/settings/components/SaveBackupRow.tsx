import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/layout/Sheet';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/services';
import { serializeBackup } from '../../../store/backup/backupFile';
import { useAppStore } from '../../../store/hooks';
import { useToday } from '../../../store/planContext';
import { shareJsonFile } from '../shareJsonFile';

export function SaveBackupRow(): ReactElement {
  const store = useAppStore();
  const { clock } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  // The sheet stays open meanwhile, because iOS cannot present over a modal that is closing.
  async function saveBackup(): Promise<void> {
    await shareJsonFile(`Runup backup ${today}`, () =>
      serializeBackup(store.state.getState(), clock.now()),
    );
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon="download-outline"
        title="Save a backup"
        detail="Everything, in one file"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Save a backup"
          onClose={() => setIsOpen(false)}
          footer={<Button isLarge label="Save backup file" onPress={saveBackup} />}
        >
          <Notice
            status="warn"
            icon="lock-open-outline"
            title="The file holds personal details"
            reason="Passport dates, booking references, contacts, medicines and your medical card are in it, and it is not encrypted. Keep it somewhere private."
          />
          <Text>Restore it from Settings on this or any other device.</Text>
        </Sheet>
      )}
    </>
  );
}
