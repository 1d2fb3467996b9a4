import { memo, type ReactElement } from 'react';
import { listQuestionTopics } from '../../../planning/ask/deviceResults';
import type { Exchange } from '../../../planning/ask/exchanges';
import type { TripScreenProps } from '../../../routes';
import { AnswerBubble, PendingAnswerBubble } from './AnswerBubble';
import { DeviceResult } from './DeviceResult';
import { QuestionBubble } from './QuestionBubble';

interface ExchangeViewProps extends Exchange, TripScreenProps {
  isLatest: boolean;
  isPending: boolean;
}

export const ExchangeView = memo(function ExchangeView({
  trip,
  question,
  answer,
  isLatest,
  isPending,
}: ExchangeViewProps): ReactElement {
  return (
    <>
      <QuestionBubble question={question} />
      {isPending && <PendingAnswerBubble />}
      {answer && <AnswerBubble answer={answer} />}
      {answer &&
        listQuestionTopics(question.text).map((topic) => (
          <DeviceResult key={topic} trip={trip} topic={topic} isInitiallyExpanded={isLatest} />
        ))}
    </>
  );
});
