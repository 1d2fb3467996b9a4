import type { ChatMessage } from '../../model/chat';
import { LIMITS } from '../../model/limits';

/** Leaves room for the envelope that storage puts around the messages. */
const MAX_CHAT_LENGTH = LIMITS.recordLength - 1000;

export interface Exchange {
  question: ChatMessage;
  answer?: ChatMessage;
}

export function listExchanges(messages: readonly ChatMessage[]): Exchange[] {
  return messages.flatMap((message, index) => {
    if (message.role !== 'user') return [];
    const next = messages[index + 1];
    return { question: message, answer: next?.role === 'assistant' ? next : undefined };
  });
}

/** Drops the oldest exchanges when the chat is full, so that a new answer is never refused. */
export function appendExchange(
  messages: readonly ChatMessage[],
  { question, answer }: Required<Exchange>,
): ChatMessage[] {
  const keptMessages = [...messages, question, answer].slice(-LIMITS.chatMessageCount);
  while (JSON.stringify(keptMessages).length > MAX_CHAT_LENGTH) keptMessages.splice(0, 2);
  return keptMessages;
}
