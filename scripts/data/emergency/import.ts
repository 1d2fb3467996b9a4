import path from 'node:path';
import { importEmergencyNumbers } from './importEmergencyNumbers';
import { importMinistries } from './importMinistries';
import { importMissions } from './importMissions';

export function importData(sourceDirectory: string): void {
  const embassyDirectory = path.join(sourceDirectory, 'places/embassies');
  importEmergencyNumbers(sourceDirectory);
  importMinistries(embassyDirectory);
  importMissions(embassyDirectory);
}
