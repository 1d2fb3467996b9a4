import type { PropsWithChildren, ReactElement } from 'react';
import { Button } from '../Button';
import { confirmDiscard } from '../feedback/feedbackStore';
import type { FormControls } from '../fields/useForm';
import { Sheet } from './Sheet';

interface FormSheetProps extends PropsWithChildren {
  title: string;
  form: FormControls;
  submitLabel?: string;
  onClose: () => void;
}

/** A sheet with a pinned submit button that asks before discarding changes. */
export function FormSheet({
  title,
  form,
  submitLabel = 'Save',
  onClose,
  children,
}: FormSheetProps): ReactElement {
  async function handleClose(): Promise<void> {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={handleClose}
      footer={<Button isLarge label={submitLabel} onPress={form.submit} />}
    >
      {children}
    </Sheet>
  );
}
