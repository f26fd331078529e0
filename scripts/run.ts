import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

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
