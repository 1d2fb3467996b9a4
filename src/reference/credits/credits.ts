import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';

export type CreditRecord = Pick<Dataset<unknown>, 'title' | 'sources'>;

/** A generated copy of every data file's sources, so that listing them loads none of the data. */
export const listCredits = createLazy((): CreditRecord[] => {
  const dataset: Dataset<CreditRecord> = require('./credits.json');
  return [...dataset.records, { title: dataset.title, sources: dataset.sources }];
});
