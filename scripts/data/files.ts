import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { DATA_VERSION, type Dataset } from '../../src/reference/dataset';

export const REFERENCE_DIRECTORY = path.resolve(__dirname, '../../src/reference');

/** Paths relative to `REFERENCE_DIRECTORY`, with forward slashes. */
export function listDataFiles(): string[] {
  return readdirSync(REFERENCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.json'))
    .map((file) => file.replaceAll(path.sep, '/'))
    .sort();
}

export function readCsv<Column extends string>(
  ...pathSegments: string[]
): Record<Column, string>[] {
  return parse(readFileSync(path.join(...pathSegments)), { columns: true, bom: true });
}

export function readJson<Content>(...pathSegments: string[]): Content {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

function serializeLines(values: readonly unknown[]): string {
  return `[\n${values.map((value) => JSON.stringify(value)).join(',\n')}\n]`;
}

/** Writes one record a line, so that a data change reads as a small diff. */
export function writeDataset<DataRecord>(
  relativePath: string,
  { title, sources, records }: Omit<Dataset<DataRecord>, 'version'>,
): void {
  const outputPath = path.join(REFERENCE_DIRECTORY, relativePath);
  const fields = [
    `"title":${JSON.stringify(title)}`,
    `"version":"${DATA_VERSION}"`,
    `"sources":${serializeLines(sources)}`,
    `"records":${serializeLines(records)}`,
  ];
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, `{\n${fields.join(',\n')}\n}\n`);
  console.log(`${relativePath}: ${records.length} records`);
}
