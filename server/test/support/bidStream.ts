import { createHash } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { expect } from 'vitest';

import { pdf } from './files';

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Suppliers that keep bidding, attaching and withdrawing, and remember what the server acknowledged. */
export async function createBidStream(server) {
  const [buyer, suppliers] = [await server.buyer(), await server.suppliers(4)];
  const tender = await server.publish(buyer, { deadline: server.inHours(100) });
  const acknowledged = { bids: new Map(), files: new Map(), withdrawals: new Set() };
  const refusals = [];
  let running;

  async function round(supplier) {
    const call = async (sending) => {
      const answer = await sending;
      if (answer.status !== 200) throw refusals.push(answer);
      return answer.body;
    };
    const { myBid } = await call(supplier.call('GET', `/tenders/${tender.id}`));
    if (myBid) acknowledged.withdrawals.add((await call(supplier.call('POST', `/bids/${myBid.id}/withdraw`))).id);
    const price = acknowledged.bids.size + 1;
    const bid = await call(
      supplier.call('POST', `/tenders/${tender.id}/bids`, { price, deliveryDays: 1, validityDays: 1 }),
    );
    acknowledged.bids.set(bid.id, price);
    const bytes = pdf(bid.id, 200_000);
    acknowledged.files.set((await call(supplier.tryUpload('bid', bid.id, 'offer.pdf', bytes))).id, sha256(bytes));
  }

  return {
    acknowledged,
    refusals,
    /** Runs until `during` has ended. */
    async run(during) {
      running = true;
      const workers = suppliers.map(async (supplier) => {
        while (running) await round(supplier).catch(() => delay(20));
      });
      await during().finally(() => (running = false));
      await Promise.all(workers);
    },

    /** Resolves once more bids have been taken, which shows that the server is at work. */
    async flows(count = 2) {
      const target = acknowledged.bids.size + count;
      await expect.poll(() => acknowledged.bids.size, { interval: 3 }).toBeGreaterThanOrEqual(target);
    },

    /** Nothing acknowledged is missing, and nothing is half written. Gives the number of attached files. */
    async expectWhole(reader = server) {
      const held = { bids: new Map(), files: new Map(), withdrawals: new Set() };
      for (const supplier of suppliers.map((each) => each.at(reader))) {
        for (const { id } of await supplier.all('/bids')) {
          const { price, status, attachments, receipt } = await supplier.get(`/bids/${id}`);
          const [{ statement }] = (await supplier.get(`/bids/${id}/receipts`)).items;
          held.bids.set(id, price);
          if (status === 'withdrawn') held.withdrawals.add(id);
          for (const file of attachments)
            held.files.set(file.id, sha256((await supplier.call('GET', `/attachments/${file.id}`)).bytes));
          expect([sha256(statement), JSON.parse(statement).files.map((file) => file.sha256)]).toEqual([
            receipt.fingerprint,
            attachments.map((file) => held.files.get(file.id)),
          ]);
        }
      }
      for (const kind of ['bids', 'files', 'withdrawals'])
        expect([...held[kind]]).toEqual(expect.arrayContaining([...acknowledged[kind]]));

      const owner = buyer.at(reader);
      const events = (await owner.all(`/tenders/${tender.id}/history`)).map(({ event }) => event).slice(1);
      expect((await owner.get(`/tenders/${tender.id}`)).bidCount).toBe(held.bids.size - held.withdrawals.size);
      expect(events).toHaveLength(held.bids.size + held.withdrawals.size);
      expect(await owner.told()).toEqual(events);
      return held.files.size;
    },
  };
}
