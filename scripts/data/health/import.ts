import { importHealthTopics } from './importHealthTopics';
import { importMedicationRules } from './importMedicationRules';
import { importYellowFever } from './importYellowFever';

export function importData(sourceDirectory: string): void {
  importYellowFever(sourceDirectory);
  importHealthTopics(sourceDirectory);
  importMedicationRules(sourceDirectory);
}
