import type { IsoDate } from '../../model/dates';
import type { Citation } from '../../model/finding';
import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';

export type CabinBagRecord = [
  airlineCode: string,
  airlineName: string,
  /** 0 when the source gives no weight limit. */
  maxWeightG: number,
  /** Three sides, or one figure for their sum. */
  sizeCm: number[],
  isFareDependent: boolean,
  sourceUrl: string,
  reviewedOn: IsoDate,
];

export interface CabinBagRule {
  airlineName: string;
  maxWeightG: number | undefined;
  sizeCm: number[];
  /** True when the cheapest fares include only a bag that fits under the seat. */
  isFareDependent: boolean;
  citation: Citation;
}

const listCabinBagRecords = createLazy((): CabinBagRecord[] => {
  const dataset: Dataset<CabinBagRecord> = require('./cabinBags.json');
  return dataset.records;
});

export function findCabinBagRule(airlineCode: string): CabinBagRule | undefined {
  const record = listCabinBagRecords().find((candidate) => candidate[0] === airlineCode);
  if (!record) return undefined;
  const [, airlineName, maxWeightG, sizeCm, isFareDependent, sourceUrl, reviewedOn] = record;
  return {
    airlineName,
    maxWeightG: maxWeightG || undefined,
    sizeCm,
    isFareDependent,
    citation: {
      sourceName: `${airlineName} cabin baggage`,
      sourceUrl,
      reviewedOn,
      basis: 'secondHand',
    },
  };
}
