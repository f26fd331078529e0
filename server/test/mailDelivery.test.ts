import { DAY, DELETION_GRACE_DAYS, MINUTE, SECOND } from '@tender/models';
import { describe, expect, test } from 'vitest';

import { smtpRefusal } from './support/mailServer';
import { mailWorld, newAddress } from './support/mailWorld';
import { refusal } from './support/world';
import { mailboxOf } from '../src/features/accounts/emails';
import { setSuspended } from '../src/features/accounts/suspension';
import { stopToken } from '../src/features/notifications/stopping';
import { queueMail } from '../src/purchase/outbox';

const refusing = (code, words) => () => Promise.reject(smtpRefusal(code, words));

/** A buyer with a tender, and a contact and a supplier to invite. */
async function scene() {
  const base = await mailWorld();
  const { world, confirmed, inviteAddresses, rowsOf } = base;
  const [buyer, supplier, email] = [await confirmed('buyer'), await confirmed('supplier'), newAddress()];
  const tender = await world.publish(buyer, { deadline: world.inHours(1000) });
  await base.drain();
  return {
    ...base,
    buyer,
    supplier,
    email,
    tender,
    inviteContact: () => inviteAddresses(buyer, tender, email),
    inviteAccount: () => world.invite(buyer, tender, supplier),
    invitee: async () => (await buyer.all(`/tenders/${tender.id}/invitees`))[0],
    fates: () => base.fates(buyer, tender),
    /** Waits until the queued mails have failed, and are due again after these pauses. */
    retriedIn: (...pauses) =>
      expect.poll(async () => (await rowsOf('outbox')).map(({ dueAt }) => dueAt - world.now())).toEqual(pauses),
    takeLog: () => world.errors.splice(0).map(({ message }) => message),
  };
}

test('mail waits for an absent mail server, ever longer, and goes when it is back', async () => {
  const { world, post, email, inviteContact, fates, retriedIn, takeLog, drain, rowsOf } = await scene();
  await post.stop();
  await inviteContact();
  await retriedIn(2 * SECOND);
  world.advance(2 * SECOND);
  await retriedIn(4 * SECOND);
  expect([await fates(), await rowsOf('linkTokens')]).toEqual([['queued'], []]);
  expect(takeLog()).toContainEqual(expect.stringContaining('cannot be reached'));

  await world.restart();
  await post.start();
  await drain(4 * SECOND);
  expect([await fates(), post.to(email).length]).toEqual([['sent'], 1]);
});

test('mail is given up after a day', async () => {
  const { world, post, inviteContact, fates, retriedIn, takeLog, drain } = await scene();
  post.hooks.onRecipient = refusing(452, 'Mailbox full');
  await inviteContact();
  await retriedIn(2 * SECOND);
  world.advance(DAY - 1);
  await retriedIn(4 * SECOND);
  await drain(4 * SECOND);
  expect([await fates(), takeLog().length]).toEqual([['unreachable'], 1]);
});

test.each([
  [550, (address) => `5.1.1 <${address}>: User unknown in relay recipient table`],
  [552, () => '5.2.2 Over quota'],
  [550, () => 'No such user'],
])('a refusal of the recipient (%d, %#) is final, and is logged without the address', async (code, words) => {
  const { post, inviteContact, fates, takeLog, drain } = await scene();
  post.hooks.onRecipient = (address) => Promise.reject(smtpRefusal(code, words(address)));
  await inviteContact();
  await drain();
  expect(await fates()).toEqual(['refused']);
  expect(takeLog()).toEqual([expect.stringMatching(/^[^@]*refused the recipient[^@]*$/)]);
});

