import { execFileSync } from 'node:child_process';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

interface ExportOptions {
  /** `.` for the production entry and `dev` for the development entry. */
  project: '.' | 'dev';
  platform: 'web' | 'android' | 'all';
  outputName: string;
  apiUrl?: string;
}

/** Runs `expo export` and returns the output directory. */
export function exportApp({ project, platform, outputName, apiUrl = '' }: ExportOptions): string {
  const projectDirectory = path.join(REPOSITORY_ROOT, project);
  const outputDirectory = path.join(projectDirectory, 'dist', outputName);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      platform,
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: projectDirectory,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
  return outputDirectory;
}
