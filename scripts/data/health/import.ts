import { importYellowFever } from './importYellowFever';

export function importData(sourceDirectory: string): void {
  importYellowFever(sourceDirectory);
}
