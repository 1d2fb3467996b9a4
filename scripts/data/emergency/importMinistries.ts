import {
  UK_CONSULAR_BASE_URL,
  type Ministry,
  type UkConsularPageRecord,
} from '../../../src/reference/emergency/ministries';
import { ADVICE_SOURCES } from '../advice';
import { readCsv, writeDataset } from '../files';

const UNDATED_NOTE = 'Verify: from an undated list';
const PHONE_NOTES: Record<string, string> = { US: 'Verify: undated, and listed with office hours' };

export function importMinistries(embassyDirectory: string): void {
  writeDataset('emergency/ministries.json', {
    title: 'Foreign ministry directories',
    sources: [
      {
        name: 'Addresses cited in government advice and other public files',
        licence: 'Facts only',
      },
    ],
    records: readCsv<'country' | 'directory_url' | 'home_consular_phone'>(
      embassyDirectory,
      'ministry-directories.csv',
    ).map((row): Ministry => ({
      country: row.country,
      directoryUrl: row.directory_url,
      phone: row.home_consular_phone || undefined,
      phoneNote: row.home_consular_phone ? (PHONE_NOTES[row.country] ?? UNDATED_NOTE) : undefined,
    })),
  });
  writeDataset('emergency/ukConsularPages.json', {
    title: 'British consular contact pages',
    sources: [ADVICE_SOURCES.uk],
    records: readCsv<'host' | 'urls'>(embassyDirectory, 'gb-mission-links.csv')
      .filter(({ urls }) => urls.startsWith(UK_CONSULAR_BASE_URL))
      .map(({ host, urls }): UkConsularPageRecord => [
        host,
        urls.slice(UK_CONSULAR_BASE_URL.length).split(' ')[0] ?? '',
      ]),
  });
}
