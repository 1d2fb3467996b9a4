import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { requestConfirmation, showToast } from '../../../components/feedback/feedbackStore';
import { ListRow } from '../../../components/ListRow';
import { deleteGeneratedFiles } from '../../../services/files';
import { useAppStore } from '../../../store/hooks';

export function DeleteAllRow(): ReactElement {
  const store = useAppStore();
  const queryClient = useQueryClient();

  async function confirmDeleteAll(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete all data?',
      message:
        'Every trip, chat, reminder, contact and setting will be removed from this device. Only a backup can bring them back.',
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      // Reminders follow the store, so emptying it cancels them.
      await store.deleteAllData();
      queryClient.clear();
      deleteGeneratedFiles();
      showToast({ message: 'All data deleted' });
    } catch {
      showToast({ status: 'fail', message: 'Some data could not be deleted. Try again.' });
    }
  }

  return (
    <ListRow
      icon="trash-outline"
      title="Delete all data"
      isDestructive
      onPress={confirmDeleteAll}
    />
  );
}
