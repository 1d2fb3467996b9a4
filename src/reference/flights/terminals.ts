import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';

export type TerminalRecord = [iata: string, terminals: string[]];

const getTerminalsByAirport = createLazy(() => {
  const dataset: Dataset<TerminalRecord> = require('./terminals.json');
  return new Map(dataset.records);
});

/** Model-labelled suggestions for the large hubs. Empty for any other airport. */
export function listTerminals(iata: string): string[] {
  return getTerminalsByAirport().get(iata) ?? [];
}
