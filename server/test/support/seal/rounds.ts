// Two worlds differ only in whether a tender had a final round. A bidder who was not asked must not be able to tell.
import { randomUUID } from 'node:crypto';

import { HOUR } from '@tender/models';
import { onTestFinished } from 'vitest';

import { mailsTo, mailUnread } from './mail';
import { readEverything, writeEverything } from './probes';
import { comparable } from './traces';
import { pdf } from '../files';
import { startMailServer } from '../mailServer';
import { mailScenesOn } from '../mailWorld';
import { createWorld } from '../world';

const UNASKED = ['rival'];

/** A list that has opened, with the bids of Alder, Birch and the rival, who is dearest whatever the others offer later. */
async function openedList(visibility) {
  const post = await startMailServer();
  const world = createWorld({ ...post.settings, PUBLIC_URL: 'https://tenders.example.com' });
  await world.start();
  world.skipThreads();
  onTestFinished(() => world.stop().finally(post.stop));
  const { confirmed, inviteAddresses } = mailScenesOn(world, post);
  const people = {};
  for (const [orgName, role] of Object.entries({
    buyer: 'buyer',
    Alder: 'supplier',
    Birch: 'supplier',
    rival: 'supplier',
  }))
    people[orgName] = await confirmed(role, { orgName, email: `${orgName}@example.com` });
  const { buyer, Alder, Birch, rival } = people;

  const first = await world.listed(buyer, 3, { visibility, partialBids: true });
  const { items: invitations } = await world.invite(buyer, first, Alder, Birch, rival);
  await inviteAddresses(buyer, first, 'contact@example.com');
  await mailUnread(world);
  const bids = [];
  for (const [index, supplier] of [Alder, Birch, rival].entries())
    bids.push(await world.bidLines(supplier, first, Array(3).fill(10 + index)));
  const prices = first.items.map(({ id }) => ({ itemId: id, unitPrice: 20 }));
  const quote = await buyer.post(`${pathOf(first)}/quotes`, {
    supplierName: 'Cedar',
    prices,
    deliveryDays: 5,
    validityDays: 30,
  });
  await world.passDeadline(first);
  await mailUnread(world);

  // Where there is no round, its ids are ones that nothing has.
  const [roundId, lastId, fileId, questionId, invitationId, other] = Array.from({ length: 6 }, () => randomUUID());
  const ids = {
    tenders: [first.id, roundId],
    bids: [bids[2].id, lastId],
    quotes: [quote.id],
    attachments: [fileId],
    questions: [questionId],
    invitations: [invitations.find(({ supplierId }) => supplierId === rival.id).id, invitationId],
    suppliers: [Alder.id, rival.id],
    ...Object.fromEntries(['reviews', 'contacts', 'invitees', 'invite-links'].map((kind) => [kind, [other]])),
  };
  const tokens = { invite: post.to('contact@example.com')[0].token, confirm: 'none', stop: 'none', reset: 'none' };
  const contact = { user: { email: 'contact@example.com' } };
  // How the news so far was split into mails is a matter of timing.
  post.mails.splice(0);
  return {
    world,
    post,
    people,
    contact,
    ids,
    tokens,
    first,
    bids,
    opened: [],
    sealed: { extended: { tender: first } },
  };
}

const pathOf = ({ id }) => `/tenders/${id}`;

/** Alder and Birch are asked, and all happens that can in a round. */
async function askFinalOffers(scene) {
  const { world, people, ids, first, bids } = scene;
  const { buyer, Alder } = people;
  const input = {
    kind: 'final_round',
    bidIds: [bids[0].id, bids[1].id],
    deadline: world.inHours(2),
    message: 'Again.',
  };
  const round = await buyer.post(`${pathOf(await buyer.post(`${pathOf(first)}/follow-up`, input))}/publish`);
  const last = await world.bidLines(Alder, { ...round, items: first.items }, [9, 9, 9]);
  const file = await Alder.upload('bid', last.id, 'last.pdf', pdf());
  const question = await Alder.post(`${pathOf(round)}/questions`, { text: 'Is this the last round?' });
  await buyer.post(`/questions/${question.id}/answer`, { text: 'It is.' });
  await buyer.post(`${pathOf(round)}/notices`, { text: 'For finalists.' });
  await buyer.post(`${pathOf(round)}/extend`, { deadline: world.inHours(3) });
  ids.invitations[1] = (await Alder.get(pathOf(round))).myInvitation.id;
  [ids.tenders[1], ids.bids[1], ids.attachments[0], ids.questions[0]] = [round.id, last.id, file.id, question.id];
  Object.assign(scene, { round, last });
}

const award = ({ people }, part, { id }) =>
  people.buyer.post(`${pathOf(part)}/award`, { bidId: id, shareRank: true, messageToOthers: 'Thank you.' });

/** What can happen next. Without a round, the same is done with the first offers. */
const events = {
  callOff: ({ people, round }) => round && people.buyer.post(`${pathOf(round)}/cancel`, { reason: 'Too soon.' }),
  open: ({ world }) => world.advance(3 * HOUR),
  awardFinal: (scene) => award(scene, scene.round ?? scene.first, scene.last ?? scene.bids[0]),
  awardFirst: (scene) => award(scene, scene.first, scene.bids[1]),
  awardUnasked: (scene) => award(scene, scene.round ?? scene.first, scene.bids[2]),
  fallThrough: ({ people, last, bids }) =>
    people.buyer.post(`/bids/${(last ?? bids[0]).id}/fall-through`, { reason: 'Gone', backedOut: true }),
  async finish({ people, first }) {
    await people.buyer.post(`${pathOf(first)}/complete`, { onTime: true });
    await people.buyer.post(`${pathOf(first)}/review`, { stars: 4 });
  },
  cancel: ({ people, first, round = first }) => people.buyer.post(`${pathOf(round)}/cancel`, { reason: 'No budget.' }),
};

/** All that the bidder reads after each event, what its writes get at the end, and its and a link's mail. */
export async function seenByUnasked({ hasRound, visibility, story }) {
  const scene = await openedList(visibility);
  const { world, people, contact } = scene;
  if (hasRound) await askFinalOffers(scene);
  const answers = [];
  for (const event of [() => undefined, ...story.map((name) => events[name])]) {
    await event(scene);
    await mailUnread(world);
    answers.push(...(await readEverything(scene, UNASKED)));
  }
  answers.push(...(await writeEverything(scene, UNASKED)));
  const mails = mailsTo({ ...scene, people: { ...people, contact } }, [...UNASKED, 'contact']);
  const lines = await comparable(scene, [...answers, ...mails]);
  // Mails that go together arrive in any order.
  return [...lines.slice(0, answers.length), ...lines.slice(answers.length).sort()];
}
