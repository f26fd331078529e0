// Ids, fingerprints and salts are random, so two worlds never share them. They are checked by value instead.
import { expect } from 'vitest';

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const HASH = /[0-9a-f]{32,}/g;

export const tracesIn = (text): string[] => [...(text.match(UUID) ?? []), ...(text.match(HASH) ?? [])];

async function tracesOfBid(supplier, id) {
  return tracesIn(JSON.stringify([await supplier.get(`/bids/${id}`), await supplier.all(`/bids/${id}/receipts`)]));
}

/** Every id and hash that the bidder sees in a secret bid and its receipts, but for its own id and the tender's. */
export async function secretTraces({ bidder, sealed }) {
  const traces = new Set();
  for (const { tender, bid } of Object.values(sealed)) {
    const known = [bidder.id, ...tracesIn(JSON.stringify(tender))];
    for (const trace of await tracesOfBid(bidder, bid.id)) if (!known.includes(trace)) traces.add(trace);
  }
  return traces;
}

/**
 * The answers as lines to compare. An account's id becomes its name. Other ids, and the hashes of the bids that are no secret,
 * are numbered as they first appear. Any other hash stays, so one that is made from a secret differs between the worlds.
 */
export async function comparable({ world, people, opened }, answers) {
  const accounts = Object.entries(people).filter(([, { user }]) => user);
  const names = new Map(accounts.map(([name, { id }]) => [id, name]));
  const rename = (trace) => names.get(trace) ?? names.set(trace, `#${names.size}`).get(trace);
  const unsealed = new Set();
  // My Bids would give only one for each purchase.
  const rivals = world.context.db.selectFrom('bids').select('id').where('supplierId', '=', people.rival.id);
  for (const { id } of await rivals.execute())
    for (const trace of await tracesOfBid(people.rival, id)) unsealed.add(trace);
  for (const { supplier, id } of opened) for (const trace of await tracesOfBid(supplier, id)) unsealed.add(trace);

  return answers.map(({ caller, route, path, status, content }) =>
    `${caller}: ${route} at ${path} gave ${status}\n${content}`
      .replace(UUID, rename)
      .replace(HASH, (hash) => (unsealed.has(hash) ? rename(hash) : hash)),
  );
}

export function expectSameLines(lines, others) {
  // In pieces, so that a failure shows the field that differs.
  lines.forEach((line, index) => line === others[index] || expect(line.split(',')).toEqual(others[index]?.split(',')));
  expect(lines).toHaveLength(others.length);
}
