import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { pickFile } from '../../../services/files';
import { BackupError, type Backup } from '../../../store/backup/backupFile';
import { readBackup } from '../../../store/backup/readBackup';
import { RestoreSheet } from './RestoreSheet';

type RestoreStep =
  | { name: 'idle' | 'reading' }
  | { name: 'review'; backup: Backup }
  | { name: 'failed'; message: string };

export function RestoreRow(): ReactElement {
  const [step, setStep] = useState<RestoreStep>({ name: 'idle' });

  function showFailure(error: unknown): void {
    const message =
      error instanceof BackupError
        ? error.message
        : 'The file could not be read. Try choosing it again.';
    setStep({ name: 'failed', message });
  }

  async function openBackup(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    setStep({ name: 'reading' });
    setStep({ name: 'review', backup: await readBackup(file).finally(file.discard) });
  }

  return (
    <>
      <ListRow
        icon="folder-open-outline"
        title="Restore from a backup"
        detail={
          step.name === 'reading' ? 'Checking the file…' : 'Adds to what is here, after a preview'
        }
        onPress={() => openBackup().catch(showFailure)}
      />
      {step.name === 'failed' && (
        <View className="px-3 pb-3">
          <Notice status="fail" title="Nothing was restored" reason={step.message} />
        </View>
      )}
      {step.name === 'review' && (
        <RestoreSheet
          backup={step.backup}
          onFailure={showFailure}
          onClose={() => setStep({ name: 'idle' })}
        />
      )}
    </>
  );
}
