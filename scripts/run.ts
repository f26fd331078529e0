import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

/** Runs a command line of our own in the foreground, and ends this script if it fails. */
export function run(command: string, options: SpawnSyncOptions = {}): void {
  const { status } = spawnSync(command, {
    stdio: 'inherit',
    shell: true,
    ...options,
    env: { ...process.env, ...options.env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
