import { isIP } from 'node:net';
import {
  array,
  number,
  object,
  string,
  ValidationError,
  type AnyObject,
  type InferType,
  type NumberSchema,
  type StringSchema,
} from 'yup';
import { REQUEST_TIMEOUT_MS } from '../api/requests';
import { removeDuplicates } from '../src/model/collections';

export type Environment = Record<string, string | undefined>;

const MAX_REQUEST_LIMIT = 1_000_000_000;
/** Leaves time for the error reply to reach the app before the app's own timeout. */
const MAX_UPSTREAM_TIMEOUT_MS = REQUEST_TIMEOUT_MS - 2000;

function createIntegerField(
  defaultValue: number,
  min: number,
  max: number,
): NumberSchema<number | undefined, AnyObject, number, 'd'> {
  const message = `\${path} must be an integer from ${min} to ${max}`;
  return number()
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message)
    .default(defaultValue);
}

/** Accepts a scheme, a host and a path. Credentials, a query or a fragment give undefined. */
function parseHttpUrl(text: string): URL | undefined {
  return /^https?:\/\/[^\s@?#]+$/i.test(text) && URL.canParse(text) ? new URL(text) : undefined;
}

/** A URL without a path gets `protocolPath`. */
function createUpstreamUrlField(protocolPath: string): StringSchema {
  return string()
    .transform((text: string) => text.replace(/\/+$/, ''))
    .transform((text: string) =>
      parseHttpUrl(text)?.pathname === '/' ? text + protocolPath : text,
    )
    .test({
      name: 'upstream-url',
      message: `\${path} must be an http or https URL that ends in ${protocolPath}`,
      test: (text) => !text || Boolean(parseHttpUrl(text)?.pathname.endsWith(protocolPath)),
    });
}

const originListField = array(string().defined())
  .transform((_parsed, text: string) =>
    text
      .split(/[\s,]+/)
      .filter(Boolean)
      .map((origin) => origin.toLowerCase().replace(/\/$/, '')),
  )
  .default([])
  .test({
    name: 'origin-list',
    message: '${path} must be a comma-separated list of origins such as https://app.example.com',
    test: (origins) => origins.every((origin) => parseHttpUrl(origin)?.origin === origin),
  });

const configSchema = object({
  HOST: string()
    .default('127.0.0.1')
    .test({
      name: 'host',
      message: '${path} must be an IP address or a host name',
      test: (host) => isIP(host) !== 0 || /^[a-z][a-z\d.-]*$/i.test(host),
    }),
  PORT: createIntegerField(8787, 0, 65_535),
  ALLOWED_ORIGINS: originListField,
  TRUSTED_PROXY_COUNT: createIntegerField(0, 0, 10),
  AI_BASE_URL: createUpstreamUrlField('/v1'),
  AI_MODEL: string().when('AI_BASE_URL', ([baseUrl], schema) =>
    baseUrl ? schema.required('${path} is required when AI_BASE_URL is set') : schema,
  ),
  AI_API_KEY: string().matches(/^[!-~]+$/, '${path} must be ASCII without spaces'),
  WEATHER_FORECAST_URL: createUpstreamUrlField('/v1/forecast'),
  WEATHER_ARCHIVE_URL: createUpstreamUrlField('/v1/archive'),
  RATES_URL: createUpstreamUrlField('/v2'),
  UPSTREAM_TIMEOUT_MS: createIntegerField(MAX_UPSTREAM_TIMEOUT_MS, 1, MAX_UPSTREAM_TIMEOUT_MS),
  CLIENT_REQUESTS_PER_MINUTE: createIntegerField(120, 1, MAX_REQUEST_LIMIT),
  CLIENT_QUESTIONS_PER_HOUR: createIntegerField(30, 1, MAX_REQUEST_LIMIT),
  AI_CALLS_PER_DAY: createIntegerField(2000, 1, MAX_REQUEST_LIMIT),
});
export type ServerConfig = InferType<typeof configSchema>;

/** Throws an error that names every malformed setting and quotes no value. A blank one is unset. */
export function parseConfig(environment: Environment): ServerConfig {
  const settings = Object.fromEntries(
    Object.keys(configSchema.fields).map((name) => [name, environment[name]?.trim() || undefined]),
  );
  try {
    return configSchema.validateSync(settings, { abortEarly: false });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new Error(removeDuplicates(error.errors).join('; '));
  }
}
