import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { closeAfterTest, startLoopbackServer } from '../test/support/loopbackServer';
import { handleFrankfurterRequest } from '../test/support/upstreamSimulators';

/** Uses a temporary working directory, so that the developer's own `.env` is not read. */
function spawnServer(envFileContent, env = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'runup-server-'));
  writeFileSync(path.join(directory, '.env'), envFileContent);
  const child = spawn(
    process.execPath,
    ['--require', require.resolve('tsx/cjs'), path.join(__dirname, 'main.ts')],
    { cwd: directory, env },
  );
  closeAfterTest(() => {
    child.kill();
    return rm(directory, { recursive: true });
  });
  return { child, exitCode: once(child, 'exit').then(([code]) => code) };
}

async function readFirstLogEntry(child) {
  const [line] = await once(createInterface(child.stdout), 'line');
  return JSON.parse(line);
}

test('a malformed setting stops the start and is named', async () => {
  const { child, exitCode } = spawnServer('PORT=0\nRATES_URL=nonsense\n');

  expect(await text(child.stderr)).toContain('RATES_URL must be');
  expect(await exitCode).toBe(1);
});

test('SIGTERM lets a request in flight finish and exits with code 0', async () => {
  const upstream = await startLoopbackServer(async (request, response) => {
    child.kill('SIGTERM');
    await delay(200);
    handleFrankfurterRequest(request, response);
  });
  const { child, exitCode } = spawnServer(`PORT=0\nRATES_URL=${upstream.url}/v2\n`);
  const { url } = await readFirstLogEntry(child);

  const response = await fetch(`${url}/rate?base=EUR&quote=JPY`);

  expect((await response.json()).rate).toBe('162.4');
  expect(await exitCode).toBe(0);
});

test('a blank environment variable unsets the value in .env', async () => {
  const { child } = spawnServer('PORT=0\nRATES_URL=nonsense\n', { RATES_URL: '' });

  expect(await readFirstLogEntry(child)).toMatchObject({ event: 'listening', upstreams: [] });
});
