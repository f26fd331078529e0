// Random sequences of actions and clock jumps, held against a model of the rules.
import { HOUR, toTimestamp } from '@tender/models';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BUYER, Rules } from './support/ruleModel';
import { sharedWorld } from './support/world';

const world = sharedWorld();

/** Each is a list of what is likely to be taken in a status. A step is drawn from there, or else from all of them. */
const likely = {
  draft: ['publish', 'publish', 'publish', 'publish', 'editTerms', 'deleteDraft'],
  published: [
    'bid',
    'bid',
    'bid',
    'bid',
    'invite',
    'invite',
    'wait',
    'wait',
    'withdraw',
    'editBid',
    'editTerms',
    'extend',
    'notice',
    'correct',
    'bid',
    'wait',
  ],
  asking: ['bid', 'bid', 'bid', 'bid', 'wait', 'wait', 'wait', 'cancel'],
  evaluating: ['award', 'award', 'finalRound', 'finalRound', 'setAside'],
  awarded: ['fallThrough', 'fallThrough', 'fallThrough', 'complete'],
  completed: ['review'],
};
const anyAction = [...new Set(Object.values(likely).flat()), 'cancel'];

const step = fc.record({
  pick: fc.noBias(fc.nat(10_000)),
  isLikely: fc.constantFrom(true, true, true, true, false),
  anyone: fc.noBias(fc.nat(2)),
  onEarlier: fc.constantFrom(false, false, false, true),
  duration: fc.constantFrom(1, HOUR / 2, 2 * HOUR - 1, 2 * HOUR, 2 * HOUR, 3 * HOUR),
});

/** Runs start at each of these stages, as chance alone seldom gets far. */
const scripted = (...steps) => steps.map(([forced, anyone = 0]) => ({ forced, anyone, duration: 3 * HOUR }));
const opened = [
  ['publish'],
  ...[0, 1, 2].flatMap((each) => [
    ['invite', each],
    ['bid', each],
  ]),
  ['wait'],
];
const starts = [[], scripted(...opened), scripted(...opened, ['finalRound', 1], ['publish'], ['bid', 1])];

function requestFor(name, { tender, id, bidIds }, people, supplier, serial) {
  const [buyer, path, bidPath] = [people[BUYER], `/tenders/${id}`, `/bids/${bidIds[supplier]}`];
  const finalists = tender.bidders.filter((each) => each <= supplier).map((each) => bidIds[each]);
  return (
    {
      invite: [buyer, 'POST', `${path}/invitations`, { supplierIds: [people[supplier].id] }],
      bid: [people[supplier], 'POST', `${path}/bids`, { price: 100, deliveryDays: 5, validityDays: 365 }],
      editBid: [people[supplier], 'PATCH', bidPath, { price: serial }],
      withdraw: [people[supplier], 'POST', `${bidPath}/withdraw`],
      editTerms: [buyer, 'PATCH', path, { quantity: serial }],
      extend: [buyer, 'POST', `${path}/extend`, { deadline: toTimestamp(tender.deadline + HOUR) }],
      notice: [buyer, 'POST', `${path}/notices`, { text: 'Use gate 3.' }],
      correct: [buyer, 'POST', `${path}/follow-up`, { kind: 'correction' }],
      finalRound: [
        buyer,
        'POST',
        `${path}/follow-up`,
        { kind: 'final_round', bidIds: finalists, deadline: world.inHours(2) },
      ],
      deleteDraft: [buyer, 'DELETE', path],
      setAside: [buyer, 'PUT', `${bidPath}/assessment`, { setAside: 'Unsound' }],
      award: [buyer, 'POST', `${path}/award`, { bidId: bidIds[supplier] }],
      fallThrough: [buyer, 'POST', `${bidPath}/fall-through`, { reason: 'Gone', backedOut: true }],
      review: [buyer, 'POST', `${path}/review`, { stars: 4 }],
    }[name] ?? [buyer, 'POST', `${path}/${name}`]
  );
}

async function expectSameEnd(rules, known, people) {
  for (const [supplier, profile] of rules.profiles.entries()) {
    expect(await people[BUYER].get(`/suppliers/${people[supplier].id}`)).toMatchObject(profile);
    const statuses = new Map((await people[supplier].all('/bids')).map(({ id, status }) => [id, status]));
    expect(known.map(({ bidIds }) => statuses.get(bidIds[supplier]) ?? null)).toEqual(
      known.map(({ tender }) => tender.bids[supplier]),
    );
  }
  // Reminders depend on when the sweep happens to run, and have tests of their own.
  const told = await Promise.all(
    people.map(async (person) => (await person.told()).filter((kind) => !kind.endsWith('_left'))),
  );
  expect(told).toEqual(rules.told);
}

test('counts, statuses, ratings and notifications always agree with the rules', async () => {
  const [reached, taken] = [new Set(), new Set()];
  const property = fc.asyncProperty(
    fc.boolean(),
    fc.constantFrom(...starts),
    fc.array(step, { minLength: 15, maxLength: 35, size: 'max' }),
    async (closed, start, steps) => {
      const people = [...(await world.suppliers(3)), await world.buyer()];
      const { id, deadline } = await world.draft(people[BUYER], { visibility: closed ? 'closed' : 'open' });
      const rules = new Rules(closed, Date.parse(deadline));
      const known = [];
      const know = (tenderId) =>
        known.push({ tender: rules.tenders.at(-1), id: tenderId, bidIds: ['none', 'none', 'none'] });
      know(id);

      for (const [index, { forced, pick, isLikely, anyone, onEarlier, duration }] of [...start, ...steps].entries()) {
        const living = known.filter(({ tender }) => tender.status !== 'deleted');
        const target = (onEarlier && living.at(-2)) || living.at(-1) || known[0];
        const { status: now, kind, bidders } = target.tender;
        const names = (isLikely && likely[kind === 'final_round' && now === 'published' ? 'asking' : now]) || anyAction;
        const name = forced ?? names[pick % names.length];
        const supplier =
          (isLikely && name !== 'bid' && name !== 'invite' ? bidders[anyone % bidders.length] : anyone) ?? anyone;
        if (name === 'wait') {
          world.advance(duration);
          rules.wait(world.now());
        } else {
          const [person, ...request] = requestFor(name, target, people, supplier, 100 + index);
          const answer = await person.call(...request);
          const isTaken = rules.take(name, target.tender, supplier, world.now());
          expect(answer.status < 300, `${name}: ${answer.text}`).toBe(isTaken);
          if (isTaken) taken.add(name).add(`${name} ${target.tender.kind}`);
          if (isTaken && name === 'bid') target.bidIds[supplier] = answer.body.id;
          if (rules.tenders.length > known.length) know(answer.body.id);
        }
        const listed = new Map((await people[BUYER].all('/tenders')).map((tender) => [tender.id, tender]));
        for (const { tender, id: tenderId } of known) {
          const { status = 'deleted', bidCount = 0, termsLocked = tender.locked } = listed.get(tenderId) ?? {};
          expect([status, bidCount, termsLocked]).toEqual([tender.status, tender.bidders.length, tender.locked]);
          reached.add(status);
        }
      }
      await expectSameEnd(rules, known, people);
    },
  );
  await fc.assert(property, { seed: 20270301, numRuns: 60, endOnFailure: true });
  expect([...reached]).toEqual(expect.arrayContaining(['evaluating', 'awarded', 'completed', 'cancelled']));
  expect([...taken]).toEqual(
    expect.arrayContaining([
      ...anyAction.filter((name) => name !== 'wait'),
      'publish correction',
      'award final_round',
      'cancel final_round',
    ]),
  );
}, 300_000);
