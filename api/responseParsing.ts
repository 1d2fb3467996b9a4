import type { Schema } from 'yup';

/** Returns undefined when `text` is not JSON or does not match `schema`. */
export function parseJson<Value>(text: string, schema: Schema<Value>): Value | undefined {
  try {
    return schema.validateSync(JSON.parse(text), { strict: true });
  } catch {
    return undefined;
  }
}

/** Reads the delay-seconds form of `Retry-After`. The HTTP-date form gives undefined. */
export function getRetryAfterSeconds(response: Response): number | undefined {
  const seconds = Number(response.headers.get('Retry-After'));
  return Number.isInteger(seconds) && seconds > 0 ? seconds : undefined;
}
