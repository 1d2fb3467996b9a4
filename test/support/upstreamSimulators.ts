import { addDays } from '../../src/model/dates';
import { listDates } from '../../src/planning/weather/typicalWeather';
import { sendJson, type RequestHandler } from './loopbackServer';
import { TEST_TODAY } from './planContext';

// These follow each protocol's published behaviour. None was compared with a running server.

type DailyValues = Record<string, number | null>;

const DEFAULT_DAILY_VALUES: DailyValues = {
  temperature_2m_min: 10,
  temperature_2m_max: 20,
  precipitation_sum: 0,
  precipitation_probability_max: 40,
};

export function createOpenMeteoHandler(
  getDailyValues: (date: string) => DailyValues | undefined = () => undefined,
): RequestHandler {
  return ({ url }, response) => {
    const { start_date: start, end_date: end, daily } = Object.fromEntries(url.searchParams);
    const isArchive = url.pathname === '/v1/archive';
    const variables = daily.split(',');
    const sendError = (reason: string) => sendJson(response, 400, { error: true, reason });
    if (!isArchive && url.pathname !== '/v1/forecast') return sendJson(response, 404, {});
    if (start < '1940-01-01' || end > addDays(TEST_TODAY, isArchive ? 0 : 15))
      return sendError('A date is out of the allowed range');
    if (isArchive && variables.includes('precipitation_probability_max'))
      return sendError('Invalid daily variable');

    const time = listDates({ start, end });
    const getValue = (variable: string, date: string) =>
      isArchive && date > addDays(TEST_TODAY, -5)
        ? null
        : { ...DEFAULT_DAILY_VALUES, ...getDailyValues(date) }[variable];
    const series = variables.map((name) => [name, time.map((date) => getValue(name, date))]);
    sendJson(response, 200, { daily: { time, ...Object.fromEntries(series) } });
  };
}

export const RATE_DATE = '2027-01-07';
const UNITS_PER_EURO = { EUR: 1, JPY: 162.4, VND: 30_612, IRR: 1_250_000, KPW: null };

export const handleFrankfurterRequest: RequestHandler = ({ url }, response) => {
  const [, base, quote] = /^\/v2\/rate\/(\w+)\/(\w+)$/.exec(url.pathname) ?? [];
  const sendError = (status: number) => sendJson(response, status, { status, message: 'error' });
  if (!(base in UNITS_PER_EURO && quote in UNITS_PER_EURO)) return sendError(422);
  if (base === quote || !UNITS_PER_EURO[base] || !UNITS_PER_EURO[quote]) return sendError(404);
  const rate = Number((UNITS_PER_EURO[quote] / UNITS_PER_EURO[base]).toFixed(5));
  sendJson(response, 200, { date: RATE_DATE, base, quote, rate });
};

export function createCompletionHandler(message: object, finishReason = 'stop'): RequestHandler {
  return ({ method, url }, response) => {
    if (method !== 'POST' || url.pathname !== '/v1/chat/completions')
      return sendJson(response, 404, { error: { message: 'Not found' } });
    const choice = { message: { role: 'assistant', ...message }, finish_reason: finishReason };
    sendJson(response, 200, { object: 'chat.completion', choices: [choice] });
  };
}

export function createAnswerHandler(answer = 'Check the official page.', factIds: string[] = []) {
  return createCompletionHandler({ content: JSON.stringify({ answer, factIds }) });
}
