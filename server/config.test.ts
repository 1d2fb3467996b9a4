import { readFileSync } from 'node:fs';
import { parseConfig } from './config';
import { createUpstreams } from './upstreams/createUpstreams';

test('by default the server is local, trusts no proxy and allows no origin', () => {
  expect(parseConfig({})).toMatchObject({
    HOST: '127.0.0.1',
    TRUSTED_PROXY_COUNT: 0,
    ALLOWED_ORIGINS: [],
  });
});

test('no upstream has a default', () => {
  expect(createUpstreams(parseConfig({}))).toEqual({});
});

test('.env.example shows the defaults', () => {
  const lines = readFileSync('.env.example', 'utf8').matchAll(/^(?:# )?([A-Z_]+)=(.*)$/gm);
  const settings = Object.fromEntries([...lines].map(([, name, value]) => [name, value]));

  expect(parseConfig(settings)).toEqual(parseConfig({}));
});

test.each([
  ['RATES_URL', ' http://rates.example/v2/ ', 'http://rates.example/v2'],
  ['RATES_URL', 'http://gateway.example/rates/v2', 'http://gateway.example/rates/v2'],
  ['WEATHER_ARCHIVE_URL', 'http://weather.example:8080', 'http://weather.example:8080/v1/archive'],
  [
    'ALLOWED_ORIGINS',
    'https://A.example/, http://b.example:81,',
    ['https://a.example', 'http://b.example:81'],
  ],
  ['HOST', '::', '::'],
  ['PORT', ' ', 8787],
])('%s="%s" is read as %j', (name, text, expectedValue) => {
  expect(parseConfig({ [name]: text })[name]).toEqual(expectedValue);
});

test.each([
  ['HOST', 'http://localhost'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['AI_BASE_URL', 'http://ai.example/api'],
  ['AI_API_KEY', 'secret value'],
  ['WEATHER_FORECAST_URL', 'weather.example/v1/forecast'],
  ['WEATHER_ARCHIVE_URL', 'ftp://weather.example/v1/archive'],
  ['RATES_URL', 'http://user:secret@rates.example/v2'],
  ['ALLOWED_ORIGINS', 'https://a.example/path'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['UPSTREAM_TIMEOUT_MS', '15000'],
  ['AI_CALLS_PER_DAY', '2.5'],
])('%s="%s" is refused by name, without quoting the value', (name, text) => {
  const parse = () => parseConfig({ AI_MODEL: 'test-model', [name]: text });

  expect(parse).toThrow(`${name} must be`);
  expect(parse).not.toThrow(text);
});

test('AI_BASE_URL requires AI_MODEL', () => {
  expect(() => parseConfig({ AI_BASE_URL: 'http://ai.example/v1' })).toThrow(
    'AI_MODEL is required',
  );
});
