import { PASSWORD } from '../../server/test/support/client';
import { pdf } from '../../server/test/support/files';
import { runCli } from '../../server/test/support/launch';

/** Routes that the app does not call, or whose outcome nobody needs to be told. */
export const untold = {
  'POST /auth/login': 'changes nothing but to give a session, and can simply be tried again',
  'POST /auth/logout': 'the app revokes instead',
  'POST /auth/revoke': 'repeated until it is answered',
  'POST /auth/reset/preview': 'only reads',
  'POST /auth/confirm': 'repeated until it is answered',
  'POST /auth/forgot': 'changes nothing but to mail a link, and can simply be tried again',
  'POST /invite-links/preview': 'only reads',
  'POST /invite-links/file': 'only reads',
  'POST /invite-links/price-sheet': 'only reads',
  'POST /invite-links/viewed': 'repeated at the next touch',
  'POST /contacts/read': 'only reads',
  'POST /tenders/:id/invitations': 'the app invites suppliers together with contacts',
  'POST /item-lists': 'only reads',
  'POST /tenders/:id/price-sheet': 'only reads',
};

export const needingMail = ['POST /invite-links/join', 'POST /account/confirmation', 'POST /mail/stop'];

const NEW_PASSWORD = 'another long one';

const count =
  (account, path, counts = () => true) =>
  async () =>
    (await account.all(path)).filter(counts).length;
const holds = (account, path, isSo) => async () => Number(Boolean(isSo(await account.get(path))));
const signsIn = (server, email, password) => async () =>
  Number((await server.stranger.call('POST', '/auth/login', { email, password })).status === 200);

async function market(server) {
  const [buyer, supplier] = [await server.buyer(), await server.supplier({ orgName: crypto.randomUUID() })];
  const tender = await server.publish(buyer);
  return { buyer, supplier, tender, path: `/tenders/${tender.id}` };
}

async function asked(server) {
  const scene = await market(server);
  return { ...scene, question: await scene.supplier.post(`${scene.path}/questions`, { text: 'Galvanised?' }) };
}

async function withContact(server) {
  const as = await server.buyer();
  const { items } = await as.post('/contacts', { contacts: [{ name: 'The mill', email: 'sales@mill.example' }] });
  return { as, contactIds: [items[0].id] };
}

async function withInvitee(server, makeTender = (buyer) => server.publish(buyer)) {
  const { as, contactIds } = await withContact(server);
  const at = `/tenders/${(await makeTender(as)).id}`;
  await as.post(`${at}/invite-contacts`, { contactIds });
  return { as, at, invitees: `${at}/invitees` };
}

/** The page goes on as if a mail program had opened. */
const withoutMailProgram = (app) => app.page.evaluate(() => void (window.open = () => null));
const toMySuppliers = (app) => app.choose('My suppliers');

async function withBid(server) {
  const scene = await market(server);
  return { ...scene, bid: await server.bid(scene.supplier, scene.tender) };
}

async function withQuote(server) {
  const { buyer: as, path } = await market(server);
  const offer = { supplierName: 'The mill', price: 1500, deliveryDays: 10, validityDays: 30 };
  return { as, path, quote: await as.post(`${path}/quotes`, offer) };
}

/**
 * Every write of the app, by its route. Each sets its scene and gives who opens which screen, how they `prepare` the
 * write, the `button` that sends it, what the screen says once it is `done`, and how many of it the server has `held`.
 */
