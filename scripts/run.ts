import { spawn, spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { once } from 'node:events';

/** Keeps Expo's commands from calling its maker's servers. */
export const OFFLINE_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command in the foreground, and ends this script if it fails. A line goes to the shell; a list goes as it is. */
export function run(command: string | [string, ...string[]], options: SpawnSyncOptions = {}): void {
  const isLine = typeof command === 'string';
  const [program, ...args] = isLine ? [command] : command;
  const { status, error } = spawnSync(program, args, {
    stdio: 'inherit',
    shell: isLine,
    ...options,
    env: { ...process.env, ...options.env },
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Starts a shell line and lets this script go on. If it fails, so does the script, at its end. */
export async function runBeside(line: string): Promise<void> {
  const [status] = await once(spawn(line, { stdio: 'inherit', shell: true }), 'exit');
  if (status === 0) return;
  console.error(`${line} failed. Its output is further up.`);
  process.exitCode = 1;
}
