import { useEffect, useId, type ReactElement } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { useFeedbackStore } from './feedbackStore';
import { ToastView } from './ToastView';

/** The root and each sheet mount one, because on iOS nothing outside a modal can appear over it. */
export function FeedbackHost(): ReactElement | null {
  const hostId = useId();
  const { toast, confirmation, hostIds } = useFeedbackStore();

  useEffect(() => {
    useFeedbackStore.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () =>
      useFeedbackStore.setState((state) => ({
        hostIds: state.hostIds.filter((id) => id !== hostId),
      }));
  }, [hostId]);

  if (hostIds.at(-1) !== hostId) return null;
  return (
    <>
      {toast && <ToastView toast={toast} />}
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  );
}
