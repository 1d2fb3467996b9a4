import windowsZoneData from 'cldr-core/supplemental/windowsZones.json';
import { writeDataset } from '../files';

/** CLDR's code for the world, under which it lists the main zone of each Windows name. */
const DEFAULT_TERRITORY = '001';

export function importData(): void {
  writeDataset('import/windowsZones.json', {
    title: 'Time zone names in Outlook calendars',
    sources: [
      {
        name: 'Unicode CLDR 49',
        url: 'https://github.com/unicode-cldr/cldr-json',
        licence: 'Unicode-3.0',
        credit: 'Copyright © Unicode, Inc.',
        dataDate: '2026-10-22',
      },
    ],
    records: windowsZoneData.supplemental.windowsZones.mapTimezones
      .filter(({ mapZone }) => mapZone._territory === DEFAULT_TERRITORY)
      .map(({ mapZone }) => [mapZone._other, mapZone._type]),
  });
}
