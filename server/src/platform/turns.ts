const STARTS_PER_TURN = 16;
/** In milliseconds: how long work stands back for a stream of new connections. */
const LONGEST_HOLD = 50;

/**
 * A request is timed when Node reads it, and Node reads only between other work. So in a rush, requests and writes start
 * a few at a time. Node also accepts just one connection in each turn of its loop, so they stand back for those.
 */
export class Turns {
  private readonly waiting: (() => void)[] = [];
  private hasAccepted = false;
  private heldSince = 0;

  noteConnection(): void {
    this.hasAccepted = true;
  }

  /** Resolves when the caller may start. */
  next(): Promise<void> {
    return new Promise((start) => {
      if (this.waiting.push(start) > 1) return;
      this.heldSince = performance.now();
      setImmediate(() => this.turn());
    });
  }

  private turn(): void {
    if (!this.hasAccepted || performance.now() - this.heldSince > LONGEST_HOLD) {
      for (const start of this.waiting.splice(0, STARTS_PER_TURN)) start();
      this.heldSince = performance.now();
    }
    this.hasAccepted = false;
    if (this.waiting.length > 0) setImmediate(() => this.turn());
  }
}
