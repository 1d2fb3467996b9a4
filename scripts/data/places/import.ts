import { importAirports } from './importAirports';
import { importCountries } from './importCountries';
import { importSilhouettes } from './importSilhouettes';
import { importTimeZones } from './importTimeZones';

export function importData(sourceDirectory: string): void {
  const airports = importAirports(sourceDirectory);
  importCountries(sourceDirectory);
  importTimeZones();
  importSilhouettes(new Set(airports.map(([, , , countryCode]) => countryCode)));
}
