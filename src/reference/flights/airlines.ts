import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';

export type AirlineRecord = [iata: string, icao: string, name: string];

export interface Airline {
  iata: string;
  name: string;
}

const getRecordsByCode = createLazy(() => {
  const dataset: Dataset<AirlineRecord> = require('./airlines.json');
  const recordsByCode = new Map<string, AirlineRecord>();
  for (const record of dataset.records) {
    const [iata, icao] = record;
    recordsByCode.set(iata, record);
    if (icao) recordsByCode.set(icao, record);
  }
  return recordsByCode;
});

/** `code` is a two-character IATA or a three-letter ICAO designator, in either letter case. */
export function findAirline(code: string): Airline | undefined {
  const record = getRecordsByCode().get(code.toUpperCase());
  return record && { iata: record[0], name: record[2] };
}
