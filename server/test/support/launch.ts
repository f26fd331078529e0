import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { resolve } from 'node:path';

import { Client } from './client';
import { scratchDir } from './files';
import { scenesOn } from './scenes';

export const CLI = resolve('dist/server/cli.js');

export function runCli(args, settings = {}) {
  return spawnSync(process.execPath, [CLI, ...args], { env: settings, encoding: 'utf8', timeout: 30_000 });
}

/** The built server as a process of its own, with a clock that the test can shift. `wrapper` is a command to run it under. */
export async function launchServer(settings = {}, { shift = 0, wrapper = [], cli = CLI, args = ['serve'] } = {}) {
  const dataDir = settings.DATA_DIR ?? scratchDir();
  let exited;

  const server = {
    url: '',
    log: '',
    dataDir,
    process: undefined,
    now: () => Date.now() + shift,
    async advance(duration) {
      server.process.send((shift += duration));
      await once(server.process, 'message');
    },
    /** A later start listens on the same port. */
    async start() {
      const env = {
        PATH: process.env.PATH,
        PORT: server.url ? new URL(server.url).port : '0',
        RATE_LIMITS: 'off',
        DATA_DIR: dataDir,
        CLOCK_SHIFT: String(shift),
        ...settings,
      };
      const [command, ...rest] = [
        ...wrapper,
        process.execPath,
        '--import',
        resolve('server/test/support/shiftedClock.mjs'),
        cli,
        ...args,
      ];
      server.process = spawn(command, rest, { env, stdio: ['ignore', 'pipe', 'pipe', 'ipc'] });
      exited = once(server.process, 'exit');
      server.process.stderr.on('data', (text) => (server.log += text));
      server.url = await new Promise((started, failed) => {
        server.process.stdout.on('data', (text) => {
          server.log += text;
          const [, url] = /running at (\S+)/.exec(text) ?? [];
          if (url) started(url);
        });
        exited.then(() => failed(new Error(`The server did not start: ${server.log}`)));
      });
    },
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      server.process.kill(signal);
      return (await exited)[0];
    },
    async dispose() {
      await server.stop('SIGKILL');
      if (!settings.DATA_DIR) rmSync(dataDir, { recursive: true });
    },
  };
  await server.start();
  return Object.assign(server, scenesOn(server), { stranger: new Client(server) });
}
