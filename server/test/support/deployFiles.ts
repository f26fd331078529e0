import { readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';

export const deployFile = (name) => readFileSync(resolve('deploy', name), 'utf8');

export const UNIT = 'tender-management.service';
export const unitValue = (key) => new RegExp(`^${key}=(.*)$`, 'm').exec(deployFile(UNIT))[1];

/** The unit's command. `cli` is the file of this checkout that npm installs as its program. */
export function unitCommand() {
  const [program, ...args] = unitValue('ExecStart').split(' ');
  const { bin } = JSON.parse(readFileSync('package.json', 'utf8'));
  return { program, cli: resolve(bin[basename(program)]), args };
}
