import { ASK_REQUEST, startApi } from '../../test/support/apiServer';
import { SAMPLE_ANSWER } from './sampleChat';
import { createStandIns } from './standIns';

describe('Ask stand-in', () => {
  test('gives the fixed answer with one official link', async () => {
    const { client } = await startApi({}, createStandIns());

    expect(await client.assistant.ask(ASK_REQUEST)).toMatchObject({
      answer: SAMPLE_ANSWER,
      sources: [expect.stringMatching(/^https:\/\/[^/]*\bgov\b/)],
      isSample: true,
    });
  });

  test.each([
    [undefined, 'Visa? #500', 500],
    [undefined, 'Visa? #timeout', 504],
    ['500', 'Visa?', 500],
    ['timeout', 'Visa?', 504],
  ])('with setting %s, "%s" gets status %i', async (setting, question, expectedStatus) => {
    const { postAsk } = await startApi({ UPSTREAM_TIMEOUT_MS: '50' }, createStandIns(setting));

    expect((await postAsk({ ...ASK_REQUEST, question })).status).toBe(expectedStatus);
  });

  test('refuses an unknown failure setting by name', () => {
    expect(() => createStandIns('slow')).toThrow('DEV_ASK_FAILURE');
  });
});

test('sample weather follows the climate of the place', async () => {
  const { client } = await startApi({}, createStandIns());
  const dates = { start: '2028-01-10', end: '2028-01-10' };

  const bangkok = await client.weather.historical(13.68, 100.75, dates);
  const helsinki = await client.weather.historical(60.32, 24.96, dates);

  expect(bangkok.isSample).toBe(true);
  expect(bangkok.days[0].tMaxC - helsinki.days[0].tMaxC).toBeGreaterThan(25);
});

test('the sample rate is fixed and marked as a sample', async () => {
  const { client } = await startApi({}, createStandIns());

  expect(await client.rates.getRate('EUR', 'JPY')).toMatchObject({ rate: '162.4', isSample: true });
});
