import { useRef, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { listExchanges } from '../../../planning/ask/exchanges';
import { listSuggestedQuestions } from '../../../planning/ask/questions';
import type { TripScreenProps } from '../../../routes';
import { useIsOffline } from '../../../services/connectivity';
import type { Assistant } from '../../../services/remote';
import { useChat } from '../../../store/hooks';
import { useAskQuestion } from '../useAskQuestion';
import { AskFrame } from './AskFrame';
import { Composer } from './Composer';
import { IntroHeading } from './IntroHeading';
import { SendNotice } from './SendNotice';
import { Suggestions } from './Suggestions';
import { Transcript } from './Transcript';

interface ChatPageProps extends TripScreenProps {
  assistant: Assistant;
}

export function ChatPage({ trip, assistant }: ChatPageProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const isOffline = useIsOffline();
  const messages = useChat(trip.id);
  const { draft, setDraft, sendQuestion, pendingQuestion, error } = useAskQuestion(trip, assistant);
  const exchanges = listExchanges(pendingQuestion ? [...messages, pendingQuestion] : messages);
  const askedQuestions = exchanges.map(({ question }) => question.text);
  const hasDraft = draft.trim() !== '';

  function sendDraft(): void {
    Keyboard.dismiss();
    sendQuestion(draft);
  }

  return (
    <AskFrame
      trip={trip}
      scrollRef={scrollRef}
      footer={
        <>
          {!pendingQuestion && (
            <SendNotice
              error={error}
              isOffline={isOffline}
              onSend={hasDraft ? sendDraft : undefined}
            />
          )}
          <Composer
            value={pendingQuestion ? '' : draft}
            onChange={setDraft}
            onSend={sendDraft}
            canSend={hasDraft && !pendingQuestion && !isOffline}
            isBusy={pendingQuestion !== undefined}
          />
        </>
      }
    >
      {exchanges.length > 0 ? (
        <Transcript
          trip={trip}
          exchanges={exchanges}
          pendingQuestionId={pendingQuestion?.id}
          scrollRef={scrollRef}
        />
      ) : (
        <IntroHeading
          title="What would you like to know?"
          description="Answers draw on Runup’s rules for your dates, flights and nationality. Ask does not remember earlier questions."
        />
      )}
      {!hasDraft && (
        <Suggestions
          questions={listSuggestedQuestions(trip, askedQuestions)}
          onSelect={isOffline ? setDraft : sendQuestion}
        />
      )}
    </AskFrame>
  );
}
