import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';

import { scratchDir } from './files';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

export async function freePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** A PostgreSQL server of its own on loopback, from Debian's package. `options` go on its command line. */
export async function startPostgres(options = '') {
  const [dir, port] = [scratchDir(), await freePort()];
  // PostgreSQL refuses to run as root.
  const [uid, gid] =
    process.getuid?.() === 0 ? ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'postgres']))) : [];
  if (uid && gid) chownSync(dir, uid, gid);
  const bin = join(DEBIAN_POSTGRES, readdirSync(DEBIAN_POSTGRES).sort().at(-1)!, 'bin');
  const run = (tool: string, ...args: string[]) =>
    execFileSync(join(bin, tool), ['-D', dir, ...args], { uid, gid, cwd: dir, stdio: 'ignore' });

  const postgres = {
    url: `postgres://tests@127.0.0.1:${port}/postgres`,
    start: () => run('pg_ctl', 'start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${dir} ${options}`),
    stop: (mode = 'immediate') => run('pg_ctl', 'stop', '-m', mode),
    /** Plain SQL that any client can run, so without the lines that only psql reads. */
    dump: () =>
      execFileSync(join(bin, 'pg_dump'), ['--inserts', '--no-owner', '--no-privileges', postgres.url])
        .toString()
        .replace(/^\\(un)?restrict .*\n/gm, ''),
    dispose() {
      postgres.stop();
      rmSync(dir, { recursive: true });
    },
  };
  run('initdb', '-U', 'tests', '-A', 'trust', '-E', 'UTF8', '--locale', 'C.UTF-8', '--no-sync');
  postgres.start();
  return postgres;
}
