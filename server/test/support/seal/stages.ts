// Two worlds differ only in who bid and what. Every route in the OpenAPI document must answer alike in both, and every mail read alike.
import { HOUR } from '@tender/models';
import { expect, onTestFinished } from 'vitest';

import { mailsTo, mailUnread } from './mail';
import { readEverything, writeEverything } from './probes';
import { addFollowUps, buildScene, outsiders, secrets } from './scene';
import { comparable, expectSameLines, secretTraces, tracesIn } from './traces';

/** Each follows those before it, and has a test file of its own, so that they run side by side. */
export const stages = {
  running: () => undefined,
  cancelled: ({ people, sealed }) => people.buyer.post(`/tenders/${sealed.cancelled.tender.id}/cancel`),
  withdrawn: ({ bidder, sealed }) => bidder.post(`/bids/${sealed.withdrawn.bid.id}/withdraw`),
  async lapsed({ world, people, sealed }) {
    await people.buyer.post(`/tenders/${sealed.extended.tender.id}/extend`, { deadline: world.inHours(48) });
    // Otherwise chance decides whether this news shares a mail with that of the openings.
    await mailUnread(world);
    world.advance(5 * HOUR);
    await world.sweep();
  },
  followedUp: addFollowUps,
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

export const tracesAmong = (answers, traces) =>
  answers.flatMap(({ caller, route, content }) =>
    tracesIn(content)
      .filter((trace) => traces.has(trace))
      .map((trace) => ({ caller, route, trace })),
  );

export const routesNeverAnswered = (answers) => {
  const answered = new Set(answers.filter(({ status }) => status < 300).map(({ route }) => route));
  return [...new Set(answers.map(({ route }) => route))].filter((route) => !answered.has(route));
};

/** No read, write, refusal or mail tells the worlds apart at this stage, or holds a real id or fingerprint. */
export async function expectSealed(stage) {
  expect(stages).toHaveProperty(stage);
  const steps = Object.values(stages).slice(0, Object.keys(stages).indexOf(stage) + 1);
  const [first, second] = await Promise.all(
    secrets.map(async (secret) => {
      const scene = await sceneAfter(steps, secret);
      const traces = await secretTraces(scene);
      const before = await readEverything(scene, outsiders);
      const written = await writeEverything(scene, outsiders);
      const answers = [...before, ...written, ...(await readEverything(scene, outsiders))];
      const all = [...answers, ...mailsTo(scene, [...outsiders, 'guest'])];
      const lines = await comparable(scene, all);
      // Mails that go together arrive in any order.
      lines.push(...lines.splice(answers.length).sort());
      return { written, leaks: tracesAmong(all, traces), lines };
    }),
  );
  expect([...first.leaks, ...second.leaks]).toEqual([]);
  expectSameLines(second.lines, first.lines);
  expect(first.lines.some((line) => /^buyer: mail .*2 sealed bids arrived/s.test(line))).toBe(true);
  expect(first.lines.some((line) => /^guest: mail .*was cancelled/s.test(line))).toBe(true);
  expect(routesNeverAnswered(first.written)).toEqual([]);
}
