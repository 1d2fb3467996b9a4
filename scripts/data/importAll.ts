import { loadSubjectModules } from './subjects';

interface Importer {
  importData: (sourceDirectory: string) => void;
}

const [sourceDirectory, ...selectedSubjects] = process.argv.slice(2);
if (!sourceDirectory) {
  console.error('Usage: npm run data:import -- <source directory> [subject ...]');
  process.exit(2);
}

for (const [subject, importer] of loadSubjectModules<Importer>('import.ts')) {
  if (selectedSubjects.length === 0 || selectedSubjects.includes(subject)) {
    importer.importData(sourceDirectory);
  }
}
