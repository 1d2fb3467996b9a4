import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';

export type AirlineRecord = [iata: string, icao: string, name: string];

export interface Airline {
  iata: string;
  name: string;
}

const listRecords = createLazy((): AirlineRecord[] => {
  const dataset: Dataset<AirlineRecord> = require('./airlines.json');
  return dataset.records;
});

function decodeAirline([iata, , name]: AirlineRecord): Airline {
  return { iata, name };
}

export const listAirlines = createLazy((): Airline[] => listRecords().map(decodeAirline));

const getRecordsByCode = createLazy(() => {
  const recordsByCode = new Map<string, AirlineRecord>();
  for (const record of listRecords()) {
    const [iata, icao] = record;
    recordsByCode.set(iata, record);
    if (icao) recordsByCode.set(icao, record);
  }
  return recordsByCode;
});

/** `code` is a two-character IATA or a three-letter ICAO designator, in either letter case. */
export function findAirline(code: string): Airline | undefined {
  const record = getRecordsByCode().get(code.toUpperCase());
  return record && decodeAirline(record);
}
