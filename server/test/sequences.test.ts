// Random sequences of moves and clock jumps on one purchase, held against a model of the rules.
// SEQUENCE_SEED and SEQUENCE_RUNS try others than the usual ones.
import { DAY, toTimestamp } from '@tender/models';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  expectLastWords,
  expectNoDeadEnd,
  expectPapers,
  expectProfilesAndNews,
  expectScreens,
} from './support/model/checks';
import { moves } from './support/model/moves';
import { BUYER, Purchase } from './support/model/purchase';
import { choiceOf, runs } from './support/model/steps';
import { passTime } from './support/model/time';
import { sharedWorld } from './support/world';

const seed = Number(process.env.SEQUENCE_SEED ?? 20270301);
const numRuns = Number(process.env.SEQUENCE_RUNS ?? 45);
const world = sharedWorld();

/** A refusal of the buyer's gives its reason, and then what she can do. That of a draft is the latter alone. */
const REASON_AND_WAY_ON = /\. \S.*\.$/;

async function begin(terms, biddingTime) {
  const people = [...(await world.suppliers(3)), await world.buyer()];
  const purchase = new Purchase(terms, world.now() + biddingTime);
  const { id } = await world.draft(people[BUYER], {
    visibility: terms.closed ? 'closed' : 'open',
    partialBids: terms.partialBids,
    deadline: toTimestamp(purchase.contest.deadline),
  });
  purchase.contest.id = id;
  const items = purchase.items.map((item) => ({ description: `Part ${item}`, quantity: 1 }));
  if (terms.isList) await people[BUYER].succeed('PUT', `/tenders/${id}/items`, { items });
  return { people, purchase };
}

async function wait(purchase, people, duration) {
  // A sign-in ends after 30 idle days.
  if (duration > DAY) for (const person of people) await person.call('GET', '/account');
  world.advance(duration);
  await world.sweep();
  passTime(purchase, world.now());
  return true;
}

/** Says whether the move was taken. The server must take just those that the rules allow. */
async function attempt(purchase, people, choice) {
  const move = moves[choice.name](purchase, choice);
  if (!move || purchase.deleted.has(move.request[0])) return false;
  const [caller, ...request] = move.request;
  const { status, body, text } = await people[caller].call(...request);
  const refusals = move.needs.filter(([holds]) => !holds).map(([, refusal = 409]) => refusal);
  expect(refusals.length > 0 ? refusals : [200, 204], text).toContain(status);
  if (status === 409 && caller === BUYER && body.code !== 'not_published')
    expect.soft(body.message).toMatch(REASON_AND_WAY_ON);
  if (refusals.length > 0) return false;
  move.effect(body);
  purchase.deliverNews();
  return true;
}

async function play({ terms, biddingTime, start, steps }, log) {
  const { people, purchase } = await begin(terms, biddingTime);
  for (const [serial, step] of [...start, ...steps].entries()) {
    if (purchase.deleted.has(BUYER)) break;
    for (const part of purchase.parts)
      part.itemIds ??= (await people[BUYER].get(`/tenders/${part.id}/items`)).items.map(({ id }) => id);
    const choice = choiceOf(purchase, step);
    const { name, part, supplier } = choice;
    const now = world.now();
    const entry = { move: name, on: part.kind ?? 'first', whileFreed: purchase.freed.length > 0, isTaken: false };
    log.push(entry);
    entry.isTaken = await (['wait', 'open'].includes(name)
      ? wait(purchase, people, name === 'open' ? part.deadline - now : step.duration)
      : attempt(purchase, people, {
          ...choice,
          serial,
          now,
          deadline: now + biddingTime,
          supplierId: people[supplier].id,
        }));
    if (!entry.isTaken || step.forced) continue;
    await expectScreens(purchase, people, part.phase === 'gone' ? purchase.contest : part);
    await expectLastWords(purchase, people);
    if (name === 'fallThrough') await expectPapers(purchase, people);
  }
  await expectPapers(purchase, people);
  await expectProfilesAndNews(purchase, people);
  await expectNoDeadEnd(purchase, people);
  return purchase;
}

test('whatever is done to a purchase, in any order and on any of its ids, agrees with the rules', async () => {
  world.skipThreads();
  const reached = new Set();
  const property = fc.asyncProperty(runs, async (run) => {
    const log = [];
    const { deleted, quotes, awards } = await play(run, log).catch((error) => {
      const moved = log.map(({ move, on, isTaken }) => `${move} on ${on}${isTaken ? '' : ' (not taken)'}`);
      throw new Error(`With ${JSON.stringify(run.terms)}, after ${moved.join(', ')}`, { cause: error });
    });
    for (const { move, on, whileFreed } of log.filter(({ isTaken }) => isTaken))
      reached
        .add(move)
        .add(`${move} on ${on}`)
        .add(whileFreed ? `${move} while freed` : move);
    for (const { offer, isStruck, isDelivered } of awards)
      if (quotes.includes(offer))
        reached.add(isStruck ? 'quote fell through' : `quote ${isDelivered ? 'delivered' : 'won'}`);
    for (const person of deleted.keys()) reached.add(person === BUYER ? 'deleted buyer' : 'deleted supplier');
  });
  await fc.assert(property, {
    seed,
    numRuns,
    endOnFailure: true,
    reporter({ failed, errorInstance }) {
      if (failed) throw errorInstance;
    },
  });
  const wanted = [
    ...Object.keys(moves),
    'publish on correction',
    ...['award', 'split', 'deliver', 'cancel'].map((move) => `${move} on final_round`),
    ...['award', 'split', 'deliver'].map((move) => `${move} while freed`),
    ...['won', 'delivered', 'fell through'].map((fate) => `quote ${fate}`),
    'enterQuote while freed',
    'deleted supplier',
    'deleted buyer',
  ];
  expect(wanted.filter((each) => !reached.has(each))).toEqual([]);
}, 3_600_000);
