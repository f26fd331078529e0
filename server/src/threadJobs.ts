// What a worker thread runs. The build bundles this file as thread.js.
import { parentPort } from 'node:worker_threads';

/** A thread runs one job, so it loads the code of no other. */
export const jobs = {
  writeGrid: async () => (await import('./comparison/grid')).writeGrid,
  writeOrder: async () => (await import('./record/write')).writeOrder,
  writeRecord: async () => (await import('./record/write')).writeRecord,
  writeOverview: async () => (await import('./overview/write')).writeOverview,
  readItemList: async () => (await import('./itemLists/readList')).readItemList,
  writePriceSheet: async () => (await import('./priceSheets/write')).writePriceSheet,
  readPriceSheet: async () => (await import('./priceSheets/read')).readPriceSheet,
};
export type ThreadJobs = { [Name in keyof typeof jobs]: Awaited<ReturnType<(typeof jobs)[Name]>> };

// A job that fails ends its thread with that error.
parentPort?.on('message', async ({ name, input }: { name: keyof ThreadJobs; input: never }) => {
  const job = await jobs[name]();
  parentPort?.postMessage(await job(input));
});
