import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';

const getZonesByWindowsName = createLazy(() => {
  const dataset: Dataset<[windowsName: string, zone: string]> = require('./windowsZones.json');
  return new Map(dataset.records);
});

/** Translates a name that Outlook uses, such as "Eastern Standard Time". Keeps any other name. */
export function toIanaZone(zoneName: string): string {
  return getZonesByWindowsName().get(zoneName) ?? zoneName;
}
