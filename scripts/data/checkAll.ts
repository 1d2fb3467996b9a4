import { array, object, string, ValidationError, type Schema } from 'yup';
import { toIsoDate } from '../../src/model/dates';
import { DATA_VERSION } from '../../src/reference/dataset';
import { dataSourceSchema, type SubjectCheck } from './datasetCheck';
import { listDataFiles, readJson, REFERENCE_DIRECTORY } from './files';
import { loadSubjectModules } from './subjects';

const MAX_PRINTED_ERRORS = 10;

function validateDataset(relativePath: string, recordSchema: Schema | undefined): string[] {
  if (!recordSchema) return ['no check.ts declares a record schema for this file'];
  const datasetSchema = object({
    title: string().required(),
    version: string().required().oneOf([DATA_VERSION]),
    sources: array(dataSourceSchema).required().min(1),
    records: array(recordSchema).required().min(1),
  });
  try {
    datasetSchema.validateSync(readJson(REFERENCE_DIRECTORY, relativePath), {
      strict: true,
      abortEarly: false,
    });
    return [];
  } catch (error) {
    if (error instanceof ValidationError) return error.errors;
    throw error;
  }
}

const subjects = loadSubjectModules<SubjectCheck>('check.ts');
const recordSchemas = new Map(subjects.flatMap(([, check]) => Object.entries(check.recordSchemas)));
const dataFiles = listDataFiles();

let failedCount = 0;
for (const file of dataFiles) {
  const errors = validateDataset(file, recordSchemas.get(file));
  if (errors.length > 0) failedCount += 1;
  for (const error of errors.slice(0, MAX_PRINTED_ERRORS)) console.error(`${file}: ${error}`);
}

for (const [subject, check] of subjects) {
  for (const line of check.describeCoverage?.(toIsoDate(new Date())) ?? [])
    console.log(`${subject}: ${line}`);
}

console.log(`${dataFiles.length - failedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 ? 1 : 0;
