import { startApiWithUpstream } from '../../test/support/apiServer';
import { createJsonHandler } from '../../test/support/loopbackServer';
import { handleFrankfurterRequest, RATE_DATE } from '../../test/support/upstreamSimulators';

async function getRate(base, quote, handler = handleFrankfurterRequest) {
  const { client } = await startApiWithUpstream(handler);
  return client.rates.getRate(base, quote);
}

test('gives the rate with its publication date and credit', async () => {
  expect(await getRate('EUR', 'JPY')).toEqual({
    rate: '162.4',
    date: RATE_DATE,
    credit: { label: expect.stringContaining('Frankfurter'), url: 'https://frankfurter.dev/' },
    isSample: false,
  });
});

test('keeps the digits of a small rate by inverting the large direction', async () => {
  expect((await getRate('VND', 'EUR')).rate).toBe('0.000032666928');
});

test('recovers a rate that the upstream rounds to zero, without an exponent', async () => {
  expect((await getRate('IRR', 'EUR')).rate).toBe('0.0000008');
});

test('gives 1 for identical currencies', async () => {
  expect((await getRate('EUR', 'EUR')).rate).toBe('1');
});

test('accepts lower-case currency codes', async () => {
  expect((await getRate('eur', 'jpy')).rate).toBe('162.4');
});

test.each([
  ['an unknown code', 'XXX'],
  ['a currency without data', 'KPW'],
])('reports no data for %s', async (_title, quote) => {
  await expect(getRate('EUR', quote)).rejects.toMatchObject({ code: 'noData' });
});

test('rejects a rate of zero in both directions', async () => {
  const handler = createJsonHandler(200, { date: RATE_DATE, rate: 0 });

  await expect(getRate('EUR', 'JPY', handler)).rejects.toMatchObject({ code: 'upstreamFailed' });
});
