// What a worker thread runs. The build bundles this file as thread.js.
import { parentPort } from 'node:worker_threads';

import { writeGrid } from './comparison/grid';
import { writeRecord } from './record/write';

const jobs = { writeGrid, writeRecord };
export type ThreadJobs = typeof jobs;

// A job that fails ends its thread with that error.
parentPort?.on('message', async ({ name, input }: { name: keyof ThreadJobs; input: never }) =>
  parentPort?.postMessage(await jobs[name](input)),
);
