// The two worlds. Anything new in a bid gets a different value in each of `secrets`.
import { mailUnread } from './mail';
import { createResetLink } from '../../../src/features/accounts/passwords';
import { pdf } from '../files';
import { startMailServer } from '../mailServer';
import { mailScenesOn } from '../mailWorld';
import { createWorld } from '../world';

export const secrets = [
  {
    bidder: 'Alder',
    offer: { price: 1234.56, deliveryDays: 11, validityDays: 12, note: '1234.56 net' },
    lines: [{ unitPrice: 12.3456, note: '12.3456 each' }, { unitPrice: 0 }, { unitPrice: 7 }],
    answers: [{ met: true }, { text: '12 days net' }],
    files: ['offer-1234.56.pdf'],
    edits: [],
  },
  {
    bidder: 'Birch',
    offer: { price: 98_765.43, deliveryDays: 300, validityDays: 200, note: 'Marker note' },
    lines: [null, { unitPrice: 98_765.4321, note: 'Marker line' }, null],
    answers: [{ met: false }, { text: 'Marker answer' }],
    files: ['marker-a.pdf', 'marker-b.pdf'],
    edits: [{ price: 98_766.43 }, { price: 98_765.43 }],
  },
];

/** What the second world's bid can be recognised by. */
export const MARKERS = /98,?765|marker/i;

/** Those from whom the bids are sealed. */
export const outsiders = ['buyer', 'rival', 'otherBuyer', 'stranger'];

/** Each gets a secret bid. The first three are named for what becomes of them. */
const sealedTenders = {
  extended: { hours: 2, invited: true, listed: true },
  cancelled: { hours: 3, invited: true, listed: true },
  withdrawn: { hours: 4, invited: true },
  uninvited: { hours: 200, invited: false },
};

const requirements = [
  { text: 'Insured', kind: 'must_have' },
  { text: 'Payment terms', kind: 'question' },
];
const answering = (tender, answers) =>
  tender.requirements.map(({ id }, index) => ({ requirementId: id, ...answers[index] }));

/** A secret as a bid on a list with requirements, where its lines stand in for its price. */
export function onList(tender, { offer, lines, answers, files, edits }) {
  const { items } = tender;
  const prices = lines.flatMap((line, index) => (line ? [{ itemId: items[index].id, ...line }] : []));
  return {
    offer: { ...offer, price: undefined, prices, answers: answering(tender, answers) },
    files,
    edits: edits.map(({ price }) => ({ prices: prices.map((line) => ({ ...line, unitPrice: price })) })),
  };
}

async function addSealedTender({ world, people, ids, bidder }, secret, { hours, invited, listed }) {
  const { buyer, rival, Alder, Birch } = people;
  const terms = {
    budget: 31_415.92,
    privateBudget: true,
    deadline: world.inHours(hours),
    partialBids: true,
    requirements: listed ? requirements : [],
  };
  const tender = await (listed ? world.listed(buyer, 3, terms) : world.publish(buyer, terms));
  const { offer, files, edits } = listed ? onList(tender, secret) : secret;
  if (invited) {
    const { items } = await world.invite(buyer, tender, Alder, Birch, rival);
    ids.invitations.push(...items.map(({ id }) => id));
  }
  const drawing = invited ? [] : [await buyer.upload('tender', tender.id, 'drawing.pdf', pdf())];
  const [own, bid] = [
    await (listed
      ? world.bidLines(rival, tender, [5, 5, 5], { answers: answering(tender, [{ met: true }, { text: 'Cash' }]) })
      : world.bid(rival, tender)),
    await world.bid(bidder, tender, offer),
  ];
  const uploads = [await rival.upload('bid', own.id, 'own.pdf', pdf())];
  for (const name of files) uploads.push(await bidder.upload('bid', bid.id, name, pdf(name)));
  for (const edit of edits) await bidder.patch(`/bids/${bid.id}`, edit);
  ids.tenders.push(tender.id);
  ids.bids.push(own.id, bid.id);
  ids.attachments.push(uploads[0].id, uploads[1].id, ...drawing.map(({ id }) => id));
  return { tender, bid };
}

/** Alike in both worlds, and there so that every write has something to succeed on. */
async function addUnsealed({ world, people: { buyer, rival, Alder, Birch }, ids }) {
  for (const supplier of [Alder, Birch, rival])
    ids.reviews.push((await world.reviewed(buyer, supplier, { stars: 4 })).id);
  const { awardedBidId } = await world.awarded(buyer, rival);
  const opened = await world.publish(buyer);
  ids.bids.push((await world.bid(rival, opened)).id, awardedBidId);
  const tooLate = await buyer.post(`/tenders/${opened.id}/follow-up`, { kind: 'correction' });
  await world.passDeadline(opened);
  await world.sweep();
  ids.tenders.push(opened.id, (await world.draft(buyer, { deadline: world.inHours(300) })).id);
  world.advance(1000);
  ids.tenders.push((await buyer.post('/tenders')).id, tooLate.id);
}

