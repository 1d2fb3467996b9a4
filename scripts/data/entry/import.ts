import { importAdvice } from './importAdvice';
import { importArrivalCards } from './importArrivalCards';
import { importMatrix } from './importMatrix';
import { importNationalities } from './importNationalities';
import { importNotices } from './importNotices';
import { importPortals } from './importPortals';
import { importRules } from './importRules';

/** The order matters: rules and notices read the sets that are written before them. */
export function importData(sourceDirectory: string): void {
  importNationalities();
  importMatrix(sourceDirectory);
  importAdvice(sourceDirectory);
  importPortals(sourceDirectory);
  importArrivalCards(sourceDirectory);
  importRules(sourceDirectory);
  importNotices(sourceDirectory);
}
