import { buildChat, buildExchange } from '../../../test/support/askFixtures';
import { LIMITS } from '../../model/limits';
import { findExceededLimit } from '../../store/recordLimits';
import { appendExchange, listExchanges } from './exchanges';

test('pairs each question with the answer that follows it', () => {
  const { question } = buildExchange(2);

  expect(listExchanges([...buildChat(1), question])).toEqual([buildExchange(1), { question }]);
});

test('a full chat drops its oldest exchange', () => {
  const messages = appendExchange(buildChat(LIMITS.chatMessageCount / 2), buildExchange(0));

  expect(messages).toHaveLength(LIMITS.chatMessageCount);
  expect([messages[0].text, messages.at(-1).text]).toEqual(['Question 2', 'Answer 0']);
});

test('a chat of long messages stays within the size of one stored record', () => {
  const messages = appendExchange(buildChat(90, 'x'.repeat(7000)), buildExchange(0));

  expect(findExceededLimit('chat', messages)).toBeUndefined();
  expect(messages[0].role).toBe('user');
});
