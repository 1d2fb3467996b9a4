import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { showToast } from '../../../components/feedback/feedbackStore';
import { DetailRow } from './DetailRow';

async function copyConfirmation(confirmation: string): Promise<void> {
  const isCopied = await setStringAsync(confirmation).catch(() => false);
  showToast(
    isCopied
      ? { message: 'Confirmation number copied.' }
      : { status: 'fail', message: 'This device did not allow copying.' },
  );
}

export function ConfirmationRow({ confirmation }: { confirmation: string }): ReactElement {
  return (
    <DetailRow
      icon="receipt-outline"
      value={confirmation}
      actionLabel="Copy"
      onPress={() => copyConfirmation(confirmation)}
    />
  );
}
