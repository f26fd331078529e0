import { once } from 'node:events';
import { ReadableStream } from 'node:stream/web';
import { Worker } from 'node:worker_threads';

import { SECOND } from '@tender/models';
import pLimit from 'p-limit';

import { Lanes } from './database/lanes';
import { Refusal } from './refusal';

const THREADS_AT_ONCE = 2;
/** Left to itself, V8 lets short-lived garbage take several times this. */
const YOUNG_MEGABYTES = 8;
/** The time includes a job's wait, and is less than a connection may stay silent, so that its caller always hears. */
const DEFAULT_LIMITS = { heapMegabytes: 256, milliseconds: 50 * SECOND };

/** Each job by its name. The thread's entry module adds its own, so that nothing below it need import it. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ThreadJobs {}

/**
 * Runs work that would hold up the event loop. Each job gets a thread of its own, which ends with it, so an idle server
 * keeps none. A user's jobs run one at a time, which leaves a thread for everyone else.
 */
export class Threads {
  private readonly users = new Lanes();
  private readonly fewAtOnce = pLimit(THREADS_AT_ONCE);
  private readonly closing = new AbortController();

  constructor(
    /** A module that answers the message `{ name, input }` with that job's result. */
    private readonly entry: URL,
    private readonly limits = DEFAULT_LIMITS,
  ) {}

  /**
   * `gather` is called once it is the job's turn, so a waiting job holds no data. What it gives is copied to the thread,
   * except that a field that is a stream is handed over, and read at the job's own pace.
   */
  run<Name extends keyof ThreadJobs>(
    userId: string,
    name: Name,
    gather: () => Promise<Parameters<ThreadJobs[Name]>[0] & object>,
  ): Promise<Awaited<ReturnType<ThreadJobs[Name]>>> {
    const timeLimit = AbortSignal.timeout(this.limits.milliseconds);
    const done = this.users.run(userId, () =>
      this.fewAtOnce(async () => this.inThread(name, await gather(), timeLimit)),
    );
    return done as Promise<Awaited<ReturnType<ThreadJobs[Name]>>>;
  }

  /** Ends the jobs that still run. */
  close(): void {
    this.closing.abort();
  }

  private async inThread(name: keyof ThreadJobs, input: object, timeLimit: AbortSignal): Promise<unknown> {
    const thread = new Worker(this.entry, {
      // Node keeps quiet about a library's deprecated calls, but in a bundle takes them for ours, once for each thread.
      execArgv: ['--no-deprecation'],
      resourceLimits: { maxYoungGenerationSizeMb: YOUNG_MEGABYTES, maxOldGenerationSizeMb: this.limits.heapMegabytes },
    });
    try {
      const streams = Object.values(input).filter((value) => value instanceof ReadableStream);
      thread.postMessage({ name, input }, streams);
      const [result] = await once(thread, 'message', { signal: AbortSignal.any([timeLimit, this.closing.signal]) });
      return result;
    } catch (error) {
      if (timeLimit.aborted || (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY')
        throw new Refusal(422, 'too_much_work', 'This needs more time or memory than the server gives to one request.');
      throw error;
    } finally {
      await thread.terminate();
    }
  }
}
