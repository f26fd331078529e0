import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { expect } from '@playwright/test';

import { scratchDir } from '../../server/test/support/files';

/** Runs a program in a new home folder that holds `files`, and waits until `readyUrl` answers. Gives the way to stop it. */
export async function startProgram(command, args, { readyUrl, input = '', env = {}, files = {} }) {
  const home = scratchDir();
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(join(home, dirname(name)), { recursive: true });
    writeFileSync(join(home, name), text);
  }
  const program = spawn(command, args, {
    cwd: home,
    env: { PATH: process.env.PATH, HOME: home, TMPDIR: home, ...env },
  });
  await once(program, 'spawn');
  const exited = once(program, 'exit');
  let log = '';
  for (const output of [program.stdout, program.stderr]) output.on('data', (text) => (log += text));
  program.stdin.end(input);

  async function stop() {
    program.kill('SIGKILL');
    await exited;
    rmSync(home, { recursive: true, maxRetries: 10 });
  }

  try {
    await expect(async () => expect((await fetch(readyUrl)).status).toBe(200)).toPass({ timeout: 30_000 });
  } catch (cause) {
    await stop();
    throw new Error(`${command} did not start: ${log}`, { cause });
  }
  return stop;
}
