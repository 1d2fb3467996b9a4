import { spawn, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

const { values: options } = parseArgs({
  options: {
    phone: { type: 'boolean', default: false },
    samples: { type: 'boolean', default: false },
    port: { type: 'string', default: '8081' },
  },
});

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--phone requires a network interface with an IPv4 address.');
  return lanInterface.address;
}

function startNode(nodeArguments: string[], env: Record<string, string>): ChildProcess {
  return spawn(process.execPath, nodeArguments, {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...env },
  });
}

// Both servers accept only local connections unless --phone is given.
const host = options.phone ? findLanAddress() : '127.0.0.1';
const apiPort = String(Number(options.port) + 1);
const appOrigins = [...new Set(['localhost', '127.0.0.1', host])].map(
  (hostname) => `http://${hostname}:${options.port}`,
);

const children = [
  startNode(['--import', 'tsx', 'dev/api/main.ts'], {
    HOST: host,
    PORT: apiPort,
    ALLOWED_ORIGINS: appOrigins.join(','),
  }),
  startNode(
    [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--port',
      options.port,
      options.phone ? '--lan' : '--localhost',
    ],
    {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_API_URL: `http://${host}:${apiPort}`,
      EXPO_PUBLIC_SAMPLE_TRIPS: String(options.samples),
    },
  ),
];

function stopChildren(): void {
  for (const child of children) child.kill();
}

process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
for (const child of children) {
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}

console.log(`
Runup is starting.
  In a browser   http://localhost:${options.port}
  On a phone     ${options.phone ? `open exp://${host}:${options.port} in Expo Go` : 'npm run dev -- --phone, then open the address it prints in Expo Go'}
  Sample trips   npm run dev -- --samples
`);
