import { readdirSync } from 'node:fs';
import path from 'node:path';
import { tuple } from 'yup';
import { createEnumField, textField } from '../../src/model/schemaFields';
import {
  ADVICE_PUBLISHERS,
  type AdvicePage,
  type AdvicePublisher,
} from '../../src/reference/advicePage';
import type { DataSource } from '../../src/reference/dataset';
import { reviewDateField } from './datasetCheck';
import { readJson } from './files';

const PUBLISHERS = Object.keys(ADVICE_PUBLISHERS) as AdvicePublisher[];

export const ADVICE_SOURCES: Record<AdvicePublisher, DataSource & { dataDate: string }> = {
  uk: {
    name: 'UK Foreign, Commonwealth & Development Office travel advice',
    url: ADVICE_PUBLISHERS.uk.baseUrl,
    licence: 'Open Government Licence v3.0',
    credit: 'Contains public sector information licensed under the Open Government Licence v3.0.',
    dataDate: '2026-08-22',
  },
  ca: {
    name: 'Global Affairs Canada travel advice',
    url: 'https://travel.gc.ca/',
    licence: 'Open Government Licence – Canada',
    credit: 'Contains information licensed under the Open Government Licence – Canada.',
    dataDate: '2026-08-22',
  },
  au: {
    name: 'Smartraveller, Australian government travel advice',
    url: 'https://www.smartraveller.gov.au/',
    licence: 'CC BY 4.0',
    credit:
      "Adapted from excerpts of the Department of Foreign Affairs and Trade's Smartraveller website - www.smartraveller.gov.au",
    dataDate: '2025-08-15',
  },
  us: {
    name: 'US Department of State country information',
    url: 'https://travel.state.gov/',
    licence: 'Public domain',
    dataDate: '2025-08-14',
  },
};

export const advicePageField = tuple([
  createEnumField(PUBLISHERS),
  textField.matches(/^\S+$/),
  reviewDateField,
]).defined();

export interface AdviceChapter {
  url: string;
  sections: { heading: string; text: string }[];
  /** Canadian sentences on malaria. For some countries `sections` lacks them. */
  malaria?: string[];
}

export interface Advice {
  country: string;
  copyDate: string;
  entry?: AdviceChapter;
  health?: AdviceChapter;
}

export function readAdvice(sourceDirectory: string, publisher: AdvicePublisher): Advice[] {
  const adviceDirectory = path.join(sourceDirectory, 'entry/advice', publisher);
  return readdirSync(adviceDirectory).map((file) => readJson<Advice>(adviceDirectory, file));
}

/** Joins the sections whose heading matches, with Markdown links reduced to their labels. */
export function getChapterText({ sections }: AdviceChapter, headingPattern = /^/): string {
  return sections
    .filter(({ heading }) => headingPattern.test(heading))
    .map(({ text }) => text.replace(/\[([^\]]*)\]\(\S*\)/g, '$1'))
    .join('\n');
}

export function toAdvicePage(url: string, copyDate: string): AdvicePage {
  const publisher = PUBLISHERS.find((key) => url.startsWith(ADVICE_PUBLISHERS[key].baseUrl));
  if (!publisher) throw new Error(`url is not under a publisher's baseUrl: ${url}`);
  return [publisher, url.slice(ADVICE_PUBLISHERS[publisher].baseUrl.length), copyDate];
}
