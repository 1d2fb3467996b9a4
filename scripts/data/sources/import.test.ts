import { readRecords } from '../datasetCheck';
import { collectCredits, CREDITS_FILE } from './import';

test('the bundled credits match the sources of every data file', () => {
  expect(readRecords(CREDITS_FILE)).toEqual(collectCredits());
});