test('a refusal that quotes the mail is logged without its tokens', async () => {
  const { post, inviteContact, retriedIn, takeLog } = await scene();
  post.hooks.onMail = ({ link, stopUrl }) => Promise.reject(smtpRefusal(550, `Blocked for ${link} and ${stopUrl}`));
  await inviteContact();
  await retriedIn(2 * SECOND);
  const [line] = takeLog();
  expect(line).toMatch(/refused the message.*550/);
  expect(line).not.toMatch(/#\w|token=\w/);
});

test('a refusal with no status code is not final from a mail server that has taken nothing yet', async () => {
  const { world, post, inviteContact, fates, retriedIn, takeLog, drain } = await scene();
  await world.restart();
  post.hooks.onRecipient = refusing(550, 'relay not permitted');
  await inviteContact();
  await retriedIn(2 * SECOND);
  expect(takeLog()).toEqual([expect.stringContaining('does not pass on')]);
  post.hooks = {};
  await drain(2 * SECOND);
  expect(await fates()).toEqual(['sent']);
});

test.each([
  ['onRecipient', 450, 'Greylisted', "recipient's address"],
  ['onSender', 553, 'Not your address', 'MAIL_FROM'],
  ['onSender', 530, 'Authentication required', 'user and password'],
  ['onRecipient', 554, '5.7.1 Relay access denied', 'does not pass on'],
  ['onRecipient', 550, '5.1.8 Sender address rejected: Domain not found', 'MAIL_FROM'],
  ['onMail', 554, '5.2.0 STOREDRV.Submission.Exception:SubmissionQuotaExceededException', 'its limits'],
  ['onMail', 550, 'The from address does not match a verified Sender Identity', 'MAIL_FROM'],
  ['onMail', 554, 'Message rejected: Email address is not verified', 'MAIL_FROM'],
])('%s %d %s is tried again, and not blamed on the address', async (hook, code, words, advice) => {
  const { post, inviteAccount, fates, retriedIn, takeLog, drain } = await scene();
  post.hooks[hook] = refusing(code, words);
  await inviteAccount();
  await retriedIn(2 * SECOND);
  expect(takeLog()).toEqual([expect.stringContaining(advice)]);
  post.hooks = {};
  await drain(2 * SECOND);
  expect(await fates()).toEqual(['sent']);
});

test('a mail that hangs keeps its lease, holds up neither other mail nor a stop, and goes again as itself', async () => {
  const { world, post, supplier, email, inviteContact, inviteAccount, rowsOf, drain } = await scene();
  const hanging = [];
  post.hooks.onMail = (mail) => mail.to === email && new Promise(() => hanging.push(mail));
  await inviteContact();
  await expect.poll(() => hanging).toHaveLength(1);
  await inviteAccount();
  await post.next(supplier.user.email);
  world.advance(MINUTE);
  await expect.poll(async () => (await rowsOf('outbox')).map(({ dueAt }) => dueAt > world.now())).toEqual([true]);
  expect(JSON.stringify([await rowsOf('outbox'), await rowsOf('linkTokens')])).not.toContain(hanging[0].token);

  await world.restart();
  post.hooks = {};
  await drain(2 * SECOND);
  expect(hanging).toHaveLength(1);
  expect(post.to(email)).toMatchObject([{ messageId: hanging[0].messageId }]);
  // A mailbox that got both keeps either.
  for (const { token } of [hanging[0], ...post.to(email)])
    expect((await world.stranger.call('POST', '/invite-links/preview', { token })).status).toBe(200);
});

test('an invitation goes before 50,000 digests', async () => {
  const { world, post, buyer, supplier, tender, email, inviteContact } = await scene();
  await world.bid(supplier, tender);
  const digests = Array(1000).fill({ kind: 'digest', address: buyer.user.email, recipientId: buyer.id, upToSeq: 1 });
  for (let count = 0; count < 50; count++) await queueMail(world.context.db, digests, world.now() - MINUTE);
  await post.next(buyer.user.email, /sealed bid/);
  await inviteContact();
  const before = post.mails.length;
  expect(post.mails.indexOf(await post.next(email)) - before).toBeLessThan(100);
});

/** Lets all connections hang on a mail each. `release` gives the addresses of the mails that then follow, in order. */
async function holdMail(post, cause) {
  const held = [];
  post.hooks.onMail = () => new Promise((accept) => held.push(accept));
  await cause();
  await expect.poll(() => held).toHaveLength(3);
  return {
    /** Frees one connection, so that the order is the queue's. */
    async release(count) {
      const before = post.mails.length + 1;
      post.hooks = {};
      held[0]();
      await expect.poll(() => post.mails.length).toBeGreaterThanOrEqual(before + count);
      for (const accept of held) accept();
      return post.mails.slice(before, before + count).map(({ to }) => to);
    },
  };
}

test('reset and confirmation go first, and buyers take turns', async () => {
  const { world, post, buyer, supplier, tender, confirmed, inviteAddresses } = await scene();
  const other = await confirmed('buyer');
  const [many, few] = [Array.from({ length: 20 }, newAddress), [newAddress(), newAddress()]];
  const { release } = await holdMail(post, () => inviteAddresses(buyer, tender, ...many));
  world.advance(SECOND);
  await inviteAddresses(other, await world.publish(other), ...few);
  const newcomer = await world.supplier();
  await world.stranger.post('/auth/forgot', { email: supplier.user.email });

  const [first, second, ...invited] = await release(6);
  expect([first, second]).toEqual([supplier.user.email, newcomer.user.email]);
  expect(invited.map((address) => few.includes(address))).toEqual([true, false, true, false]);
});

test.each([
  ['https://tenders.example.com', 'tenders.example.com'],
  ['http://127.0.0.1:8080', '[127.0.0.1]'],
  ['http://[::1]:8080', '[ipv6:::1]'],
])('with PUBLIC_URL %s it greets as %s, on three connections', async (PUBLIC_URL, greeting) => {
  const greetings = new Map();
  const onMailFrom = (_from, { id, hostNameAppearsAs }, done) => done(void greetings.set(id, hostNameAppearsAs));
  const { world, post, confirmed, inviteAddresses, drain } = await mailWorld({ PUBLIC_URL }, { onMailFrom });
  const buyer = await confirmed('buyer');
  const tender = await world.publish(buyer);
  const { release } = await holdMail(post, () =>
    inviteAddresses(buyer, tender, ...Array.from({ length: 9 }, newAddress)),
  );
  await release(1);
  await drain();
  expect([...greetings.values()]).toEqual([greeting, greeting, greeting]);
});

describe('a queued invitation is dropped', () => {
  const stop = async ({ world, email }) =>
    world.stranger.post(`/mail/stop?token=${await stopToken(world.context.db, mailboxOf(email))}`);
  async function claim({ buyer, supplier }, id) {
    const { url } = await buyer.post(`/invite-links/${id}/share`);
    await supplier.post('/invite-links/claim', { token: url.split('#')[1] });
  }

  test.each([
    ['its address has stopped mail', 'inviteContact', 'stopped', stop],
    [
      'its account has switched mail off',
      'inviteAccount',
      'stopped',
      ({ supplier }) => supplier.patch('/account', { wantsMail: false }),
    ],
    [
      'its account is suspended',
      'inviteAccount',
      null,
      ({ world, supplier }) => setSuspended(world.context, supplier.id, true),
    ],
    [
      'its buyer is suspended',
      'inviteContact',
      null,
      ({ world, buyer }) => setSuspended(world.context, buyer.id, true),
    ],
    ['its link is revoked', 'inviteContact', null, ({ buyer }, id) => buyer.delete(`/invite-links/${id}`)],
    ['its link is claimed', 'inviteContact', null, claim],
    ['it is declined', 'inviteAccount', null, ({ supplier }, id) => supplier.post(`/invitations/${id}/decline`)],
    [
      'the tender is cancelled',
      'inviteAccount',
      null,
      ({ buyer, tender }) => buyer.post(`/tenders/${tender.id}/cancel`),
    ],
    ['the deadline has passed', 'inviteContact', null, ({ world, tender }) => world.passDeadline(tender)],
  ])('once %s', async (_when, invite, fate, overtake) => {
    const current = await scene();
    const { post, invitee, retriedIn, takeLog, drain, rowsOf } = current;
    post.hooks.onRecipient = refusing(450, 'Greylisted');
    await current[invite]();
    await retriedIn(2 * SECOND);
    takeLog();
    post.hooks = {};
    await overtake(current, (await invitee()).id);
    await drain(2 * SECOND);
    expect(post.mails.filter(({ subject }) => subject.includes('invites'))).toEqual([]);
    expect(await rowsOf(invite === 'inviteContact' ? 'inviteLinks' : 'invitations')).toMatchObject([{ mail: fate }]);
  });
});

test('a link that is renewed for another address while its mail is under way shows the new fate', async () => {
  const { world, post, buyer, email, inviteContact, invitee, fates, takeLog, drain } = await scene();
  let held;
  post.hooks.onMail = (mail) => mail.to === email && new Promise((_accept, refuse) => (held = { ...mail, refuse }));
  const [{ contactId }] = await inviteContact();
  await expect.poll(() => held).toBeDefined();
  await buyer.patch(`/contacts/${contactId}`, { email: newAddress() });
  await buyer.post(`/invite-links/${(await invitee()).id}/renew`);
  await drain();
  expect(await world.stranger.call('POST', '/invite-links/preview', { token: held.token })).toMatchObject(refusal(409));
  held.refuse(smtpRefusal(550, 'No'));
  await expect.poll(takeLog).toHaveLength(1);
  await world.restart();
  expect(await fates()).toEqual(['sent']);
});

test.each(['buyer', 'supplier'])("the purge removes a %s's queued mail and confirmation links", async (role) => {
  const { world, post, inviteAccount, retriedIn, takeLog, rowsOf, ...people } = await scene();
  const { id } = people[role];
  post.hooks.onRecipient = refusing(450, 'Greylisted');
  await inviteAccount();
  await retriedIn(2 * SECOND);
  takeLog();
  // The request is put back in time, as moving the clock on would also end the mail's day.
  const deletionRequestedAt = world.now() - DELETION_GRACE_DAYS * DAY;
  await world.context.db.updateTable('users').set({ deletionRequestedAt }).where('id', '=', id).execute();
  await world.sweep();

  expect(await rowsOf('outbox')).toEqual([]);
  expect(await rowsOf('invitations')).toMatchObject([{ mail: null }]);
  expect((await rowsOf('confirmationLinks')).map(({ userId }) => userId === id)).toEqual([false]);
  expect((await rowsOf('users')).find((user) => user.id === id).mailbox).toBeNull();
});

test('mail that was queued when the operator turned mail off is given up after a day', async () => {
  const { world, post, settings, inviteContact, fates, retriedIn, takeLog, drain } = await scene();
  post.hooks.onRecipient = refusing(450, 'Greylisted');
  await inviteContact();
  await retriedIn(2 * SECOND);
  takeLog();
  Object.assign(settings, { SMTP_URL: '', MAIL_FROM: '' });
  await world.restart();
  await drain(DAY + MINUTE);
  expect(await fates()).toEqual(['unreachable']);
});
