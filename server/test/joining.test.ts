import { once } from 'node:events';
import { request } from 'node:http';

import { DAY } from '@tender/models';
import { describe, expect, test } from 'vitest';

import { Client, PASSWORD } from './support/client';
import { pdf } from './support/files';
import { mailWorld, newAddress } from './support/mailWorld';
import { firstSheetOf } from './support/workbooks';
import { refusal, statusesOf } from './support/world';
import { createResetLink } from '../src/features/accounts/passwords';
import { createBuyerLink } from '../src/features/invitations/admission';

const PRICE = 48213.57;
const RESET_LINK = /\/app\/reset#/;
const tokenIn = (url) => url.split('#')[1];

/** A closed tender, and the link that was mailed to one contact. */
async function invited(environment?) {
  const scene = await mailWorld(environment);
  const { world, post, confirmed, inviteAddresses } = scene;
  const buyer = await confirmed('buyer', { token: tokenIn(await createBuyerLink(world.context)) });
  const tender = await world.publish(buyer, { visibility: 'closed', deadline: world.inHours(24 * 30) });
  const email = newAddress();
  const [{ contactId }] = await inviteAddresses(buyer, tender, email);
  const { token } = await post.next(email);
  const rows = () => buyer.all(`/tenders/${tender.id}/invitees`);
  const [link] = await rows();
  const tryJoin = (held = token) => world.stranger.call('POST', '/invite-links/join', { token: held, orgName: 'Mill' });
  return {
    ...scene,
    buyer,
    tender,
    email,
    contactId,
    token,
    link,
    rows,
    tryJoin,
    join: async (held?) => new Client(world, (await tryJoin(held)).body),
    /** What only the mailbox can do. */
    async choosePassword() {
      const mail = await post.next(email, RESET_LINK);
      return new Client(world, await world.stranger.post('/auth/reset', { token: mail.token, newPassword: PASSWORD }));
    },
  };
}

