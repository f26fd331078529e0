// Random sequences of actions and clock jumps, held against a model of the rules that is written apart from the server.
import { HOUR } from '@tender/models';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sharedWorld } from './support/world';

const world = sharedWorld();
const BUYER = 3;
const who = fc.nat(2);
const step = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(fc.constant('bid'), who) },
  {
    weight: 8,
    arbitrary: fc.tuple(
      fc.constantFrom('publish', 'invite', 'withdraw', 'editBid', 'editTerms', 'extend', 'award', 'complete'),
      who,
    ),
  },
  { weight: 2, arbitrary: fc.tuple(fc.constant('wait'), fc.constantFrom(1, HOUR / 2, 2 * HOUR - 1, 2 * HOUR)) },
  { weight: 1, arbitrary: fc.tuple(fc.constantFrom('cancel', 'publish', 'award', 'complete'), who) },
);

class Rules {
  status = 'draft';
  locked = false;
  invited = new Set();
  /** The status of each supplier's latest bid. */
  bids = [null, null, null];
  told = [[], [], [], []];

  constructor(
    public closed,
    public deadline,
  ) {}

  get bidders() {
    return [0, 1, 2].filter((supplier) => this.bids[supplier] && this.bids[supplier] !== 'withdrawn');
  }

  tell(people, kind) {
    for (const person of new Set(people)) this.told[person].push(kind);
  }

  /** Applies a step, and says whether the server must take it. */
  take(name, supplier, now) {
    const bidding = this.status === 'published';
    const hasBid = this.bidders.includes(supplier);
    const followers = [...this.bidders, ...this.invited];
    const [allowed, effect] = {
      publish: [this.status === 'draft' && this.deadline >= now + HOUR, () => (this.status = 'published')],
      invite: [
        bidding,
        () => this.invited.has(supplier) || (this.invited.add(supplier), this.tell([supplier], 'invited')),
      ],
      bid: [
        bidding && !hasBid && (!this.closed || this.invited.has(supplier)),
        () => ((this.bids[supplier] = 'submitted'), (this.locked = true), this.tell([BUYER], 'bid_received')),
      ],
      editBid: [bidding && hasBid, () => undefined],
      withdraw: [bidding && hasBid, () => ((this.bids[supplier] = 'withdrawn'), this.tell([BUYER], 'bid_withdrawn'))],
      editTerms: [(bidding || this.status === 'draft') && !this.locked, () => this.tell(this.invited, 'edited')],
      extend: [bidding, () => ((this.deadline += HOUR), this.tell(followers, 'extended'))],
      cancel: [
        ['draft', 'published', 'evaluating'].includes(this.status),
        () => ((this.status = 'cancelled'), this.tell(followers, 'cancelled')),
      ],
      award: [
        this.status === 'evaluating' && hasBid,
        () => {
          this.status = 'awarded';
          for (const bidder of this.bidders)
            this.tell([bidder], (this.bids[bidder] = bidder === supplier ? 'awarded' : 'lost'));
        },
      ],
      complete: [
        this.status === 'awarded',
        () => ((this.status = 'completed'), this.tell([this.bids.indexOf('awarded')], 'completed')),
      ],
    }[name];
    if (allowed) effect();
    return allowed;
  }

  wait(now) {
    if (this.status !== 'published' || now < this.deadline) return;
    this.status = 'evaluating';
    this.tell([BUYER, ...this.bidders], 'opened');
  }
}

test('counts, statuses and notifications always agree with the rules', async () => {
  const reached = new Set();
  const property = fc.asyncProperty(
    fc.boolean(),
    fc.boolean(),
    fc.array(step, { minLength: 10, maxLength: 40, size: 'max' }),
    async (closed, early, steps) => {
      const people = [...(await world.suppliers(3)), await world.buyer()];
      const buyer = people[BUYER];
      const tender = await world.draft(buyer, { visibility: closed ? 'closed' : 'open' });
      const rules = new Rules(closed, Date.parse(tender.deadline));
      const path = `/tenders/${tender.id}`;
      const bidIds = ['none', 'none', 'none'];
      let quantity = 100;

      for (const [name, value] of early ? steps : [['publish', 0], ...steps]) {
        if (name === 'wait') {
          world.advance(value);
          rules.wait(world.now());
          continue;
        }
        const [person, method, url, body] = {
          invite: [buyer, 'POST', `${path}/invitations`, { supplierIds: [people[value].id] }],
          bid: [people[value], 'POST', `${path}/bids`, { price: 100, deliveryDays: 5, validityDays: 365 }],
          editBid: [people[value], 'PATCH', `/bids/${bidIds[value]}`, { price: ++quantity }],
          withdraw: [people[value], 'POST', `/bids/${bidIds[value]}/withdraw`],
          editTerms: [buyer, 'PATCH', path, { quantity }],
          extend: [buyer, 'POST', `${path}/extend`, { deadline: new Date(rules.deadline + HOUR).toISOString() }],
          award: [buyer, 'POST', `${path}/award`, { bidId: bidIds[value] }],
        }[name] ?? [buyer, 'POST', `${path}/${name}`];
        const answer = await person.call(method, url, body);
        expect(answer.status === 200, `${name}: ${answer.text}`).toBe(rules.take(name, value, world.now()));
        if (name === 'bid' && answer.status === 200) bidIds[value] = answer.body.id;
        expect(await buyer.get(path)).toMatchObject({
          status: rules.status,
          bidCount: rules.bidders.length,
          termsLocked: rules.locked,
        });
      }

      for (const [supplier, id] of bidIds.entries())
        expect((await people[supplier].call('GET', `/bids/${id}`)).body.status ?? null).toBe(rules.bids[supplier]);
      // Reminders depend on when the sweep happens to run, and have tests of their own.
      const told = await Promise.all(
        people.map(async (person) => (await person.told()).filter((kind) => !kind.endsWith('_left'))),
      );
      expect(told).toEqual(rules.told);
      reached.add(rules.status);
    },
  );
  await fc.assert(property, { seed: 20270301, numRuns: 60 });
  expect([...reached]).toEqual(expect.arrayContaining(['evaluating', 'awarded', 'completed', 'cancelled']));
}, 180_000);
