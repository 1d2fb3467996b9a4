import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';
import { decodeAirport, findAirport, type Airport, type AirportRecord } from '../places/airports';

type FormerAirportRecord = [airport: AirportRecord, lastYear: number];

/** Closed airports and retired codes. Old confirmations name them, but no lookup offers them. */
export const listFormerAirportRecords = createLazy((): FormerAirportRecord[] => {
  const dataset: Dataset<FormerAirportRecord> = require('./formerAirports.json');
  return dataset.records;
});

export function findCurrentOrFormerAirport(iata: string = ''): Airport | undefined {
  const [formerRecord] = listFormerAirportRecords().find(([[code]]) => code === iata) ?? [];
  return formerRecord ? decodeAirport(formerRecord) : findAirport(iata);
}
