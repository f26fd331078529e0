import { once } from 'node:events';

import { SECOND } from '@tender/models';

import type { Database } from '../platform/database/database';

/** After this long a tender opens all the same, and a write that is still stuck is refused. */
export const LONGEST_SETTLING = 30 * SECOND;

/** The writes that have arrived whole and are not answered yet. An opening waits for those that came before its deadline. */
export class Arrivals {
  private readonly inHand = new Set<{ at: number; answered: Promise<void> }>();
  private readonly settlings = new Map<number, Promise<void>>();
  private settledUpTo = -Infinity;

  constructor(private readonly database: Pick<Database, 'awaitPeers'>) {}

  /** Notes a write whose last byte has just come. The returned function says that it has been answered. */
  note(at: number): () => void {
    let resolve: () => void;
    const arrival = { at, answered: new Promise<void>((done) => (resolve = done)) };
    this.inHand.add(arrival);
    const answered = (): void => {
      clearTimeout(stuck);
      this.inHand.delete(arrival);
      resolve();
    };
    // One that is never answered must not hold up every later opening too.
    const stuck = setTimeout(answered, LONGEST_SETTLING).unref();
    return answered;
  }

  /** Resolves once this process has answered the writes that it holds from before `time`. */
  async settleOwn(time: number): Promise<void> {
    await Promise.all([...this.inHand].filter(({ at }) => at < time).map(({ answered }) => answered));
  }

  /** The same for every server process, within a bound. `time` must have passed. */
  async settle(time: number): Promise<void> {
    if (time <= this.settledUpTo) return;
    if (!this.settlings.has(time))
      this.settlings.set(
        time,
        this.settleAll(time).finally(() => this.settlings.delete(time)),
      );
    await this.settlings.get(time);
  }

  private async settleAll(time: number): Promise<void> {
    const giveUp = new AbortController();
    const bound = setTimeout(() => giveUp.abort(), LONGEST_SETTLING);
    await Promise.race([
      Promise.all([this.settleOwn(time), this.database.awaitPeers(time, giveUp.signal)]),
      once(giveUp.signal, 'abort'),
    ]).finally(() => clearTimeout(bound));
    this.settledUpTo = Math.max(this.settledUpTo, time);
  }
}
