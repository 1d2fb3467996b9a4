import type { PreclearanceRecord } from '../../../src/reference/flights/preclearance';
import { writeDataset } from '../files';
import { importAirlines } from './importAirlines';
import { importTerminals } from './importTerminals';
import { importTransitRules } from './importTransitRules';

/** Read on `reviewedOn` in an undated copy of the page, which quotes 2019 traffic. */
const PRECLEARANCE: PreclearanceRecord = {
  airports: 'AUA AUH BDA DUB FPO NAS SNN YEG YHZ YOW YUL YVR YWG YYC YYZ'.split(' '),
  citation: {
    sourceUrl: 'https://www.cbp.gov/travel/preclearance',
    sourceName: 'US Customs and Border Protection',
    reviewedOn: '2027-01-07',
    isAgeUnknown: true,
    basis: 'official',
  },
};

export function importData(sourceDirectory: string): void {
  importAirlines(sourceDirectory);
  importTransitRules(sourceDirectory);
  importTerminals();
  const { sourceName, sourceUrl } = PRECLEARANCE.citation;
  writeDataset('flights/preclearance.json', {
    title: 'Airports with US preclearance',
    sources: [{ name: sourceName, url: sourceUrl, licence: 'Public domain' }],
    records: [PRECLEARANCE],
  });
}
