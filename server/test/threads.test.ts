import { expect, test } from 'vitest';

import { Threads } from '../src/platform/threads';

const entry = new URL(
  `data:text/javascript,${encodeURIComponent(`
    import { parentPort } from 'node:worker_threads';
    const jobs = {
      async first({ stream }) { return (await stream.getReader().read()).value; },
      double: ({ number }) => number * 2,
      hoard() { for (const kept = []; ; ) kept.push({ text: String(Math.random()) }); },
      spin() { for (;;); },
      fail() { throw new Error('Broken'); },
    };
    parentPort.on('message', async ({ name, input }) => parentPort.postMessage(await jobs[name](input)));
  `)}`,
);
const nothing = async () => ({});

test("one user's waiting jobs hold no data and delay nobody else", async () => {
  const threads = new Threads(entry);
  const { readable, writable } = new TransformStream();
  const gathered = [];
  const held = threads.run('busy', 'first', async () => ({ stream: readable }));
  const queued = [1, 2, 3].map((number) =>
    threads.run('busy', 'double', async () => ({ number: gathered.push(number) })),
  );

  expect(await threads.run('other', 'double', async () => ({ number: 21 }))).toBe(42);
  expect(gathered).toEqual([]);
  await writable.getWriter().write('released');
  expect(await Promise.all([held, ...queued])).toEqual(['released', 2, 4, 6]);
});

test('a job that takes too much memory, or fails, harms no other', async () => {
  const threads = new Threads(entry, { heapMegabytes: 16, milliseconds: 60_000 });
  await expect(threads.run('user', 'hoard', nothing)).rejects.toMatchObject({ code: 'too_much_work' });
  await expect(threads.run('user', 'fail', nothing)).rejects.toThrow('Broken');
  expect(await threads.run('user', 'double', async () => ({ number: 1 }))).toBe(2);
});

test('a job that never ends is stopped at its time limit, or when the server stops', async () => {
  const impatient = new Threads(entry, { heapMegabytes: 16, milliseconds: 50 });
  await expect(impatient.run('user', 'spin', nothing)).rejects.toMatchObject({ code: 'too_much_work' });

  const threads = new Threads(entry);
  const endless = threads.run('user', 'spin', nothing);
  threads.close();
  await expect(endless).rejects.toMatchObject({ name: 'AbortError' });
});
