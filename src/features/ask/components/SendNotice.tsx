import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { describeFailure } from '../describeFailure';

interface SendNoticeProps {
  error: Error | undefined;
  isOffline: boolean;
  /** Undefined while there is no question to send. */
  onSend: (() => void) | undefined;
}

/** The retry line, or the offline notice, above the composer. */
export function SendNotice({ error, isOffline, onSend }: SendNoticeProps): ReactElement | null {
  if (error) {
    return (
      <Notice
        {...describeFailure(error)}
        status="fail"
        action={onSend && { label: 'Try again', onPress: onSend }}
      />
    );
  }
  if (!isOffline) return null;
  return (
    <Notice
      status="warn"
      icon="cloud-offline-outline"
      title="Needs a connection"
      reason={`This device seems to be offline.${onSend ? '' : ' Enter a question to try anyway.'}`}
      action={onSend && { label: 'Try anyway', onPress: onSend }}
    />
  );
}
