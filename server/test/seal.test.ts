// Two worlds differ only in who bid and what. Every read in the OpenAPI document must answer alike in both.
import readXlsxFile from 'read-excel-file/node';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { pdf } from './support/files';
import { createWorld } from './support/world';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const secrets = [
  {
    bidder: 'Alder',
    price: 1234.56,
    deliveryDays: 11,
    validityDays: 12,
    note: '1234.56 net',
    files: ['offer-1234.56.pdf'],
    edits: 0,
  },
  {
    bidder: 'Birch',
    price: 98_765.43,
    deliveryDays: 300,
    validityDays: 200,
    note: 'Marker note',
    files: ['marker-a.pdf', 'marker-b.pdf'],
    edits: 2,
  },
];

/** Three tenders with a secret bid each: one left running, one cancelled early, and one where the bid is withdrawn. */
async function build({ bidder, files, edits, ...offer }) {
  const world = createWorld();
  await world.start();
  const people = { buyer: await world.buyer(), otherBuyer: await world.buyer(), stranger: world.stranger };
  for (const orgName of ['rival', 'Alder', 'Birch'])
    people[orgName] = await world.supplier({ orgName, email: `${orgName}@example.com` });
  const { buyer, rival, Alder, Birch } = people;
  for (const supplier of [Alder, Birch]) await world.reviewed(buyer, supplier, { stars: 4 });

  const ids = { tenders: [], bids: [], attachments: [], suppliers: [rival.id, Alder.id, Birch.id] };
  const secretBids = [];
  for (const hours of [2, 3, 4]) {
    world.advance(1000);
    const tender = await world.publish(buyer, { deadline: world.inHours(hours) });
    await world.invite(buyer, tender, Alder, Birch, rival);
    const [own, secret] = [await world.bid(rival, tender), await world.bid(people[bidder], tender, offer)];
    const uploads = [await rival.upload('bid', own.id, 'own.pdf', pdf())];
    for (const name of files) uploads.push(await people[bidder].upload('bid', secret.id, name, pdf(name)));
    for (let edit = edits; edit > 0; edit--)
      await people[bidder].patch(`/bids/${secret.id}`, { price: offer.price + edit - 1 });
    ids.tenders.push(tender.id);
    ids.bids.push(own.id, secret.id);
    ids.attachments.push(uploads[0].id, uploads[1].id);
    secretBids.push(secret);
  }
  return { world, people, ids, secretBids, bidder: people[bidder] };
}

/** One request for each id that fits the path, and for each value of each parameter that has few. */
function requestsFor(path, { parameters = [] }, ids) {
  const paths = path.includes('{id}') ? ids[path.split('/')[1]].map((id) => path.replace('{id}', id)) : [path];
  const queries = parameters
    .filter((parameter) => parameter.in === 'query')
    .flatMap(({ name, schema }) => {
      const values =
        schema.enum ??
        { q: ['1234', 'marker', 'alder'], invited: [true], tenderId: ids.tenders, invitedTo: ids.tenders }[name] ??
        [];
      return values.map((value) => `?${name}=${encodeURIComponent(value)}`);
    });
  return paths.flatMap((each) => ['', ...queries].map((query) => each + query));
}

async function readEverything({ world, people, ids }, readers) {
  const { paths } = await world.stranger.get('/openapi.json');
  const answers = [];
  for (const [route, { get }] of Object.entries(paths).filter(([, operations]) => operations.get)) {
    for (const path of requestsFor(route, get, ids)) {
      for (const reader of readers) {
        const { status, text, bytes } = await people[reader].call('GET', path);
        answers.push({
          route,
          reader,
          path,
          status,
          text: text.startsWith('PK') ? JSON.stringify(await readXlsxFile(bytes)) : text,
        });
      }
    }
  }
  return answers;
}

/** Ids are numbered as they first appear, so who is named where still counts. Salts and random addresses are blanked. */
function withoutIds(answers) {
  const names = new Map();
  const rename = (id) => names.get(id) ?? names.set(id, `id${names.size}`).get(id);
  return answers.map((answer) =>
    JSON.stringify(answer)
      .replace(UUID, rename)
      .replace(/[0-9a-f]{32,64}/g, 'hash'),
  );
}

const readers = ['buyer', 'rival', 'otherBuyer', 'stranger'];
let worlds;
beforeAll(async () => void (worlds = await Promise.all(secrets.map(build))));
afterAll(() => Promise.all(worlds.map(({ world }) => world.stop())));

async function expectAlikeAfter(step) {
  for (const each of worlds) await step(each);
  const [first, second] = await Promise.all(worlds.map((each) => readEverything(each, readers)));
  const expected = withoutIds(first);
  withoutIds(second).forEach((answer, index) => expect(answer).toBe(expected[index]));
  expect(second).toHaveLength(first.length);
}

test('before the deadline, the worlds cannot be told apart', () => expectAlikeAfter(() => undefined));

test('nor after an early cancel', () =>
  expectAlikeAfter(({ people, ids }) => people.buyer.post(`/tenders/${ids.tenders[1]}/cancel`)));

test('nor after a withdrawal', () =>
  expectAlikeAfter(({ bidder, secretBids }) => bidder.post(`/bids/${secretBids[2].id}/withdraw`)));

test('nor once the deadlines of the cancelled tender and the withdrawn bid have passed', () =>
  expectAlikeAfter(async ({ world, people, ids }) => {
    await people.buyer.post(`/tenders/${ids.tenders[0]}/extend`, { deadline: world.inHours(48) });
    world.advance(5 * 3_600_000);
    await world.sweep();
  }));

test('after the award, a bid reaches its buyer and its supplier alone, and every route has answered someone', async () => {
  const [, scene] = worlds;
  const { world, people, ids, secretBids } = scene;
  await world.passDeadline(await people.buyer.get(`/tenders/${ids.tenders[0]}`));
  await people.buyer.post(`/tenders/${ids.tenders[0]}/award`, { bidId: secretBids[0].id, shareRank: true });

  const answers = await readEverything(scene, [...readers, 'Alder', 'Birch']);
  const marked = answers.filter(({ text }) => /98,?765|marker/i.test(text));
  expect([...new Set(marked.map(({ reader }) => reader))].sort()).toEqual(['Birch', 'buyer']);
  expect(world.errors).toEqual([]);

  const answered = new Set(answers.filter(({ status }) => status === 200).map(({ route }) => route));
  expect(answers.map(({ route }) => route).filter((route) => !answered.has(route))).toEqual([]);
});
