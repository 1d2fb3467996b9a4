import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useServices } from '../../services/services';
import { readDraft, removeDraft, writeDraft } from '../../store/formDrafts';
import { showToast } from '../feedback/feedbackStore';

interface DraftedForm<Values> {
  initialValues: Values;
  values: Values;
  dirty: boolean;
  setValues: (values: Values, shouldValidate: boolean) => unknown;
}

/** A draft only duplicates what the open form holds, so a storage error does not interrupt it. */
function ignoreStorageError(): void {}

/** Keeps unsaved values when the system ends the app in the background, for the form's next opening. */
export function useFormDraft<Values extends object>(form: DraftedForm<Values>): void {
  const { storage } = useServices();
  const [initialValues] = useState(form.initialValues);

  const restoreDraft = useEffectEvent((values: Values | undefined) => {
    if (!values || form.dirty) return;
    form.setValues(values, false);
    showToast({ message: 'Here is what you had entered before.' });
  });

  const handleAppStateChange = useEffectEvent((status: AppStateStatus) => {
    if (status === 'active' || !form.dirty) return;
    writeDraft(storage, { initialValues, values: form.values }).catch(ignoreStorageError);
  });

  useEffect(() => {
    readDraft(storage, initialValues).then((values) => restoreDraft(values), ignoreStorageError);
    const subscription = AppState.addEventListener('change', (status) =>
      handleAppStateChange(status),
    );
    return () => {
      subscription.remove();
      removeDraft(storage, initialValues).catch(ignoreStorageError);
    };
  }, [storage, initialValues]);
}