describe('joining by a mailed link', () => {
  test('takes a name alone, claims the link, and tells the buyer what a claim does', async () => {
    const { world, buyer, tender, email, token, join, rows } = await invited();
    expect(await world.stranger.post('/invite-links/preview', { token })).toMatchObject({ provesAddress: true });
    expect(await world.stranger.call('POST', '/invite-links/join', { token, orgName: ' ' })).toMatchObject(
      refusal(400),
    );
    const mill = await join();
    expect(mill.user).toMatchObject({
      email,
      orgName: 'Mill',
      role: 'supplier',
      emailConfirmed: true,
      needsPassword: true,
    });
    expect(await rows()).toMatchObject([{ supplierId: mill.id }]);
    expect(await buyer.told()).toEqual(['link_claimed']);
    expect(await world.bid(mill, tender)).toMatchObject({ status: 'submitted' });
  });

  test('mails a way to a first password, which ends the other sign-ins and marks no receipt', async () => {
    const { world, post, tender, email, join } = await invited();
    const first = await join();
    const mail = await post.next(email, RESET_LINK);
    expect([mail.subject, mail.headers.has('reply-to')]).toEqual(['Choose a password for Tender Management', false]);
    world.advance(6 * DAY);
    const { token } = mail;
    expect(await world.stranger.post('/auth/reset/preview', { token })).toEqual({
      email,
      needsPassword: true,
      tenderId: tender.id,
    });

    const second = new Client(world, await world.stranger.post('/auth/reset', { token, newPassword: PASSWORD }));
    expect(await first.call('GET', '/account')).toMatchObject(refusal(401));
    expect(second.user).not.toHaveProperty('needsPassword');
    expect(second.user.passwordResetAt).toBeNull();
    expect((await world.bid(second, tender)).receipt).not.toHaveProperty('passwordResetAt');
    expect((await world.stranger.post('/auth/login', { email, password: PASSWORD })).user.id).toBe(first.id);
  });

  test('leaves Forgot password as the way back once that mail is too old', async () => {
    const { world, post, email, join, choosePassword } = await invited();
    await join();
    const { token } = await post.next(email, RESET_LINK);
    world.advance(7 * DAY);
    expect(await world.stranger.call('POST', '/auth/reset', { token, newPassword: PASSWORD })).toMatchObject(
      refusal(409),
    );
    await world.stranger.post('/auth/forgot', { email });
    expect((await choosePassword()).user).toMatchObject({ email, passwordResetAt: null });
  });

  test("marks receipts if the first password came by the operator's link", async () => {
    const { world, tender, join, drain } = await invited();
    const { id } = await join();
    await drain();
    const token = tokenIn(await createResetLink(world.context, id));
    const taker = new Client(world, await world.stranger.post('/auth/reset', { token, newPassword: PASSWORD }));
    expect((await world.bid(taker, tender)).receipt).toHaveProperty('passwordResetAt');
  });

  test('puts the account in no directory, and sends it no news, until it has a city and categories', async () => {
    const { world, buyer, join, confirmed } = await invited();
    const [mill, listed] = [await join(), await confirmed('supplier', { wantsNewTenders: true })];
    const found = async () => (await buyer.all('/suppliers')).some(({ id }) => id === mill.id);
    async function hearsOfOpenTender() {
      const { id } = await world.publish(buyer);
      await expect.poll(() => listed.told(id)).toHaveLength(1);
      return (await mill.told(id)).length > 0;
    }
    expect(await found()).toBe(false);
    await mill.patch('/account', { categories: ['Metals'] });
    expect([await found(), await hearsOfOpenTender()]).toEqual([false, false]);
    await mill.patch('/account', { city: 'Hull' });
    expect([await found(), await hearsOfOpenTender()]).toEqual([true, true]);
  });

  test('lets the buyer invite that contact again, straight to its account, also from a draft', async () => {
    const { world, buyer, contactId, join } = await invited();
    const mill = await join();
    const [now, later] = [
      await world.publish(buyer, { visibility: 'closed' }),
      await world.draft(buyer, { visibility: 'closed' }),
    ];
    for (const { id } of [now, later]) await buyer.post(`/tenders/${id}/invite-contacts`, { contactIds: [contactId] });
    await buyer.post(`/tenders/${later.id}/publish`);
    for (const { id } of [now, later]) expect(await mill.get(`/tenders/${id}`)).toHaveProperty('myInvitation.id');
  });

  test('works where accounts are by invitation, and makes one account for a link', async () => {
    const { world, post, buyer, tender, inviteAddresses, tryJoin } = await invited({ SIGNUP: 'invited' });
    expect(statusesOf(await Promise.all([tryJoin(), tryJoin(), tryJoin()]))).toEqual([200, 409, 409]);

    const other = newAddress();
    await inviteAddresses(buyer, tender, other);
    const { token } = await post.next(other);
    await world.supplier({ token });
    expect(await tryJoin(token)).toMatchObject(refusal(409, 'link_used'));
  });

  test('counts as a sign-up', async () => {
    const { world, tryJoin } = await invited({ RATE_LIMITS: 'on' });
    // The buyer's was the first.
    for (let count = 1; count < 300; count++) await tryJoin('x'.repeat(43));
    expect(await tryJoin()).toMatchObject(refusal(429));
    await expect(world.supplier()).rejects.toThrow('Too many sign-ups');
  });
});

