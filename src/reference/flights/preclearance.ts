import type { Citation } from '../../model/finding';
import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';

export interface PreclearanceRecord {
  airports: string[];
  citation: Citation;
}

const listRecords = createLazy((): PreclearanceRecord[] => {
  const dataset: Dataset<PreclearanceRecord> = require('./preclearance.json');
  return dataset.records;
});

/** Defined only for an airport where US-bound passengers clear US immigration before boarding. */
export function findPreclearanceCitation(iata: string): Citation | undefined {
  return listRecords().find(({ airports }) => airports.includes(iata))?.citation;
}
