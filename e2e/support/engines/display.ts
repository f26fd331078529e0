import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** An X server for one browser, so that no other takes its keyboard focus. */
export async function startDisplay() {
  const xvfb = spawn('Xvfb', ['-displayfd', '1', '-screen', '0', '1600x1200x24', '-nolisten', 'tcp', '-noreset'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  await once(xvfb, 'spawn');
  const exited = once(xvfb, 'exit');
  // It prints the number that it chose once it takes connections.
  const [number] = await once(xvfb.stdout, 'data');
  return {
    name: `:${parseInt(number)}`,
    async stop() {
      xvfb.kill();
      await exited;
    },
  };
}
