import { formatDuration } from '../../model/dateFormat';
import { RemoteError, type RemoteErrorCode } from '../../services/remote';

interface FailureText {
  title: string;
  reason: string;
}

const SERVICE_FAILURE: FailureText = {
  title: 'Ask could not answer',
  reason: 'Something went wrong on our side.',
};

const FAILURE_TEXTS: Partial<Record<RemoteErrorCode, FailureText>> = {
  unreachable: { title: 'Could not reach Ask', reason: 'Check your connection.' },
  timeout: { title: 'That took too long', reason: 'No answer came in time.' },
  upstreamBusy: { title: 'The AI service is busy', reason: 'It turned this question away.' },
  rateLimited: { title: 'Too many questions for now', reason: 'Ask needs a short break.' },
  dailyLimitReached: {
    title: 'Ask has reached today’s limit',
    reason: 'Your checks still work without it.',
  },
  notConfigured: { title: 'Ask is unavailable', reason: 'No AI service is connected at present.' },
  invalidRequest: { title: 'Ask could not take this question', reason: 'Try a shorter one.' },
  answerRefused: { title: 'The AI service declined', reason: 'Try asking in other words.' },
  answerTruncated: { title: 'The answer was cut off', reason: 'Try asking one thing at a time.' },
  answerWithheld: {
    title: 'The answer was held back',
    reason: 'It promised more than anyone can know.',
  },
};

export function describeFailure(error: Error): FailureText {
  if (!(error instanceof RemoteError)) return SERVICE_FAILURE;
  const { title, reason } = FAILURE_TEXTS[error.code] ?? SERVICE_FAILURE;
  if (!error.retryAfterSeconds) return { title, reason };
  const delay = formatDuration(Math.ceil(error.retryAfterSeconds / 60));
  return { title, reason: `${reason} Ask again in ${delay}.` };
}
