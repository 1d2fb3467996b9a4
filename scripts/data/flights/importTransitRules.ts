import type { Citation } from '../../../src/model/finding';
import type { DataSource } from '../../../src/reference/dataset';
import type { TransitRule } from '../../../src/reference/flights/transitRules';
import { readJson, writeDataset } from '../files';
import {
  NATIONAL_LIST,
  PUBLISHERS,
  TRANSIT_ANNOTATIONS,
  type TransitAnnotation,
} from './transitAnnotations';

interface SourceRule {
  id: string;
  via: string[];
  nationalities: string[] | '*';
  url: string;
  copyDate: string | null;
  basis: 'official-copy' | 'secondary';
}

/** The day on which the copies without a `copyDate` were read. */
const READ_DATE = '2027-01-07';

const SOURCES: DataSource[] = [
  {
    name: 'UK government visa checker and travel advice',
    url: 'https://www.gov.uk/check-uk-visa',
    licence: 'MIT and Open Government Licence v3.0',
    credit:
      'Crown copyright (Government Digital Service). Contains public sector information licensed under the Open Government Licence v3.0.',
    dataDate: '2026-08',
  },
  {
    name: 'Canadian immigration regulations and travel advice',
    url: 'https://github.com/justicecanada/laws-lois-xml',
    licence: 'Open Government Licence – Canada',
    credit: 'Contains information licensed under the Open Government Licence – Canada.',
    dataDate: '2026-06-14',
  },
  {
    name: 'EU Visa Code',
    url: 'http://data.europa.eu/eli/reg/2009/810/oj',
    licence: 'Facts',
    credit: '© European Union',
    dataDate: '2024-06-28',
  },
  {
    name: 'Second-hand readings of official pages by atlas-visa-globe, VisaCheck and VisaDB',
    url: 'https://github.com/Uygara/atlas-visa-globe',
    licence: 'Facts',
    dataDate: '2026',
  },
];

function getAnnotations(id: string): TransitAnnotation[] {
  const annotations = TRANSIT_ANNOTATIONS[id];
  if (annotations) return annotations;
  if (id.startsWith('schengen-national-')) return [NATIONAL_LIST];
  throw new Error(`TRANSIT_ANNOTATIONS has no entry for rule id "${id}"`);
}

function createCitation({ url, copyDate, basis }: SourceRule): Citation {
  const sourceName = Object.entries(PUBLISHERS).find(([urlPart]) => url.includes(urlPart))?.[1];
  if (!sourceName) throw new Error(`PUBLISHERS has no entry that matches url "${url}"`);
  return {
    sourceUrl: url,
    sourceName,
    reviewedOn: copyDate ?? READ_DATE,
    isAgeUnknown: copyDate ? undefined : true,
    basis: basis === 'official-copy' ? 'official' : 'secondHand',
  };
}

export function importTransitRules(sourceDirectory: string): void {
  const records = readJson<SourceRule[]>(sourceDirectory, 'entry/transit.json').flatMap((source) =>
    getAnnotations(source.id).map((annotation): TransitRule => ({
      id: `${source.id}:${annotation.effect}`,
      via: source.via,
      appliesTo: source.nationalities === '*' ? undefined : source.nationalities,
      ...annotation,
      citation: createCitation(source),
    })),
  );
  writeDataset('flights/transitRules.json', {
    title: 'Transit visa rules',
    sources: SOURCES,
    records,
  });
}
