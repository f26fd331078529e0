// What a worker thread runs. The build bundles this file as thread.js.
import { parentPort } from 'node:worker_threads';

import { writeGrid } from './comparison/grid';
import { writeOrder, writeRecord } from './record/write';

const jobs = { writeGrid, writeOrder, writeRecord };
export type ThreadJobs = typeof jobs;

// A job that fails ends its thread with that error.
parentPort?.on('message', async ({ name, input }: { name: keyof ThreadJobs; input: never }) =>
  parentPort?.postMessage(await jobs[name](input)),
);