export const writes = {
  async 'POST /auth/signup'(server) {
    const email = `${crypto.randomUUID()}@example.com`;
    return {
      at: '/sign-up',
      prepare: (app) => app.choose('Buyer').then(() => app.typeSignUp('Hall Works', email)),
      button: 'Create account',
      done: 'No tenders yet',
      held: signsIn(server, email, PASSWORD),
    };
  },
  async 'POST /auth/reset'(server) {
    const { email } = (await server.buyer()).user;
    const link = runCli(['reset-link', email], { DATA_DIR: server.dataDir, PUBLIC_URL: server.url }).stdout.trim();
    return {
      at: link.split('/app')[1],
      prepare: [{ 'New password': NEW_PASSWORD }],
      button: 'Save and sign in',
      done: 'No tenders yet',
      held: signsIn(server, email, NEW_PASSWORD),
    };
  },
  async 'POST /auth/password'(server) {
    const as = await server.buyer();
    const prepare = [{ 'Current password': PASSWORD, 'New password': NEW_PASSWORD }];
    const held = signsIn(server, as.user.email, NEW_PASSWORD);
    return { as, at: '/profile/password', prepare, button: 'Change password', done: 'Password changed', held };
  },
  async 'PATCH /account'(server) {
    const as = await server.buyer();
    const held = holds(as, '/account', ({ city }) => city === 'Hull');
    return { as, at: '/profile/edit', prepare: [{ City: 'Hull' }], button: 'Save', done: 'Profile saved', held };
  },
  async 'POST /account/confirmation'(server) {
    const as = await server.buyer();
    await server.mail.next(as.user.email);
    async function held() {
      // Once a later mail has come, the outbox holds no earlier one.
      await server.mail.next((await server.buyer()).user.email);
      return server.mail.to(as.user.email).length - 1;
    }
    return { as, at: '/profile', button: 'Send again', done: 'A new link is on its way', held };
  },
  async 'POST /mail/stop'(server) {
    const { buyer, supplier, tender } = await market(server);
    await Promise.all([buyer, supplier].map(server.mail.confirm));
    await server.invite(buyer, tender, supplier);
    const [at] = /\/stop#\S+/.exec((await server.mail.next(supplier.user.email)).text);
    const held = holds(supplier, '/account', ({ wantsMail }) => !wantsMail);
    return { at, button: 'Stop the mail', done: 'The mail has stopped', held };
  },
  async 'POST /account/deletion'(server) {
    const as = await server.buyer();
    const held = holds(as, '/account', (user) => user.deletionRequestedAt);
    return {
      as,
      at: '/profile',
      prepare: ['Request data deletion'],
      button: 'Request deletion',
      done: 'Deletion requested',
      held,
    };
  },
  async 'DELETE /account/deletion'(server) {
    const as = await server.buyer();
    await as.post('/account/deletion');
    const held = holds(as, '/account', (user) => !user.deletionRequestedAt);
    return { as, at: '/profile', button: 'Withdraw the request', done: 'Request withdrawn', held };
  },
  async 'POST /notifications/read'(server) {
    const { buyer: as } = await withBid(server);
    const held = count(as, '/notifications', ({ read }) => read);
    return { as, at: '/notifications', button: 'Mark all read', done: 'Marking all read went through', held };
  },

  async 'POST /tenders'(server) {
    const as = await server.buyer();
    const prepare = [{ Title: 'Steel plate' }];
    return { as, at: '/tenders/new', prepare, button: 'Save draft', done: 'Draft saved', held: count(as, '/tenders') };
  },
  async 'PATCH /tenders/:id'(server) {
    const { buyer: as, path } = await market(server);
    const held = holds(as, path, ({ quantity }) => quantity === 80);
    return {
      as,
      at: `${path}/edit`,
      prepare: [{ Quantity: '80' }],
      button: 'Save changes',
      done: 'Changes saved',
      held,
    };
  },
  async 'PUT /tenders/:id/items'(server) {
    const as = await server.buyer();
    const path = `/tenders/${(await server.listed(as, 3)).id}`;
    const held = holds(as, `${path}/items`, ({ items }) => items[1].quantity === 80);
    const prepare = [{ 'Quantity of item 2': '80' }];
    return { as, at: `${path}/edit`, prepare, button: 'Save changes', done: 'Changes saved', held };
  },
  async 'POST /tenders/:id/publish'(server) {
    const as = await server.buyer();
    const path = `/tenders/${(await server.draft(as)).id}`;
    const held = holds(as, path, ({ status }) => status === 'published');
    return { as, at: `${path}/edit`, button: 'Publish', done: 'Tender published', held };
  },
  async 'POST /tenders/:id/extend'(server) {
    const { buyer: as, tender, path } = await market(server);
    const prepare = (app) => app.tap('Extend').then(() => app.setDeadline(9, 'New deadline'));
    const held = holds(as, path, ({ deadline }) => deadline !== tender.deadline);
    return { as, at: path, prepare, button: 'Extend', done: 'Deadline extended', held };
  },
  async 'POST /tenders/:id/cancel'(server) {
    const { buyer: as, path } = await market(server);
    const held = holds(as, path, ({ status }) => status === 'cancelled');
    return { as, at: path, prepare: ['Cancel'], button: 'Cancel tender', done: 'Tender cancelled', held };
  },
  async 'DELETE /tenders/:id'(server) {
    const as = await server.buyer();
    const at = `/tenders/${(await server.draft(as)).id}`;
    const held = holds(as, '/tenders', ({ items }) => items.length === 0);
    return { as, at, prepare: ['Delete'], button: 'Delete draft', done: 'Draft deleted', held };
  },
  async 'POST /tenders/:id/notices'(server) {
    const { buyer: as, path } = await withBid(server);
    const prepare = ['Post a notice', { Notice: 'Use gate 3.' }];
    const held = count(as, `${path}/notices`);
    return { as, at: path, prepare, button: 'Post notice', done: 'Notice published', held };
  },
  async 'POST /tenders/:id/duplicate'(server) {
    const { buyer: as, path } = await market(server);
    const held = count(as, '/tenders', ({ status }) => status === 'draft');
    return { as, at: path, button: 'Duplicate', done: 'Copied to a new draft', held };
  },
  async 'POST /tenders/:id/award'(server) {
    const as = await server.buyer();
    const path = `/tenders/${(await server.opened(as, [{ orgName: 'Alder' }])).tender.id}`;
    const held = holds(as, path, ({ status }) => status === 'awarded');
    const done = 'Awarded. The bidders have been told.';
    return { as, at: `${path}/compare`, prepare: ['Award to Alder'], button: 'Award', done, held };
  },
  async 'POST /tenders/:id/follow-up'(server) {
    const as = await server.buyer();
    const path = `/tenders/${(await server.opened(as, [{ orgName: 'Alder' }])).tender.id}`;
    async function prepare(app) {
      await app.tap('Ask for final offers');
      await app.tick('Alder');
      await app.setDeadline(3);
    }
    const held = async () => (await as.get(path)).parts.length - 1;
    return { as, at: `${path}/compare`, prepare, button: 'Send request', done: 'Final offers asked for', held };
  },
  async 'POST /tenders/:id/detach'(server) {
    const { buyer: as, path } = await market(server);
    const at = `/tenders/${(await as.post(`${path}/follow-up`, { kind: 'correction' })).id}`;
    await as.post(`${path}/cancel`);
    const held = holds(as, at, ({ reference }) => reference === 'T-0002');
    return { as, at, button: 'Make it a new tender', done: 'It is now a new tender', held };
  },
  async 'POST /bids/:id/messages'(server) {
    const { buyer: as, tender, path, bid } = await withBid(server);
    await server.passDeadline(tender);
    const thread = `/bids/${bid.id}/messages`;
    const prepare = [{ Message: 'Is that for the year?' }];
    return { as, at: path + thread, prepare, button: 'Send message', done: 'Message sent', held: count(as, thread) };
  },
  async 'PUT /bids/:id/assessment'(server) {
    const as = await server.buyer();
    const { tender, bids } = await server.opened(as, [{}]);
    const path = `/tenders/${tender.id}`;
    const held = count(as, `${path}/history`, ({ event }) => event === 'bid_set_aside');
    const prepare = ['Set aside', { Reason: 'A price for one month' }];
    return { as, at: `${path}/bids/${bids[0].id}`, prepare, button: 'Set aside', done: 'Bid set aside', held };
  },
  async 'POST /bids/:id/fall-through'(server) {
    const as = await server.buyer();
    const path = `/tenders/${(await server.awarded(as, await server.supplier())).id}`;
    const held = count(as, `${path}/history`, ({ event }) => event === 'fell_through');
    const prepare = async (app) => {
      await app.tap('The award fell through');
      await app.choose('Yes');
      await app.fill({ Reason: 'They withdrew by phone.' });
    };
    return { as, at: path, prepare, button: 'Strike award', done: 'Award struck', held };
  },
  async 'POST /tenders/:id/complete'(server) {
    const as = await server.buyer();
    const path = `/tenders/${(await server.awarded(as, await server.supplier())).id}`;
    const held = holds(as, path, ({ status }) => status === 'completed');
    return { as, at: path, prepare: ['Complete'], button: 'Complete', done: 'Tender completed', held };
  },

  async 'POST /tenders/:id/bids'(server) {
    const { supplier: as, path } = await market(server);
    const prepare = (app) => app.fillBid('900', '10');
    return { as, at: `${path}/bid`, prepare, button: 'Send bid', done: 'Bid received', held: count(as, '/bids') };
  },
  async 'PATCH /bids/:id'(server) {
    const { supplier: as, bid, path } = await withBid(server);
    const held = count(as, `/bids/${bid.id}/receipts`, ({ statement }) => JSON.parse(statement).price === 900);
    return {
      as,
      at: `${path}/bid`,
      prepare: (app) => app.fillBid('900', '10'),
      button: 'Save bid',
      done: 'Bid received',
      held,
    };
  },
  async 'POST /bids/:id/withdraw'(server) {
    const { supplier: as, path } = await withBid(server);
    const held = count(as, '/bids', ({ status }) => status === 'withdrawn');
    return { as, at: path, prepare: ['Withdraw'], button: 'Withdraw bid', done: 'Bid withdrawn', held };
  },
  async 'POST /tenders/:id/quotes'(server) {
    const { buyer: as, path } = await market(server);
    const prepare = [{ Supplier: 'The mill' }, (app) => app.fillBid('900', '10')];
    const held = count(as, `${path}/quotes`);
    return { as, at: `${path}/quote`, prepare, button: 'Save quote', done: 'Quote saved', held };
  },
  async 'PATCH /quotes/:id'(server) {
    const { as, path, quote } = await withQuote(server);
    const prepare = (app) => app.fillBid('900', '10');
    const held = count(as, `${path}/history`, ({ event }) => event === 'quote_changed');
    return { as, at: `${path}/quote/${quote.id}`, prepare, button: 'Save quote', done: 'Quote saved', held };
  },
  async 'DELETE /quotes/:id'(server) {
    const { as, path } = await withQuote(server);
    const prepare = ['Remove the quote from The mill'];
    const held = count(as, `${path}/history`, ({ event }) => event === 'quote_removed');
    return { as, at: path, prepare, button: 'Remove quote', done: 'Quote removed', held };
  },
  async 'POST /attachments'(server) {
    const { supplier: as, bid, path } = await withBid(server);
    const prepare = (app) => app.attach({ 'offer.pdf': pdf() }).then(() => app.sees('1 file to add'));
    const held = async () => (await as.get(`/bids/${bid.id}`)).attachments.length;
    return { as, at: `${path}/bid`, prepare, button: 'Save bid', done: 'Bid received', held };
  },
  async 'POST /attachments/:id/copy'(server) {
    const { buyer, supplier: as, bid, path } = await withBid(server);
    await as.upload('bid', bid.id, 'offer.pdf', pdf());
    const correction = `/tenders/${(await buyer.post(`${path}/follow-up`, { kind: 'correction' })).id}`;
    await buyer.post(`${correction}/publish`);
    const held = async () => (await as.get(correction)).myBid.attachments.length;
    return { as, at: `${correction}/bid`, button: 'Send bid', done: 'Bid received', held };
  },
  async 'DELETE /attachments/:id'(server) {
    const { supplier: as, bid, path } = await withBid(server);
    await as.upload('bid', bid.id, 'offer.pdf', pdf());
    const held = holds(as, `/bids/${bid.id}`, ({ attachments }) => attachments.length === 0);
    return { as, at: `${path}/bid`, prepare: ['Remove offer.pdf'], button: 'Save bid', done: 'Bid received', held };
  },

  async 'POST /tenders/:id/questions'(server) {
    const { supplier: as, path } = await market(server);
    const prepare = ['Ask a question', { Question: 'Galvanised?' }];
    return {
      as,
      at: path,
      prepare,
      button: 'Send question',
      done: 'Question sent',
      held: count(as, `${path}/questions`),
    };
  },
  async 'POST /questions/:id/answer'(server) {
    const { buyer: as, path } = await asked(server);
    const held = count(as, `${path}/questions`, ({ answer }) => answer === 'Yes.');
    return {
      as,
      at: path,
      prepare: ['Answer', { Answer: 'Yes.' }],
      button: 'Publish answer',
      done: 'Answer published',
      held,
    };
  },
  async 'PATCH /questions/:id/answer'(server) {
    const { buyer: as, question, path } = await asked(server);
    await as.post(`/questions/${question.id}/answer`, { text: 'Yes.' });
    const held = count(as, `${path}/questions`, ({ answer }) => answer === 'No.');
    const prepare = ['Correct the answer', { Answer: 'No.' }];
    return { as, at: path, prepare, button: 'Publish correction', done: 'Answer corrected', held };
  },

  async 'POST /contacts'(server) {
    const as = await server.buyer();
    const prepare = [toMySuppliers, 'Paste a list', { 'Names and addresses': 'sales@mill.example' }];
    return {
      as,
      at: '/suppliers',
      prepare,
      button: 'Save 1 supplier',
      done: 'Saved 1 supplier',
      held: count(as, '/contacts'),
    };
  },
  async 'PATCH /contacts/:id'(server) {
    const { as } = await withContact(server);
    const prepare = [toMySuppliers, 'Edit The mill', { Note: 'Net 30' }];
    const held = count(as, '/contacts', ({ note }) => note === 'Net 30');
    return { as, at: '/suppliers', prepare, button: 'Save', done: 'Supplier saved', held };
  },
  async 'DELETE /contacts/:id'(server) {
    const { as } = await withContact(server);
    const prepare = [toMySuppliers, 'Edit The mill', 'Delete'];
    const held = holds(as, '/contacts', ({ items }) => items.length === 0);
    return { as, at: '/suppliers', prepare, button: 'Delete', done: 'Supplier deleted', held };
  },
  async 'DELETE /invitees/:id'(server) {
    const { as, at, invitees } = await withInvitee(server, (buyer) => buyer.post('/tenders', { title: 'Steel tube' }));
    const held = holds(as, invitees, ({ items }) => items.length === 0);
    return { as, at, button: 'Take off The mill', done: 'Taken off the draft', held };
  },
  async 'POST /invitees/:id/remind'(server) {
    const { buyer: as, supplier, tender, path } = await market(server);
    await server.invite(as, tender, supplier);
    const held = count(supplier, '/notifications', ({ message }) => message.includes('reminds you'));
    return { as, at: path, button: /^Remind /, done: 'Reminder sent', held };
  },
  async 'POST /tenders/:id/remind'(server) {
    const { buyer: as, supplier, tender, path } = await market(server);
    await server.invite(as, tender, supplier, await server.supplier());
    const held = count(supplier, '/notifications', ({ message }) => message.includes('reminds you'));
    return { as, at: path, prepare: ['Remind all'], button: 'Send reminders', done: 'Reminders sent', held };
  },
  async 'POST /invite-links/:id/share'(server) {
    const { as, at, invitees } = await withInvitee(server);
    const held = count(as, invitees, ({ status }) => status === 'sent');
    return { as, at, prepare: withoutMailProgram, button: /^Send it yourself/, done: 'The message is ready', held };
  },
  async 'POST /invite-links/:id/renew'(server) {
    const { as, at, invitees } = await withInvitee(server);
    const prepare = [withoutMailProgram, 'More for The mill', 'Send a new link to The mill'];
    const held = count(as, invitees, ({ status }) => status === 'sent');
    return { as, at, prepare, button: 'Send a new link', done: 'The message is ready', held };
  },
  async 'POST /tenders/:id/invite-contacts'(server) {
    const { buyer: as, supplier, path } = await market(server);
    const { orgName } = supplier.user;
    const prepare = (app) =>
      app.search(orgName).then(() => app.page.getByRole('checkbox', { name: orgName }).last().click());
    const held = count(as, `${path}/invitations`);
    return { as, at: `${path}/invite`, prepare, button: 'Send 1 invitation', done: 'Invited 1 supplier', held };
  },
  async 'POST /invitations/:id/decline'(server) {
    const { buyer, supplier: as, tender, path } = await market(server);
    await server.invite(buyer, tender, as);
    const held = count(buyer, `${path}/invitations`, ({ status }) => status === 'declined');
    return { as, at: path, prepare: ['Decline'], button: 'Decline', done: 'Invitation declined', held };
  },
  async 'POST /tenders/:id/invite-links'(server) {
    const { buyer: as, path } = await market(server);
    const prepare = ['Invite by link', { 'Who is it for?': 'The mill' }];
    const held = count(as, `${path}/invite-links`);
    return { as, at: `${path}/invite`, prepare, button: 'Make link', done: /\/app\/join#[\w-]{20}/, held };
  },
  async 'DELETE /invite-links/:id'(server) {
    const { buyer: as, path } = await market(server);
    await as.post(`${path}/invite-links`, { label: 'The mill' });
    const held = count(as, `${path}/invite-links`, ({ status }) => status === 'revoked');
    const prepare = ['More for The mill', 'Revoke the link for The mill'];
    return { as, at: path, prepare, button: 'Revoke', done: 'Link revoked', held };
  },
  async 'POST /invite-links/decline'(server) {
    const { buyer, path } = await market(server);
    const { token } = await buyer.post(`${path}/invite-links`, { label: 'The mill' });
    const held = count(buyer, '/notifications', ({ detail }) => detail === 'declined');
    return { at: `/join#${token}`, prepare: ['Decline to bid'], button: 'Decline', done: 'You declined', held };
  },
  async 'POST /invite-links/join'(server) {
    const [buyer, email] = [await server.mail.confirm(await server.buyer()), `${crypto.randomUUID()}@example.com`];
    const path = `/tenders/${(await server.publish(buyer)).id}`;
    const { items } = await buyer.post('/contacts', { contacts: [{ name: 'The mill', email }] });
    await buyer.post(`${path}/invite-contacts`, { contactIds: [items[0].id] });
    const at = `/join#${(await server.mail.next(email)).token}`;
    // A link signs in once, so after a lost answer the way in is the mail.
    const done = /^Delivery days|Open our mail “Choose a password”/;
    return { at, button: 'Start my bid', done, held: count(buyer, `${path}/invitations`) };
  },
  async 'POST /invite-links/claim'(server) {
    const { buyer, supplier: as, path } = await market(server);
    const { token } = await buyer.post(`${path}/invite-links`, { label: 'The mill' });
    const held = count(buyer, `${path}/invitations`);
    return { as, at: `/join#${token}`, button: 'Accept and open the tender', done: 'Next: send a sealed bid', held };
  },

  async 'POST /tenders/:id/review'(server) {
    const [as, supplier] = [await server.buyer(), await server.supplier()];
    const { id } = await server.completed(as, supplier);
    const prepare = (app) => app.choose('3 stars, Good');
    const held = count(as, `/suppliers/${supplier.id}/reviews`);
    return { as, at: `/tenders/${id}/review`, prepare, button: 'Post review', done: 'Review posted', held };
  },
  async 'POST /reviews/:id/reply'(server) {
    const as = await server.supplier();
    await server.reviewed(await server.buyer(), as, { stars: 3 });
    const held = count(as, `/suppliers/${as.id}/reviews`, ({ reply }) => reply !== null);
    const prepare = ['Reply', { 'Your reply': 'Thank you.' }];
    return { as, at: `/suppliers/${as.id}`, prepare, button: 'Post reply', done: 'Reply posted', held };
  },
};

/** Sets a write's scene, and leaves the app just before the tap that sends it. */
export async function readyToWrite(route, server, open) {
  const { as, at, prepare = [], ...write } = await writes[route](server);
  const app = await open(as, at);
  for (const step of [prepare].flat()) {
    if (typeof step === 'function') await step(app);
    else await (typeof step === 'string' ? app.tap(step) : app.fill(step));
  }
  return { ...write, as, app };
}
