import { findAirline, type Airline } from '../../reference/flights/airlines';

/** An ICAO or IATA designator, up to four digits and an optional operational suffix. */
const FLIGHT_NUMBER_PATTERN = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])0*([1-9]\d{0,3}[A-Z]?)$/;

interface FlightNumber {
  /** The IATA designator, or the typed one for an airline that the data lacks. */
  airlineCode: string;
  /** Without leading zeros. */
  number: string;
  /** The stored form: "BA5". */
  flightNo: string;
}

/** Reads "ba 5", "BA005", "U2 8724" and "EZY8724" alike. */
export function parseFlightNumber(text: string): FlightNumber | undefined {
  const compactText = text.toUpperCase().replace(/[\s./–-]/g, '');
  const [, typedCode, number] = FLIGHT_NUMBER_PATTERN.exec(compactText) ?? [];
  if (!typedCode || !number) return undefined;
  const isIcaoCode = typedCode.length === 3;
  const airlineCode = isIcaoCode ? (findAirline(typedCode)?.iata ?? typedCode) : typedCode;
  return { airlineCode, number, flightNo: `${airlineCode}${number}` };
}

/** "U2 8724". Text that is no flight number is returned unchanged. */
export function formatFlightNumber(text: string): string {
  const parsed = parseFlightNumber(text);
  return parsed ? `${parsed.airlineCode} ${parsed.number}` : text;
}

export function findFlightAirline(flightNo: string): Airline | undefined {
  const parsed = parseFlightNumber(flightNo);
  return parsed && findAirline(parsed.airlineCode);
}
