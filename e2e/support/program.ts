import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';

import { expect } from '@playwright/test';

import { scratchDir } from '../../server/test/support/files';

/** Runs a program with a home folder of its own, and waits until `readyUrl` answers. Gives the way to stop it. */
export async function startProgram(command, args, { readyUrl, input = '', env = {} }) {
  const home = scratchDir();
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
    rmSync(home, { recursive: true });
  }

  try {
    await expect(async () => expect((await fetch(readyUrl)).status).toBe(200)).toPass({ timeout: 30_000 });
  } catch (cause) {
    await stop();
    throw new Error(`${command} did not start: ${log}`, { cause });
  }
  return stop;
}
