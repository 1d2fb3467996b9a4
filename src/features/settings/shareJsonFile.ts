import { showToast } from '../../components/feedback/feedbackStore';
import { shareTextFile } from '../../services/files';
import { BackupError } from '../../store/backup/backupFile';

/** Tells the user when creating or sharing the file fails. */
export async function shareJsonFile(
  baseName: string,
  createContent: () => string | Promise<string>,
): Promise<void> {
  try {
    await shareTextFile({
      name: `${baseName}.json`,
      content: await createContent(),
      mimeType: 'application/json',
      uti: 'public.json',
    });
  } catch (error) {
    const message =
      error instanceof BackupError
        ? error.message
        : 'The file could not be saved. Check that the device has free space, then try again.';
    showToast({ status: 'fail', message });
  }
}
