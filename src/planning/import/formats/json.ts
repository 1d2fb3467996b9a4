/** A parsed JSON object, or a microdata item, with its keys in lower case. */
export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function lowerCaseKeys(_key: string, value: unknown): unknown {
  if (!isJsonObject(value)) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key.toLowerCase(), item]));
}

/**
 * The top-level values of `text`, or undefined when it is not JSON. Accepts the usual faults of
 * generated JSON: raw line ends, missing or trailing commas, and `checkInTime` for `checkinTime`.
 */
export function parseJson(text: string): unknown[] | undefined {
  const json = `[${text}]`
    .replace(/[\t\n\r]/g, ' ')
    .replace(/\} *\{/g, '},{')
    .replace(/, *(?=[\]}])/g, '');
  try {
    return JSON.parse(json, lowerCaseKeys);
  } catch {
    return undefined;
  }
}

/** Accepts one object or an array of them. */
export function listObjects(value: unknown): JsonObject[] {
  return [value].flat().filter(isJsonObject);
}

export function getObject(value: unknown): JsonObject {
  return listObjects(value)[0] ?? {};
}

/** Accepts a string, a number or a JSON-LD value object. */
export function getString(value: unknown): string | undefined {
  const first: unknown = Array.isArray(value) ? value[0] : value;
  const literal = isJsonObject(first) ? first['@value'] : first;
  const isScalar = typeof literal === 'string' || typeof literal === 'number';
  return (isScalar && String(literal).trim()) || undefined;
}
