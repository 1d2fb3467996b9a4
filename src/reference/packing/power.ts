import type { Citation } from '../../model/finding';
import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';

/** The socket types that each plug type fits. A fit says nothing about voltage or earthing. */
const SOCKETS_BY_PLUG = {
  A: 'AB',
  B: 'B',
  C: 'CEFHJKLNO',
  D: 'D',
  E: 'EFK',
  F: 'EFK',
  G: 'G',
  H: 'H',
  I: 'I',
  J: 'J',
  K: 'K',
  L: 'L',
  M: 'M',
  N: 'N',
  O: 'O',
} as const;
export type PlugType = keyof typeof SOCKETS_BY_PLUG;

export const POWER_CITATION: Citation = {
  sourceName: 'Wikipedia, Mains electricity by country',
  sourceUrl: 'https://en.wikipedia.org/w/index.php?oldid=1379647853',
  reviewedOn: '2026-10-11',
  basis: 'secondHand',
};

export type PowerRecord = [
  countryCode: string,
  plugTypes: string,
  voltages: number[],
  frequenciesHz: number[],
  isVoltageDisputed: boolean,
];

export interface MainsSupply {
  plugTypes: PlugType[];
  voltages: number[];
  frequenciesHz: number[];
  isVoltageDisputed: boolean;
}

const getSupplies = createLazy(() => {
  const dataset: Dataset<PowerRecord> = require('./power.json');
  return new Map<string, MainsSupply>(
    dataset.records.map(([countryCode, plugTypes, voltages, frequenciesHz, isVoltageDisputed]) => [
      countryCode,
      { plugTypes: [...plugTypes] as PlugType[], voltages, frequenciesHz, isVoltageDisputed },
    ]),
  );
});

export function findMainsSupply(countryCode: string): MainsSupply | undefined {
  return getSupplies().get(countryCode);
}

export function fitsSocket(plug: PlugType, socket: PlugType): boolean {
  return SOCKETS_BY_PLUG[plug].includes(socket);
}
