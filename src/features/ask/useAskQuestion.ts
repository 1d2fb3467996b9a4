import {
  useMutation,
  useMutationState,
  useQueryClient,
  type MutationState,
} from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import type { ChatMessage } from '../../model/chat';
import type { Trip } from '../../model/trip';
import { appendExchange } from '../../planning/ask/exchanges';
import { redactQuestion } from '../../planning/ask/redaction';
import { buildTripSummary } from '../../planning/ask/tripSummary';
import { createId } from '../../services/ids';
import type { AskReply, Assistant } from '../../services/remote';
import { useServices } from '../../services/services';
import { useAppStore } from '../../store/hooks';
import { usePlanContext } from '../../store/planContext';
import { useQuestionDraft } from './useQuestionDraft';

interface Submission {
  typedText: string;
  question: ChatMessage;
}

interface QuestionState {
  draft: string;
  setDraft: (draft: string) => void;
  sendQuestion: (typedText: string) => void;
  pendingQuestion: ChatMessage | undefined;
  /** Why the draft was not answered. Editing the draft clears it. */
  error: Error | undefined;
}

/** A question is stored only together with its answer. Until then it remains the draft. */
export function useAskQuestion(trip: Trip, assistant: Assistant): QuestionState {
  const { clock } = useServices();
  const { updateChat } = useAppStore();
  const queryClient = useQueryClient();
  const context = usePlanContext();
  const [draft, setDraft] = useQuestionDraft(trip.id);
  const mutationKey = ['ask', trip.id];

  function createMessage(content: Omit<ChatMessage, 'id' | 'createdAt'>): ChatMessage {
    return { ...content, id: createId(), createdAt: new Date(clock.now()).toISOString() };
  }

  const { mutate } = useMutation({
    mutationKey,
    mutationFn: ({ question }: Submission) =>
      assistant.ask({ question: question.text, summary: buildTripSummary(trip) }),
    onSuccess({ answer: text, sources, citations, isSample }, { question }) {
      const answer = createMessage({ role: 'assistant', text, sources, citations, isSample });
      updateChat(trip.id, (messages) => appendExchange(messages, { question, answer }));
      setDraft('');
      AccessibilityInfo.announceForAccessibility(text);
    },
  });

  // Read from the mutation cache, because a request outlives the screen that started it.
  const latest = useMutationState({
    filters: { mutationKey },
    select: ({ state }) => state as MutationState<AskReply, Error, Submission>,
  }).at(-1);

  function sendQuestion(typedText: string): void {
    if (queryClient.isMutating({ mutationKey }) > 0) return;
    const redacted = redactQuestion(typedText.trim(), trip, context);
    setDraft(typedText);
    mutate({ typedText, question: createMessage({ ...redacted, role: 'user', sources: [] }) });
  }

  const isDraftSubmitted = latest?.variables?.typedText === draft;
  const submission = isDraftSubmitted ? latest : undefined;
  return {
    draft,
    setDraft,
    sendQuestion,
    pendingQuestion: submission?.status === 'pending' ? submission.variables?.question : undefined,
    error: submission?.error ?? undefined,
  };
}
