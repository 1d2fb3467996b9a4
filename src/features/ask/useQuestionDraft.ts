import { createStore, useStore } from 'zustand';
import { memoizeByIdentity } from '../../model/memoize';
import { useAppStore } from '../../store/hooks';

const getDraftStore = memoizeByIdentity(() => createStore<Record<string, string>>(() => ({})));

/**
 * The typed question, kept when the user leaves the screen. It is held in memory only, because it
 * is not redacted yet and must not reach storage or a backup.
 */
export function useQuestionDraft(
  tripId: string,
): [draft: string, setDraft: (draft: string) => void] {
  const draftStore = getDraftStore(useAppStore());
  const draft = useStore(draftStore, (drafts) => drafts[tripId] ?? '');
  return [draft, (text) => draftStore.setState({ [tripId]: text })];
}
