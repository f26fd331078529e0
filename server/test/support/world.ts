import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { problemSchema } from '@tender/models';
import { afterAll, beforeAll, expect, inject } from 'vitest';

import { Client } from './client';
import { scratchDir } from './files';
import { scratchDatabase } from './postgres';
import { scenesOn } from './scenes';
import { endpoints } from '../../src/app/http/endpoints';
import { sweep } from '../../src/app/jobs/sweep';
import { startServer } from '../../src/app/server';
import { readSettings } from '../../src/app/settings';
import { jobs } from '../../src/app/threadJobs';

const routes = Object.values(endpoints)
  .flat()
  .map((endpoint) => ({ endpoint, pattern: new RegExp(`^${endpoint.route.replace(':id', '[^/]+')}(\\?|$)`) }));

/** Every answer in every test must fit its documented schema, and hold no field beyond it. */
function checkAgainstSchema(method, path, { status, body }) {
  const schema =
    status >= 400 ? problemSchema : routes.find(({ pattern }) => pattern.test(`${method} ${path}`))?.endpoint.gives;
  if (schema) expect(schema.parse(body)).toEqual(body);
}

/** A real server with a clock of its own, on SQLite or, in the postgres project, on PostgreSQL. */
export function createWorld(environment = {}) {
  let time = Date.parse('2027-03-01T09:00:00Z');
  let server;
  let database;
  const launch = async () => {
    const settings = readSettings({
      PORT: '0',
      DATA_DIR: world.dataDir,
      DATABASE_URL: database?.url,
      RATE_LIMITS: 'off',
      ...environment,
    });
    server = await startServer(settings, { now: () => time, reportError: (error) => world.errors.push(error) });
    Object.assign(world, { url: server.url, context: server.context });
  };

  const world = {
    url: '',
    dataDir: '',
    context: undefined,
    errors: [],
    onAnswer: checkAgainstSchema,
    now: () => time,
    advance: (ms) => void (time += ms),
    sweep: () => sweep(server.context),
    /** For a test that reads hundreds of exports, as starting a thread for each would take minutes. */
    skipThreads() {
      server.context.threads.inThread = async (name, input) => (await jobs[name]())(input);
    },
    storedFiles: () =>
      ['files', 'staging'].flatMap((folder) =>
        readdirSync(join(world.dataDir, folder)).map((name) => join(world.dataDir, folder, name)),
      ),
    async start() {
      world.dataDir = scratchDir();
      database = inject('postgresUrl') && (await scratchDatabase(inject('postgresUrl')));
      await launch();
    },
    async restart() {
      await server.stop();
      await launch();
    },
    async stop() {
      await server.stop();
      if (database) await database.drop();
      rmSync(world.dataDir, { recursive: true });
      expect(world.errors).toEqual([]);
    },
  };
  return Object.assign(world, scenesOn(world), { stranger: new Client(world) });
}

/** One world for all the tests of a file. */
export function sharedWorld(environment?) {
  const world = createWorld(environment);
  beforeAll(world.start);
  afterAll(world.stop);
  return world;
}

export const refusal = (status, code?) => ({ status, ...(code && { body: { code } }) });
export const statusesOf = (answers) => answers.map(({ status }) => status).sort();
