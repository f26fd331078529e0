import { readdirSync } from 'node:fs';

import { beforeAll, describe, expect, test } from 'vitest';

import { mailsTo, mailUnread } from '../support/seal/mail';
import { operationsOf, readEverything } from '../support/seal/probes';
import { buildScene, MARKERS, secrets } from '../support/seal/scene';
import { routesNeverAnswered, stages, tracesAmong } from '../support/seal/stages';
import { secretTraces } from '../support/seal/traces';
import { writes } from '../support/seal/writes';

test('every stage before the award has its file here', () => {
  const files = Object.keys(stages).map((stage) => `${stage}.test.ts`);
  expect(readdirSync(new URL('.', import.meta.url))).toEqual(expect.arrayContaining(files));
});

describe('after the award', () => {
  let scene;
  let answers;
  const givenTo = (name) => answers.filter(({ caller }) => caller === name);
  const callersOf = (found) => [...new Set(found.map(({ caller }) => caller))].sort();

  beforeAll(async () => {
    scene = await buildScene(secrets[1]);
    for (const step of Object.values(stages)) await step(scene);
    const { world, people, sealed } = scene;
    const path = `/tenders/${sealed.extended.tender.id}`;
    await world.passDeadline(await people.buyer.get(path));
    const bidPath = `/bids/${sealed.extended.bid.id}`;
    const [rivals] = (await people.buyer.get(`${path}/bids`)).items.filter(({ id }) => id !== sealed.extended.bid.id);
    await people.buyer.succeed('PUT', `/bids/${rivals.id}/assessment`, { setAside: 'Assessed as unsound' });
    await people.buyer.succeed('PUT', `${bidPath}/assessment`, {
      adjustments: [{ label: 'Assessed freight', amount: 2718.28 }],
    });
    for (const writer of [people.buyer, scene.bidder]) await writer.post(`${bidPath}/messages`, { text: 'Between us' });
    await people.buyer.post(`${path}/award`, { bidId: sealed.extended.bid.id, shareRank: true });
    await mailUnread(world);
    const callers = Object.keys(people).filter((name) => name !== 'guest');
    answers = await readEverything(scene, callers);
    return scene.stop;
  }, 600_000);

  test('a bid reaches its buyer and its supplier alone', async () => {
    expect(callersOf(answers.filter(({ content }) => MARKERS.test(content)))).toEqual(['Birch', 'buyer']);
    expect(callersOf(tracesAmong(answers, await secretTraces(scene)))).toEqual(['Birch', 'buyer']);
  });

  test("the buyer gets the opened bid's last version, and no trace of an earlier one or of a bid still sealed", async () => {
    const traces = await secretTraces(scene);
    const seenBy = (name) => new Set(tracesAmong(givenTo(name), traces).map(({ trace }) => trace));
    const { id, receipt, attachments } = await scene.bidder.get(`/bids/${scene.sealed.extended.bid.id}`);
    expect(seenBy('buyer')).toEqual(new Set([id, receipt.fingerprint, ...attachments.map((file) => file.id)]));
    expect(seenBy('Birch')).toEqual(traces);
  });

  test.each([
    ['an assessment', /Assessed|2,?718\.28|set.aside"/i, ['buyer']],
    ['a quote', /Quoted by phone|1,?618\.03/, ['buyer']],
    ['a private budget', /31,?415/, ['buyer']],
    ['a thread', /Between us/, ['Birch', 'buyer']],
  ])('%s reaches nobody else', (_what, marker, readers) => {
    expect(callersOf(answers.filter(({ content }) => marker.test(content)))).toEqual(readers);
  });

  test("no mail, not even the buyer's or the winner's, holds anything of a bid or of what is private", async () => {
    const mails = mailsTo(scene, Object.keys(scene.people));
    const readersOf = (pattern) => callersOf(mails.filter(({ content }) => pattern.test(content)));
    expect(readersOf(/Your bid won/)).toEqual(['Birch']);
    expect([MARKERS, /Assessed|2,?718\.28|31,?415\.92|Between us/].flatMap(readersOf)).toEqual([]);
    expect(tracesAmong(mails, await secretTraces(scene))).toEqual([]);
  });

  test('every write in the OpenAPI document is tried', async () => {
    const routes = Object.keys(await operationsOf(scene));
    expect(Object.keys(writes).sort()).toEqual(routes.filter((route) => !route.startsWith('GET')).sort());
  });

  test('every read has answered someone', () => expect(routesNeverAnswered(answers)).toEqual([]));
});
