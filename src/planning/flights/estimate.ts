import { sumBy } from '../../model/collections';
import type { Layover } from './layovers';

export const ADDED_MINUTES = {
  separateTickets: 60,
  terminalChange: 30,
  bagsNotThrough: 45,
  airportChange: 90,
} as const;
export type Addition = keyof typeof ADDED_MINUTES;

export interface EstimatePart {
  kind: 'base' | Addition;
  minutes: number;
}

/** Our estimate of the shortest workable layover. */
export interface Estimate {
  /** The airport's base first. */
  parts: EstimatePart[];
  totalMinutes: number;
  /** The layover minus `totalMinutes`. Negative for a tight connection. */
  spareMinutes: number;
}

export function listAdditions(layover: Layover): Addition[] {
  const additions: Addition[] = [];
  if (layover.hasSeparateTickets) additions.push('separateTickets');
  if (layover.terminals === 'different') additions.push('terminalChange');
  if (layover.changesAirport) additions.push('airportChange');
  if (layover.bags === 'collected') additions.push('bagsNotThrough');
  return additions;
}

/** Undefined for overlapping legs and at an airport that the data lacks. */
export function estimateConnection(layover: Layover): Estimate | undefined {
  const { minutes, arriving } = layover;
  if (!arriving.to || minutes === undefined || minutes < 0) return undefined;
  const parts: EstimatePart[] = [
    { kind: 'base', minutes: arriving.to.minConnectMinutes },
    ...listAdditions(layover).map((kind) => ({ kind, minutes: ADDED_MINUTES[kind] })),
  ];
  const totalMinutes = sumBy(parts, (part) => part.minutes);
  return { parts, totalMinutes, spareMinutes: minutes - totalMinutes };
}

export function isTight(estimate: Estimate | undefined): boolean {
  return estimate !== undefined && estimate.spareMinutes < 0;
}
