import { POWER_CITATION, type PowerRecord } from '../../../src/reference/packing/power';
import { readJson, writeDataset } from '../files';

interface SourceEntry {
  plugs: string[];
  rare?: string[];
  volts: number[];
  hz: number[];
}

/** The source adds special circuits to these countries' wall sockets, and misreads Guyana. */
const VOLTAGE_OVERRIDES: Record<string, number[]> = {
  AI: [110],
  CO: [120],
  GY: [110, 240],
  JP: [100],
  TW: [110],
  VI: [110],
};

/** An older edition of the table gives these countries another voltage class. */
const DISPUTED_VOLTAGE_COUNTRIES = ['BO', 'KN', 'KP', 'LY', 'MS'];

/** Model-labelled: listed types that a visitor seldom finds in a room. */
const EXTRA_RARE_TYPES: Record<string, string[]> = { HK: ['D', 'M'], JP: ['B'], MO: ['D', 'M'] };

function toRecord([countryCode, entry]: [string, SourceEntry]): PowerRecord {
  const rareTypes = [...(entry.rare ?? []), ...(EXTRA_RARE_TYPES[countryCode] ?? [])];
  return [
    countryCode,
    entry.plugs.filter((type) => !rareTypes.includes(type)).join(''),
    VOLTAGE_OVERRIDES[countryCode] ?? entry.volts,
    entry.hz,
    DISPUTED_VOLTAGE_COUNTRIES.includes(countryCode),
  ];
}

export function importPower(sourceDirectory: string): void {
  const entries = readJson<Record<string, SourceEntry>>(
    sourceDirectory,
    'places/power/mains-wikipedia.json',
  );
  writeDataset('packing/power.json', {
    title: 'Plugs and voltage',
    sources: [
      {
        name: POWER_CITATION.sourceName,
        url: POWER_CITATION.sourceUrl,
        licence: 'CC BY-SA 4.0',
        credit: 'Adapted from the work of Wikipedia contributors, under the same licence',
        dataDate: POWER_CITATION.reviewedOn,
      },
    ],
    records: Object.entries(entries).map(toRecord),
  });
}
