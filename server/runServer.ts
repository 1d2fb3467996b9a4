import { existsSync } from 'node:fs';
import { systemClock } from '../src/services/clock';
import { parseConfig, type Environment, type ServerConfig } from './config';
import type { LogEntry } from './dependencies';
import { startHttpServer } from './httpServer';
import type { Upstreams } from './upstreams/types';

const ENV_FILE_PATH = '.env';

interface EntryPointOptions {
  createUpstreams: (config: ServerConfig) => Upstreams;
  /** Apply where neither the environment nor the `.env` file has the setting. */
  defaultSettings?: Environment;
}

function writeLog(entry: LogEntry): void {
  console.log(JSON.stringify({ time: new Date().toISOString(), ...entry }));
}

function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Runs the API until SIGINT or SIGTERM. A failed start prints its cause and sets exit code 1. */
export async function runServer({
  createUpstreams,
  defaultSettings,
}: EntryPointOptions): Promise<void> {
  try {
    if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
    const config = parseConfig({ ...defaultSettings, ...process.env });
    const upstreams = createUpstreams(config);
    const server = await startHttpServer({ config, upstreams, clock: systemClock, writeLog });
    const stopSignal = waitForStopSignal();
    writeLog({ event: 'listening', url: server.url, upstreams: Object.keys(upstreams) });
    await stopSignal;
    await server.close();
    writeLog({ event: 'stopped' });
  } catch (error) {
    console.error(`The API did not start. ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
