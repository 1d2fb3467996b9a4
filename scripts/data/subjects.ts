import { existsSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const loadModule = createRequire(__filename);

/** Loads `<subject>/<fileName>` from each subject directory that has one, keyed by subject. */
export function loadSubjectModules<Module>(fileName: string): [subject: string, module: Module][] {
  return readdirSync(__dirname)
    .filter((subject) => existsSync(path.join(__dirname, subject, fileName)))
    .map((subject) => [subject, loadModule(path.join(__dirname, subject, fileName))]);
}
