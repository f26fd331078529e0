// What a worker thread runs. The build bundles this file as thread.js.
import { parentPort } from 'node:worker_threads';

/** A thread runs one job, so it loads the code of no other. */
export const jobs = {
  writeGrid: async () => (await import('../features/decision/comparison/grid')).writeGrid,
  writeOrder: async () => (await import('../documents/record/write')).writeOrder,
  writeRecord: async () => (await import('../documents/record/write')).writeRecord,
  writeOverview: async () => (await import('../documents/exports/spend')).writeOverview,
  readItemList: async () => (await import('../documents/itemLists/readList')).readItemList,
  writePriceSheet: async () => (await import('../documents/priceSheets/write')).writePriceSheet,
  readPriceSheet: async () => (await import('../documents/priceSheets/read')).readPriceSheet,
};
type Jobs = { [Name in keyof typeof jobs]: Awaited<ReturnType<(typeof jobs)[Name]>> };

declare module '../platform/threads' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface ThreadJobs extends Jobs {}
}

// A job that fails ends its thread with that error.
parentPort?.on('message', async ({ name, input }: { name: keyof Jobs; input: never }) => {
  const job = await jobs[name]();
  parentPort?.postMessage(await job(input));
});