/** A corrected tender and its correction, and a running final round, each with a secret bid. All three firms are finalists. */
export async function addFollowUps(scene) {
  const { world, people, ids, bidder, secret, sealed } = scene;
  const { buyer, rival, Alder, Birch } = people;
  async function issue({ id }, input) {
    world.advance(1000);
    const draft = await buyer.post(`/tenders/${id}/follow-up`, input);
    const tender = await buyer.post(`/tenders/${draft.id}/publish`);
    const bid = await world.bid(bidder, tender, secret.offer);
    ids.tenders.push(tender.id);
    ids.bids.push(bid.id);
    return { tender, bid };
  }

  const first = await world.publish(buyer);
  for (const [index, supplier] of [rival, Alder, Birch].entries())
    scene.opened.push({ supplier, ...(await world.bid(supplier, first, { price: 100 + index })) });
  await mailUnread(world);
  await world.passDeadline(first);
  const bidIds = scene.opened.map(({ id }) => id);
  sealed.finalRound = await issue(first, { kind: 'final_round', bidIds, deadline: world.inHours(100) });
  // After its round, as cancelling both at one instant would leave their order in a list to their random ids.
  ids.tenders.push(first.id);
  sealed.corrected = await addSealedTender(scene, secret, { hours: 150, invited: false });
  sealed.correction = await issue(sealed.corrected.tender, { kind: 'correction' });
}

export async function buildScene(secret) {
  const post = await startMailServer();
  const world = createWorld({ ...post.settings, PUBLIC_URL: 'https://tenders.example.com' });
  await world.start();
  world.skipThreads();
  const people = { stranger: world.stranger };
  const roles = { buyer: 'buyer', otherBuyer: 'buyer', rival: 'supplier', Alder: 'supplier', Birch: 'supplier' };
  for (const [orgName, role] of Object.entries(roles))
    people[orgName] = await post.confirm(await world[role]({ orgName, email: `${orgName}@example.com` }));
  const { buyer, otherBuyer, rival, Alder, Birch } = people;

  /** What is tried in a path, by the segment before the parameter. */
  const ids = {
    suppliers: [rival.id, Alder.id, Birch.id],
    tenders: [],
    bids: [],
    attachments: [],
    invitations: [],
    'invite-links': [],
    questions: [],
    reviews: [],
  };
  const scene = { world, post, people, ids, bidder: people[secret.bidder], secret, sealed: {}, opened: [] };
  await addUnsealed(scene);
  await mailUnread(world);
  // How the news so far was split into mails is a matter of timing, and no secret exists yet.
  const early = post.mails.splice(0).filter(({ to }) => to === Alder.user.email);
  for (const [name, plan] of Object.entries(sealedTenders)) {
    world.advance(1000);
    scene.sealed[name] = await addSealedTender(scene, secret, plan);
  }

  const path = `/tenders/${scene.sealed.uninvited.tender.id}`;
  ids.questions.push((await Alder.post(`${path}/questions`, { text: 'Is there a crane?' })).id);
  ids['invite-links'].push((await buyer.post(`${path}/invite-links`, { label: 'To revoke' })).id);
  world.advance(1000);
  await mailScenesOn(world, post).inviteAddresses(buyer, scene.sealed.extended.tender, 'elm@example.com');
  world.advance(1000);
  const tokens = {
    mailed: (await post.next('elm@example.com')).token,
    invite: (await buyer.post(`${path}/invite-links`, { label: 'To claim' })).token,
    confirm: early[0].token,
    stop: new URL(early.at(-1).stopUrl).searchParams.get('token'),
    reset: (await createResetLink(world.context, otherBuyer.id)).split('#')[1],
  };
  // It never makes an account, and so hears of its tenders by mail alone.
  people.guest = { user: { email: 'guest@example.com' } };
  const guests = await buyer.post('/contacts', { contacts: [{ name: 'Guest', ...people.guest.user }] });
  for (const { tender } of [scene.sealed.extended, scene.sealed.cancelled])
    await buyer.post(`/tenders/${tender.id}/invite-contacts`, { contactIds: [guests.items[0].id] });
  const contacts = [{ name: 'Alder, by mail', email: Alder.user.email }];
  ids.contacts = (await buyer.post('/contacts', { contacts })).items.map(({ id }) => id);
  const quote = {
    contactId: ids.contacts[0],
    price: 1618.03,
    deliveryDays: 5,
    validityDays: 30,
    note: 'Quoted by phone',
  };
  ids.quotes = [(await buyer.post(`${path}/quotes`, quote)).id];
  ids.attachments.push((await buyer.upload('bid', ids.quotes[0], 'Quoted by phone.pdf', pdf())).id);
  const draftPath = `/tenders/${ids.tenders[1]}`;
  await buyer.post(`${draftPath}/invite-contacts`, { contactIds: ids.contacts });
  ids.invitees = [...ids.invitations, (await buyer.all(`${draftPath}/invitees`))[0].id];
  await mailUnread(world);
  return { ...scene, tokens, stop: () => world.stop().finally(post.stop) };
}
