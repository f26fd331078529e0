// Runs the server under a watcher and Metro beside it, until either ends. Arguments go to `expo start`.
import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer, type AddressInfo } from 'node:net';

import { OFFLINE_EXPO } from './run';
import { printSignIns } from '../server/demo/signIns';
import { readSettings } from '../server/src/app/settings';

const METRO_PORT = 8081;

/** Holds the port, or any free one for 0, until `release`. Each side must know the other's port before it starts. */
async function reserve(wanted: number): Promise<{ port: number; release: () => void }> {
  const listener = createServer().listen(wanted, '127.0.0.1');
  await once(listener, 'listening');
  return { port: (listener.address() as AddressInfo).port, release: () => listener.close() };
}

/** With no shell between, a signal reaches the tool itself. */
function start(tool: string, args: string[], { env, ...options }: SpawnOptions): ChildProcess {
  const script = createRequire(import.meta.url).resolve(tool);
  return spawn(process.execPath, [script, ...args], { ...options, env: { ...process.env, ...env } });
}

const { port } = readSettings({ PORT: process.env.PORT });
const api = await reserve(port).catch(() => {
  console.error(`PORT ${port} is not free. Choose another, as in: PORT=9000 npm run dev`);
  process.exit(1);
});
const metro = await reserve(METRO_PORT).catch(() => reserve(0));
for (const { release } of [api, metro]) release();

printSignIns();
const children = [
  start('tsx/cli', ['watch', '--clear-screen=false', 'server/demo/devServer.ts'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { PORT: String(api.port), APP_ORIGIN: `http://localhost:${metro.port}` },
  }),
  start('expo/bin/cli', ['start', '--port', String(metro.port), ...process.argv.slice(2)], {
    cwd: 'mobile',
    stdio: 'inherit',
    env: {
      ...OFFLINE_EXPO,
      // Where CI is set, Metro does not watch.
      CI: 'false',
      EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://127.0.0.1:${api.port}`,
    },
  }),
];

function stop(): void {
  for (const child of children) if (!child.killed) child.kill();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
// Expo reads the keyboard itself, so Ctrl-C in a terminal ends only Expo.
for (const child of children) {
  child.on('exit', (code) => {
    if (!child.killed) process.exitCode = code ?? 1;
    stop();
  });
}
