/** Queues by name: work in one lane runs one at a time, and lanes do not wait for each other. */
export class Lanes {
  private readonly tails = new Map<string, Promise<unknown>>();

  /** Without a lane, `work` starts at once. */
  run<Result>(lane: string | undefined, work: () => Promise<Result>): Promise<Result> {
    if (lane === undefined) return work();
    const result = this.tails.get(lane)?.then(work) ?? work();
    const tail: Promise<unknown> = Promise.allSettled([result]).then(
      () => this.tails.get(lane) === tail && this.tails.delete(lane),
    );
    this.tails.set(lane, tail);
    return result;
  }
}
