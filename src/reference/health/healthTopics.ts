import { groupBy } from '../../model/collections';
import { createLazy } from '../../model/memoize';
import type { AdvicePage } from '../advicePage';
import type { Dataset } from '../dataset';

export const HEALTH_TOPICS = [
  'malaria',
  'malariaAreas',
  'malariaLow',
  'yellowFever',
  'hepatitisA',
  'typhoid',
  'rabies',
  'polio',
  'meningitis',
  'japaneseEncephalitis',
  'tickEncephalitis',
  'dengue',
  'zika',
  'chikungunya',
  'altitude',
  'bilharzia',
  'airPollution',
  'polioEntryProof',
  'polioExitProof',
  'measlesProof',
  'pilgrimProof',
] as const;
export type HealthTopic = (typeof HEALTH_TOPICS)[number];

/** The topics that one page of advice raises. An empty list means that it raises none of ours. */
export type HealthTopicRecord = [country: string, topics: HealthTopic[], page: AdvicePage];

const getRecordsByCountry = createLazy(() => {
  const dataset: Dataset<HealthTopicRecord> = require('./healthTopics.json');
  return groupBy(dataset.records, ([country]) => country);
});

export function listHealthTopicRecords(countryCode: string): HealthTopicRecord[] {
  return getRecordsByCountry().get(countryCode) ?? [];
}