describe('a link', () => {
  test('signs in no account that exists, confirmed or not, nor the one that it made', async () => {
    const { world, post, buyer, tender, email, inviteAddresses, tryJoin } = await invited();
    await world.supplier({ email: email.toUpperCase() });
    expect(await tryJoin()).toMatchObject(refusal(409, 'email_taken'));
    await inviteAddresses(buyer, tender, buyer.user.email);
    expect(await tryJoin((await post.next(buyer.user.email, /app\/join/)).token)).toMatchObject(
      refusal(409, 'email_taken'),
    );

    const fresh = newAddress();
    const tokens = [];
    for (const each of [tender, await world.publish(buyer)]) {
      await inviteAddresses(buyer, each, fresh);
      tokens.push((await post.next(fresh)).token);
    }
    expect((await tryJoin(tokens[0])).status).toBe(200);
    expect(await tryJoin(tokens[0])).toMatchObject(refusal(409, 'link_used'));
    expect(await tryJoin(tokens[1])).toMatchObject(refusal(409, 'email_taken'));
  });

  test('that the buyer has seen makes no account without a password, and tells her of none', async () => {
    const { world, buyer, tender, email, link, tryJoin } = await invited();
    const shared = tokenIn((await buyer.post(`/invite-links/${link.id}/share`)).url);
    const made = await buyer.post(`/tenders/${tender.id}/invite-links`, { label: 'The yard' });
    expect(await world.stranger.post('/invite-links/preview', { token: shared })).toMatchObject({
      provesAddress: false,
    });
    for (const token of [shared, made.token])
      expect(await tryJoin(token)).toMatchObject(refusal(409, 'password_needed'));
    await world.supplier({ email });
    expect(await tryJoin(shared)).toMatchObject(refusal(409, 'password_needed'));
  });

  test('proves nothing once mail is off, as its mailbox could not outrank it', async () => {
    const { world, settings, drain, tryJoin } = await invited();
    await drain();
    Object.assign(settings, { SMTP_URL: undefined, MAIL_FROM: undefined });
    await world.restart();
    expect(await tryJoin()).toMatchObject(refusal(409, 'password_needed'));
  });

  test('is viewed once a visitor says so: not by its preview, and never by its buyer', async () => {
    const { world, buyer, token, rows } = await invited();
    await world.stranger.post('/invite-links/preview', { token });
    await buyer.post('/invite-links/viewed', { token });
    expect(await rows()).toMatchObject([{ status: 'sent' }]);
    await world.stranger.post('/invite-links/viewed', { token });
    expect(await rows()).toMatchObject([{ status: 'viewed' }]);
  });

  test("gives a list's price sheet without an account, for as long as it is live", async () => {
    const { world, buyer, token: onePrice } = await invited();
    const list = await world.listed(buyer, [{ description: 'Bolts', quantity: 3 }], { visibility: 'closed' });
    const { id, token } = await buyer.post(`/tenders/${list.id}/invite-links`, { label: 'The yard' });
    const download = (held) => world.stranger.call('POST', '/invite-links/price-sheet', { token: held });
    const sheet = await firstSheetOf((await download(token)).bytes);
    expect(['D6', 'E6', 'J6'].map((cell) => sheet.getCell(cell).value)).toEqual(['Bolts', 3, list.items[0].id]);
    expect(await download(onePrice)).toMatchObject(refusal(409, 'no_items'));
    await buyer.delete(`/invite-links/${id}`);
    expect(await download(token)).toMatchObject(refusal(409, 'link_revoked'));
  });
});

