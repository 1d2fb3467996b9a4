import type { ReactElement } from 'react';
import { RowCard } from '../../../components/Card';
import { requestConfirmation, showToast } from '../../../components/feedback/feedbackStore';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../services/services';
import type { UnreadableRecord } from '../../../store/appState';
import { useAppState, useAppStore } from '../../../store/hooks';
import { shareJsonFile } from '../shareJsonFile';

const KIND_LABELS: Record<UnreadableRecord['kind'], string> = {
  trip: 'Unreadable trip',
  chat: 'Unreadable chat',
  settings: 'Unreadable settings',
  profile: 'Unreadable personal details',
};

const CAUSE_LABELS: Record<UnreadableRecord['cause'], string> = {
  corrupt: 'Damaged. Export it to read what is left.',
  newerVersion: 'Saved by a newer Runup. Update the app to open it.',
};

function UnreadableRecordRow({ record }: { record: UnreadableRecord }): ReactElement {
  const { storage } = useServices();
  const { deleteUnreadableRecord } = useAppStore();
  const title = KIND_LABELS[record.kind];

  function exportRecord(): Promise<void> {
    return shareJsonFile(
      `Runup ${title.toLowerCase()}`,
      async () => (await storage.getItem(record.key)) ?? '',
    );
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this for good?',
      message: 'Export it first if you may want what it holds.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteUnreadableRecord(record.key).catch(() =>
      showToast({ status: 'fail', message: 'It could not be deleted. Try again.' }),
    );
  }

  return (
    <ListRow
      title={title}
      detail={CAUSE_LABELS[record.cause]}
      trailing={
        <>
          <IconButton
            icon="share-outline"
            color="primary"
            label={`Export ${title.toLowerCase()}`}
            onPress={exportRecord}
          />
          <IconButton
            icon="trash-outline"
            color="fail"
            label={`Delete ${title.toLowerCase()}`}
            onPress={confirmDelete}
          />
        </>
      }
    />
  );
}

export function UnreadableRecords(): ReactElement | null {
  const records = useAppState((state) => state.unreadableRecords);
  if (records.length === 0) return null;
  return (
    <>
      <Notice
        status="warn"
        title="Set aside"
        reason="Runup could not open the data below. It is kept exactly as it was, and is not part of a backup."
      />
      <RowCard>
        {records.map((record) => (
          <UnreadableRecordRow key={record.key} record={record} />
        ))}
      </RowCard>
    </>
  );
}
