// Two worlds differ only in who bid and what. Every route in the OpenAPI document must answer alike in both, and every mail read alike.
import { HOUR } from '@tender/models';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { mailsTo, mailUnread } from './support/seal/mail';
import { operationsOf, readEverything, writeEverything } from './support/seal/probes';
import { addFollowUps, buildScene, MARKERS, outsiders, secrets } from './support/seal/scene';
import { comparable, secretTraces, tracesIn } from './support/seal/traces';
import { writes } from './support/seal/writes';

/** Each follows those before it. */
const stages = {
  'before the deadline': () => undefined,
  'after an early cancel': ({ people, sealed }) => people.buyer.post(`/tenders/${sealed.cancelled.tender.id}/cancel`),
  'after a withdrawal': ({ bidder, sealed }) => bidder.post(`/bids/${sealed.withdrawn.bid.id}/withdraw`),
  async 'once the deadlines of the cancelled tender and the withdrawn bid have passed'({ world, people, sealed }) {
    await people.buyer.post(`/tenders/${sealed.extended.tender.id}/extend`, { deadline: world.inHours(48) });
    world.advance(5 * HOUR);
    await world.sweep();
  },
  'after a correction, and while a final round runs': addFollowUps,
};

/** A world of its own for each test, as the writes use it up. */
async function sceneAfter(steps, secret) {
  const scene = await buildScene(secret);
  onTestFinished(scene.stop);
  for (const step of steps) {
    await step(scene);
    await mailUnread(scene.world);
  }
  return scene;
}

const tracesAmong = (answers, traces) =>
  answers.flatMap(({ caller, route, content }) =>
    tracesIn(content)
      .filter((trace) => traces.has(trace))
      .map((trace) => ({ caller, route, trace })),
  );

const routesNeverAnswered = (answers) => {
  const answered = new Set(answers.filter(({ status }) => status < 300).map(({ route }) => route));
  return [...new Set(answers.map(({ route }) => route))].filter((route) => !answered.has(route));
};

test('every write in the OpenAPI document is tried', async () => {
  const routes = Object.keys(await operationsOf(await sceneAfter([], secrets[0])));
  expect(Object.keys(writes).sort()).toEqual(routes.filter((route) => !route.startsWith('GET')).sort());
});

test.each(Object.keys(stages).map((name, index) => [name, Object.values(stages).slice(0, index + 1)]))(
  '%s, no read, write, refusal or mail tells the worlds apart or holds a real id or fingerprint',
  async (_name, steps) => {
    const [first, second] = await Promise.all(
      secrets.map(async (secret) => {
        const scene = await sceneAfter(steps, secret);
        const traces = await secretTraces(scene);
        const before = await readEverything(scene, outsiders);
        const written = await writeEverything(scene, outsiders);
        const answers = [...before, ...written, ...(await readEverything(scene, outsiders))];
        const all = [...answers, ...mailsTo(scene, outsiders)];
        const lines = await comparable(scene, all);
        // Mails that go together arrive in any order.
        lines.push(...lines.splice(answers.length).sort());
        return { written, leaks: tracesAmong(all, traces), lines };
      }),
    );
    expect([...first.leaks, ...second.leaks]).toEqual([]);
    // In pieces, so that a failure shows the field that differs.
    second.lines.forEach(
      (line, index) => line === first.lines[index] || expect(line.split(',')).toEqual(first.lines[index].split(',')),
    );
    expect(second.lines).toHaveLength(first.lines.length);
    expect(first.lines.some((line) => /^buyer: mail .*2 sealed bids arrived/s.test(line))).toBe(true);
    expect(routesNeverAnswered(first.written)).toEqual([]);
  },
  600_000,
);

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
    answers = await readEverything(scene, Object.keys(people));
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

  test('every read has answered someone', () => expect(routesNeverAnswered(answers)).toEqual([]));
});