describe('the buyer reaches no sealed bid', () => {
  test('by a link that a reply quotes after the supplier has joined', async () => {
    const { world, tender, email, token, join, tryJoin } = await invited();
    const bid = await world.bid(await join(), tender, { price: PRICE });
    expect(await tryJoin()).toMatchObject(refusal(409, 'link_used'));
    await expect(world.supplier({ email, token })).rejects.toThrow('email_taken');
    const hers = await world.supplier({ token });
    expect(await hers.call('POST', '/invite-links/claim', { token })).toMatchObject(refusal(409, 'link_used'));
    expect(await hers.call('GET', `/bids/${bid.id}`)).toMatchObject(refusal(404));
  });

  test("by joining with it first: she can set no password, and the supplier's way in is her way out", async () => {
    const { world, post, tender, email, join, tryJoin, choosePassword } = await invited();
    const { search } = new URL(post.to(email)[0].stopUrl);
    await world.stranger.post(`/mail/stop${search}`);
    const hers = await join();
    const change = { currentPassword: 'anything', newPassword: 'her own password' };
    expect(await hers.call('POST', '/auth/password', change)).toMatchObject(refusal(400));
    expect(await tryJoin()).toMatchObject(refusal(409, 'link_used'));

    const bid = await world.bid(await choosePassword(), tender, { price: PRICE });
    expect(await hers.call('GET', `/bids/${bid.id}`)).toMatchObject(refusal(401));
    expect(await world.stranger.call('POST', '/auth/login', { email, password: change.newPassword })).toMatchObject(
      refusal(400),
    );
  });

  test('by joining first, and holding back the body of an edit until the supplier has bid', async () => {
    const { world, tender, join, choosePassword } = await invited();
    const hers = await join();
    const { id } = await world.bid(hers, tender);
    const headers = { authorization: `Bearer ${hers.token}`, 'content-type': 'application/json' };
    const held = request(`${world.url}/bids/${id}`, { method: 'PATCH', headers });
    const answered = once(held, 'response');
    await new Promise((sent) => held.write('{"note":', sent));
    // Requests are admitted in turn, so the held one has been by now.
    await hers.get('/account');

    await (await choosePassword()).patch(`/bids/${id}`, { price: PRICE });
    held.end('"Hello"}');
    const [answer] = await answered;
    expect([answer.statusCode, (await answer.toArray()).join('')]).toEqual([
      401,
      expect.not.stringContaining(`${PRICE}`),
    ]);
  });

  test('nor adds a file to one, by an upload that she began before', async () => {
    const { world, tender, join, choosePassword } = await invited();
    const hers = await join();
    const { id } = await world.bid(hers, tender);
    const form = new FormData();
    form.set('ownerType', 'bid');
    form.set('ownerId', id);
    form.set('file', new Blob([pdf()]), 'hers.pdf');
    const encoded = new Response(form);
    const headers = { authorization: `Bearer ${hers.token}`, 'content-type': encoded.headers.get('content-type') };
    const bytes = Buffer.from(await encoded.arrayBuffer());
    const held = request(`${world.url}/attachments`, { method: 'POST', headers });
    const answered = once(held, 'response');
    await new Promise((sent) => held.write(bytes.subarray(0, 10), sent));
    await hers.get('/account');

    const mill = await choosePassword();
    held.end(bytes.subarray(10));
    expect((await answered)[0].resume().statusCode).toBe(401);
    expect((await mill.get(`/bids/${id}`)).attachments).toEqual([]);
  });

  test("by signing up with it first, under the supplier's address and her own password", async () => {
    const { world, tender, email, token, tryJoin, choosePassword } = await invited();
    const password = 'her own password';
    const hers = await world.supplier({ email, token, password });
    await hers.post('/invite-links/claim', { token });
    expect(await tryJoin()).toMatchObject(refusal(409));
    await world.stranger.post('/auth/forgot', { email });

    const bid = await world.bid(await choosePassword(), tender, { price: PRICE });
    expect(await hers.call('GET', `/bids/${bid.id}`)).toMatchObject(refusal(401));
    expect(await world.stranger.call('POST', '/auth/login', { email, password })).toMatchObject(refusal(400));
  });

  test('by renewing or readdressing a link after the supplier has joined', async () => {
    const { world, post, buyer, tender, contactId, link, join } = await invited();
    const mill = await join();
    const bid = await world.bid(mill, tender, { price: PRICE });
    const own = newAddress();
    await buyer.patch(`/contacts/${contactId}`, { email: own });
    expect(await buyer.call('POST', `/invite-links/${link.id}/renew`)).toMatchObject(refusal(409, 'link_used'));
    expect((await buyer.post(`/invite-links/${link.id}/share`)).url).toBe(`${world.url}/app/tenders/${tender.id}`);

    await buyer.post(`/tenders/${tender.id}/invite-contacts`, { contactIds: [contactId] });
    const hers = await join((await post.next(own)).token);
    expect(hers.user.email).toBe(own);
    expect(await hers.call('GET', `/bids/${bid.id}`)).toMatchObject(refusal(404));
    expect((await hers.get(`/tenders/${tender.id}`)).myBid).toBeNull();
  });

  test("by having a link mailed to herself, and then giving the contact the supplier's address", async () => {
    const { post, buyer, tender, rows, inviteAddresses, tryJoin } = await invited();
    const [own, theirs] = [newAddress(), newAddress()];
    const [{ contactId }] = await inviteAddresses(buyer, tender, own);
    const { token } = await post.next(own);
    await buyer.patch(`/contacts/${contactId}`, { email: theirs });
    const { id } = (await rows()).find((row) => row.contactId === contactId);
    expect(await buyer.post(`/invite-links/${id}/renew`)).not.toHaveProperty('url');
    expect(await tryJoin(token)).toMatchObject(refusal(409, 'link_revoked'));
    expect((await tryJoin((await post.next(theirs)).token)).body.user.email).toBe(theirs);
  });
});
