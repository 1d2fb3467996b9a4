import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';

export interface Ministry {
  country: string;
  /** The foreign ministry's own list of its missions. */
  directoryUrl: string;
  /** The consular line at home. */
  phone?: string;
  phoneNote?: string;
}

export const UK_CONSULAR_BASE_URL = 'https://www.contact.service.csd.fcdo.gov.uk/posts/';

export type UkConsularPageRecord = [host: string, path: string];

const listMinistries = createLazy(() => {
  const dataset: Dataset<Ministry> = require('./ministries.json');
  return dataset.records;
});

const getUkConsularPaths = createLazy(() => {
  const dataset: Dataset<UkConsularPageRecord> = require('./ukConsularPages.json');
  return new Map(dataset.records);
});

export function findMinistry(countryCode: string): Ministry | undefined {
  return listMinistries().find(({ country }) => country === countryCode);
}

/** The sender's official contact page for one host. Only the UK's are known. */
export function findConsularPageUrl(sender: string, host: string): string | undefined {
  const path = sender === 'GB' ? getUkConsularPaths().get(host) : undefined;
  return path && UK_CONSULAR_BASE_URL + path;
}
