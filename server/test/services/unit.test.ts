import { spawnSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { deployFile, UNIT, unitCommand, unitValue } from '../support/deployFiles';
import { scratchDir } from '../support/files';

/** systemd wants the program to exist, so it reads a copy of the unit that names this checkout's. */
function analyze(...args) {
  const dir = scratchDir();
  onTestFinished(() => rmSync(dir, { recursive: true }));
  const { program, cli } = unitCommand();
  writeFileSync(join(dir, UNIT), deployFile(UNIT).replace(program, `"${cli}"`));
  const { status, stdout, stderr, error } = spawnSync('systemd-analyze', [...args, join(dir, UNIT)], {
    encoding: 'utf8',
  });
  if (error) throw error;
  return { status, report: stdout + stderr };
}

test('systemd finds no fault in the unit', () => {
  // A misspelt key is only a warning, which leaves the status at 0.
  expect(analyze('verify')).toEqual({ status: 0, report: '' });
});

test("systemd rates the unit's exposure at 2 of 10 or less", () => {
  const { status, report } = analyze('security', '--offline=true', '--threshold=20');
  expect(status, report).toBe(0);
});

test('the settings keep the data where the unit may write', () => {
  expect(parseEnv(deployFile('tender-management.env')).DATA_DIR).toBe(`/var/lib/${unitValue('StateDirectory')}`);
});

test("tender-admin has the unit's user, settings and program", () => {
  const script = deployFile('tender-admin');
  expect(script).toContain(`settings=${unitValue('EnvironmentFile')}\n`);
  expect(script).toContain(`-u ${unitValue('User')} -- node --env-file=$settings ${unitCommand().program} `);
});
