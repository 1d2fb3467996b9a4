import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { buildPassport } from '../../../dev/samples/builders';
import {
  buildChat,
  buildPrivateTrip,
  PRIVATE_TRIP_SUMMARY,
} from '../../../test/support/askFixtures';
import { enterText } from '../../../test/support/fields';
import { matchLabelStart } from '../../../test/support/labels';
import { buildRemoteServices } from '../../../test/support/remoteServices';
import { pressControl, renderSection } from '../../../test/support/renderApp';
import { RemoteError } from '../../services/remote';

const SOURCE_URL = 'https://official.example/entry';
const REPLY = {
  answer: 'See https://model.example/apply for more.',
  sources: [SOURCE_URL],
  citations: [
    { sourceUrl: SOURCE_URL, sourceName: 'Ministry', reviewedOn: '2026-08-22', basis: 'official' },
  ],
  isSample: false,
};

async function renderAsk({ trip = buildPrivateTrip(), askEnabled = true, ...seedData } = {}) {
  const ask = jest.fn(async () => REPLY);
  const services = { remote: buildRemoteServices({ assistant: { ask } }) };
  const app = await renderSection('Ask', trip, { ...seedData, services, settings: { askEnabled } });
  const readStoredChat = () => app.storage.entries.get(`runup:chat:${trip.id}`);
  return { ask, readStoredChat };
}

async function sendQuestion(question) {
  await enterText('Your question', question);
  await pressControl('Send question');
}

async function reportOffline() {
  for (const [listener] of jest.mocked(NetInfo.addEventListener).mock.calls)
    await act(async () => listener({ isConnected: false }));
}

const getDraft = () => screen.getByLabelText('Your question').props.value;

test('a build without an API address says that Ask is unavailable', async () => {
  await renderSection('Ask', buildPrivateTrip());

  expect(screen.getByText('Ask is unavailable')).toBeOnTheScreen();
});

describe('consent', () => {
  test('shows the summary and no composer while Ask is off', async () => {
    await renderAsk({ askEnabled: false });

    expect(screen.getByText('10 Jun 2027, 10:20 to 15:15')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your question')).toBeNull();
  });

  test('opens the chat without sending anything', async () => {
    const { ask } = await renderAsk({ askEnabled: false });

    await pressControl('Turn on Ask');

    expect(await screen.findByLabelText('Your question')).toBeOnTheScreen();
    expect(ask).not.toHaveBeenCalled();
  });

  test('can be withdrawn from the chat', async () => {
    await renderAsk();

    await pressControl('What Ask sends');
    await pressControl('Turn off Ask');

    expect(screen.getByLabelText('Turn on Ask')).toBeOnTheScreen();
  });
});

describe('question', () => {
  test('a suggestion is sent with the trip summary', async () => {
    const { ask } = await renderAsk();
    const question = 'Do I need a visa for Japan?';

    await pressControl(question);

    await screen.findByText(REPLY.answer);
    expect(ask.mock.calls).toEqual([[{ question, summary: PRIVATE_TRIP_SUMMARY }]]);
  });

  test('saved values are removed before sending and storing, with a note', async () => {
    const { ask, readStoredChat } = await renderAsk();

    await sendQuestion('Can I change k7qx2p?');

    await screen.findByText(REPLY.answer);
    expect(screen.getByText('Removed before sending: a confirmation number')).toBeOnTheScreen();
    expect(ask.mock.lastCall[0].question).toBe('Can I change [removed]?');
    expect(readStoredChat()).not.toContain('k7qx2p');
  });

  test('one over the limit is kept and cannot be sent', async () => {
    const { ask } = await renderAsk();

    await sendQuestion('x'.repeat(2001));

    expect(screen.getByText('Too long by 1 character.')).toBeOnTheScreen();
    expect(ask).not.toHaveBeenCalled();
  });
});

describe('answer', () => {
  test('the source is its only link', async () => {
    await renderAsk();
    await sendQuestion('Where do I apply?');

    await pressControl('Source: Ministry. Reviewed 22 Aug 2026 · official text');

    expect(screen.getAllByRole('link')).toHaveLength(1);
    expect(openURL).toHaveBeenCalledWith(SOURCE_URL);
  });

  test('one without a source says so', async () => {
    await renderAsk({ chats: { 'trip-1': buildChat(1) } });

    expect(await screen.findByText(/No source in our data backs this answer/)).toBeOnTheScreen();
  });

  test('a passport question also shows the on-device result', async () => {
    const passports = [buildPassport({ expiryDate: '2027-06-15' })];
    await renderAsk({ trip: buildPrivateTrip({ passports }) });

    await sendQuestion('Is my passport fine?');

    expect(await screen.findByText('Your passport check')).toBeOnTheScreen();
    expect(screen.getByText('Fail')).toBeOnTheScreen();
  });

  test('one that arrives after leaving the screen is kept', async () => {
    const { ask } = await renderAsk();
    let resolveReply;
    ask.mockReturnValue(new Promise((resolve) => (resolveReply = resolve)));
    await sendQuestion('Any tips?');
    await screen.findByText('Finding an answer…');

    await pressControl('Back');
    await act(async () => resolveReply(REPLY));
    await pressControl(matchLabelStart('Ask'));

    expect(await screen.findByText(REPLY.answer)).toBeOnTheScreen();
  });
});

describe('failure', () => {
  async function renderFailedQuestion(error = new RemoteError('timeout')) {
    const app = await renderAsk();
    app.ask.mockRejectedValueOnce(error);
    await sendQuestion('Any tips?');
    await screen.findByLabelText('Try again');
    return app;
  }

  test('keeps the typed question and stores nothing', async () => {
    const { readStoredChat } = await renderFailedQuestion();

    expect(getDraft()).toBe('Any tips?');
    expect(readStoredChat()).toBeUndefined();
  });

  test('a retry answers the question and empties the composer', async () => {
    await renderFailedQuestion();

    await pressControl('Try again');

    expect(await screen.findByText(REPLY.answer)).toBeOnTheScreen();
    expect(getDraft()).toBe('');
  });

  test('a rate limit says when to ask again', async () => {
    await renderFailedQuestion(new RemoteError('rateLimited', 610));

    expect(screen.getByText(/Ask again in 11 min/)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('says that Ask needs a connection and sends nothing', async () => {
    const { ask } = await renderAsk();
    await reportOffline();

    await sendQuestion('Any tips?');

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(ask).not.toHaveBeenCalled();
  });

  test('"Try anyway" sends the question', async () => {
    await renderAsk();
    await reportOffline();
    await enterText('Your question', 'Any tips?');

    await pressControl('Try anyway');

    expect(await screen.findByText(REPLY.answer)).toBeOnTheScreen();
  });
});

describe('history', () => {
  test('earlier questions are shown on request', async () => {
    await renderAsk({ chats: { 'trip-1': buildChat(5) } });
    await screen.findByText('Answer 5');
    expect(screen.queryByText('Answer 1')).toBeNull();

    await pressControl('Show earlier questions');

    expect(screen.getByText('Answer 1')).toBeOnTheScreen();
  });

  test('clearing deletes the stored chat', async () => {
    const { readStoredChat } = await renderAsk({ chats: { 'trip-1': buildChat(1) } });

    await pressControl('Clear chat');
    await pressControl('Clear');

    expect(screen.queryByText('Answer 1')).toBeNull();
    expect(readStoredChat()).toBeUndefined();
  });
});
