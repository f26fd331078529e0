import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';

import { expect } from 'vitest';

const OFFER = JSON.stringify({ price: 1500, deliveryDays: 10, validityDays: 30 });

/** Resolves once every bid has been written to an open connection and the server has read it. Gives the answers to come. */
async function sendBids(server, tender, suppliers) {
  const agent = new Agent({ keepAlive: true, maxFreeSockets: Infinity });
  const call = (path, options = {}) => request(server.url + path, { agent, ...options });
  const answerTo = async (sent) => {
    const [response] = await once(sent, 'response');
    return { status: response.statusCode, body: await json(response) };
  };
  // This needs no database, and its answer comes only after the server has read what was sent before it.
  const roundTrip = () => answerTo(call('/categories').end());
  await Promise.all([0, ...suppliers].map(roundTrip));

  const sent = suppliers.map(({ token }) => {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const bid = call(`/tenders/${tender.id}/bids`, { method: 'POST', headers });
    // Browsers too send the body in a packet of its own.
    bid.flushHeaders();
    return bid;
  });
  const answers = Promise.all(sent.map(answerTo)).finally(() => agent.destroy());
  await roundTrip();
  await Promise.all(sent.map((bid) => once(bid.end(OFFER), 'finish')));
  await roundTrip();
  return { answers };
}

/**
 * Bids reach `taker` on both sides of the deadline while the tender is held by other work, and the buyer asks `opener`
 * for the comparison. `hold` blocks writes to the tender, and gives what ends that.
 */
export async function expectRushJudgedByArrival({ taker, opener, hold }) {
  const [buyer, suppliers] = [await taker.buyer(), await taker.suppliers(80)];
  const tender = await taker.publish(buyer);
  const release = await hold(tender);
  const early = await sendBids(taker, tender, suppliers.slice(0, 60));
  for (const server of [taker, opener]) await server.passDeadline(tender);
  const comparison = buyer.at(opener).get(`/tenders/${tender.id}/bids`);
  const late = await sendBids(taker, tender, suppliers.slice(60));
  await release();

  const taken = await early.answers;
  expect(taken.map(({ status }) => status)).toEqual(Array(60).fill(200));
  expect(taken.filter(({ body }) => body.receipt.receivedAt >= tender.deadline)).toEqual([]);
  expect((await late.answers).map(({ body }) => body.code)).toEqual(Array(20).fill('deadline_passed'));
  expect((await comparison).items.map(({ id }) => id).sort()).toEqual(taken.map(({ body }) => body.id).sort());
}
