import type { Server } from 'node:net';

const STARTS_PER_TURN = 16;
/** In milliseconds: how long work stands back for a stream of new connections. */
const LONGEST_HOLD = 50;

/**
 * A request is timed when Node reads it, and Node reads only between other work. So in a rush, work starts a few
 * requests at a time. Node also accepts just one connection in each turn of its loop, so work stands back for those.
 */
export function takingTurns(server: Server): () => Promise<void> {
  const waiting: (() => void)[] = [];
  let hasAccepted = false;
  let heldSince = 0;
  server.on('connection', () => (hasAccepted = true));

  function turn(): void {
    if (!hasAccepted || performance.now() - heldSince > LONGEST_HOLD) {
      for (const start of waiting.splice(0, STARTS_PER_TURN)) start();
      heldSince = performance.now();
    }
    hasAccepted = false;
    if (waiting.length > 0) setImmediate(turn);
  }

  return () =>
    new Promise((start) => {
      if (waiting.push(start) > 1) return;
      heldSince = performance.now();
      setImmediate(turn);
    });
}
