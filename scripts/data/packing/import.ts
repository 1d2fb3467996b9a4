import { importCabinBags } from './importCabinBags';
import { importClimate } from './importClimate';
import { importPower } from './importPower';

/** The catalogue has no outside source: `catalogue.json` is edited directly. */
export function importData(sourceDirectory: string): void {
  importClimate(sourceDirectory);
  importPower(sourceDirectory);
  importCabinBags(sourceDirectory);
}
