import { DAY, MINUTE } from '@tender/models';
import { describe, expect, test } from 'vitest';

import { PASSWORD } from './support/client';
import { linksIn } from './support/mailServer';
import { mailWorld, newAddress } from './support/mailWorld';
import { refusal, statusesOf } from './support/world';
import { createResetLink } from '../src/features/accounts/passwords';
import { setSuspended } from '../src/features/accounts/suspension';

const isConfirmed = async (account) => (await account.get('/account')).emailConfirmed;
const revisionOf = async (account) => (await account.get('/notifications/poll')).revision;

describe('an address is confirmed', () => {
  test('by the link that sign-up mails, which may be opened again', async () => {
    const { world, post } = await mailWorld();
    const buyer = await world.buyer({ orgName: 'Visit spam.example' });
    const mail = await post.next(buyer.user.email);
    expect(mail.link).toBe(`${world.url}/app/confirm#${mail.token}`);
    expect(mail.raw).not.toMatch(/spam|List-Unsubscribe/);
    expect(await isConfirmed(buyer)).toBe(false);

    const revision = await revisionOf(buyer);
    const confirm = (token) => world.stranger.call('POST', '/auth/confirm', { token });
    expect(await confirm(mail.token.slice(1))).toMatchObject(refusal(409, 'link_dead'));
    expect(statusesOf([await confirm(mail.token), await confirm(mail.token)])).toEqual([204, 204]);
    expect(await isConfirmed(buyer)).toBe(true);
    expect(await revisionOf(buyer)).not.toBe(revision);
  });

  test('by a new link once the first has expired; a retry or a confirmed account gets no other', async () => {
    const { world, post, drain } = await mailWorld();
    const buyer = await world.buyer();
    const { token } = await post.next(buyer.user.email);
    await drain(7 * DAY);
    expect(await buyer.call('POST', '/auth/confirm', { token })).toMatchObject(refusal(409, 'link_dead'));
    for (const key of ['once', 'once']) await buyer.post('/account/confirmation', {}, { 'idempotency-key': key });
    await drain();
    await post.confirm(buyer);
    await buyer.post('/account/confirmation');
    await drain();
    expect(post.mails).toHaveLength(2);
  });

  test('by claiming a link that only it was sent, with no mail of its own', async () => {
    const { world, post, confirmed, inviteAddresses, drain } = await mailWorld();
    const [buyer, email] = [await confirmed('buyer'), newAddress()];
    await inviteAddresses(buyer, await world.publish(buyer), email);
    const { token } = await post.next(email);
    const supplier = await world.supplier({ email: email.toUpperCase(), token });
    await drain();
    await supplier.post('/invite-links/claim', { token });
    expect(await isConfirmed(supplier)).toBe(true);
    expect(post.to(email)).toHaveLength(1);
  });

  test.each(['forwarded', 'shared by the buyer'])('by no claim of a link that was %s', async (how) => {
    const { world, post, confirmed, inviteAddresses } = await mailWorld();
    const [buyer, invited] = [await confirmed('buyer'), newAddress()];
    const tender = await world.publish(buyer);
    await inviteAddresses(buyer, tender, invited);
    const mailed = await post.next(invited);
    const [{ id }] = await buyer.all(`/tenders/${tender.id}/invitees`);
    const shared = (await buyer.post(`/invite-links/${id}/share`)).url.split('#')[1];
    const [email, token] = how === 'forwarded' ? [newAddress(), mailed.token] : [invited, shared];

    const supplier = await world.supplier({ email, token });
    await supplier.post('/invite-links/claim', { token });
    expect(await isConfirmed(supplier)).toBe(false);
    expect(await isConfirmed(await post.confirm(supplier))).toBe(true);
  });
});

describe('a forgotten password', () => {
  const forgot = (world, email) => world.stranger.call('POST', '/auth/forgot', { email });
  const reset = (world, token) => world.stranger.call('POST', '/auth/reset', { token, newPassword: `new ${PASSWORD}` });

  test('gets one answer for any address, and mail only for an account that may sign in', async () => {
    const { world, post, drain } = await mailWorld();
    const [owner, suspended] = [await world.buyer(), await world.buyer()];
    await setSuspended(world.context, suspended.id, true);
    for (const email of [owner.user.email.toUpperCase(), suspended.user.email, newAddress()])
      expect(await forgot(world, email)).toMatchObject({ status: 204, text: '' });
    await drain();

    const mails = post.mails.filter(({ link }) => link.startsWith(`${world.url}/app/reset#`));
    expect(mails).toMatchObject([{ to: owner.user.email, stopUrl: undefined }]);
    expect((await reset(world, mails[0].token)).body.user.id).toBe(owner.id);
    expect(await owner.call('GET', '/account')).toMatchObject(refusal(401));
  });

  test('spoils no earlier link by asking, and all of them by using one', async () => {
    const { world, post } = await mailWorld();
    const { id, email } = (await world.buyer()).user;
    const operators = (await createResetLink(world.context, id)).split('#')[1];
    await forgot(world, email);
    const { token } = await post.next(email, /reset/);
    expect((await reset(world, operators)).status).toBe(200);
    expect(await reset(world, token)).toMatchObject(refusal(409, 'link_dead'));
  });

  test('is limited for each address, known or not, as is asking for confirmation', async () => {
    const { world } = await mailWorld({ RATE_LIMITS: 'on' });
    const buyer = await world.buyer();
    for (const ask of [
      () => forgot(world, buyer.user.email),
      () => forgot(world, 'nobody@example.com'),
      () => buyer.call('POST', '/account/confirmation'),
    ])
      expect(statusesOf(await Promise.all(Array.from({ length: 6 }, ask)))).toEqual([204, 204, 204, 204, 204, 429]);
  });

  test('promises no mail while mail is off', async () => {
    const { world, rowsOf } = await mailWorld({ SMTP_URL: '', MAIL_FROM: '' });
    const buyer = await world.buyer();
    expect(await forgot(world, buyer.user.email)).toMatchObject(refusal(409, 'mail_off'));
    expect(await buyer.call('POST', '/account/confirmation')).toMatchObject(refusal(409, 'mail_off'));
    expect(await rowsOf('outbox')).toEqual([]);
  });
});

describe('stopping mail', () => {
  async function mailedContact() {
    const scene = await mailWorld();
    const [buyer, email] = [await scene.confirmed('buyer'), newAddress()];
    async function inviteAgain(from = buyer) {
      const tender = await scene.world.publish(from);
      await scene.inviteAddresses(from, tender, email);
      await scene.drain();
      return scene.fates(from, tender);
    }
    await inviteAgain();
    return { ...scene, buyer, email, inviteAgain, mail: await scene.post.next(email) };
  }

  const multipart = new FormData();
  multipart.set('List-Unsubscribe', 'One-Click');

  test.each([
    ['a form', new URLSearchParams({ 'List-Unsubscribe': 'One-Click' })],
    ['a multipart form', multipart],
    ['no body', undefined],
  ])('takes one POST with %s, and holds for every buyer', async (_what, body) => {
    const { post, email, mail, confirmed, inviteAgain } = await mailedContact();
    expect(mail.raw).toContain(`List-Unsubscribe: <${mail.stopUrl}>\r\n`);
    expect(mail.raw).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click\r\n');
    const stop = () => fetch(mail.stopUrl, { method: 'POST', body });
    expect(statusesOf([await stop(), await stop()])).toEqual([204, 204]);
    expect(await inviteAgain(await confirmed('buyer'))).toEqual(['stopped']);
    expect(post.to(email)).toHaveLength(1);
  });

  test('is not done by a visit or by a damaged token', async () => {
    const { world, mail, inviteAgain } = await mailedContact();
    const visit = await fetch(mail.stopUrl, { redirect: 'manual' });
    const token = new URL(mail.stopUrl).searchParams.get('token');
    expect([visit.status, visit.headers.get('location')]).toEqual([302, `/app/stop#${token}`]);
    for (const part of [mail.text, mail.html]) expect(linksIn(part).at(-1)).toBe(`${world.url}/app/stop#${token}`);
    for (const damaged of [token.slice(0, -1), '0'.repeat(64) + token.slice(64), 'é'.repeat(96)])
      expect(await world.stranger.call('POST', `/mail/stop?token=${damaged}`)).toMatchObject(refusal(404));
    expect(await inviteAgain()).toEqual(['sent']);
  });

  test('is the only route that takes a form', async () => {
    const { world } = await mailWorld();
    const body = new URLSearchParams({ email: newAddress() });
    expect((await fetch(`${world.url}/auth/forgot`, { method: 'POST', body })).status).toBe(415);
  });

  test('outlives a restart and a sign-up, spares confirmation and reset, and ends by the switch', async () => {
    const { world, post, buyer, email, mail, confirmed, inviteAgain, drain } = await mailedContact();
    await world.restart();
    const stop = () => world.stranger.post(`/mail/stop${new URL(mail.stopUrl).search}`);
    await stop();
    const supplier = await confirmed('supplier', { email });
    expect(await supplier.get('/account')).toMatchObject({ emailConfirmed: true, wantsMail: false });
    await world.awarded(buyer, supplier);
    await world.stranger.post('/auth/forgot', { email });
    await drain(MINUTE);
    expect(post.to(email).map(({ link }) => new URL(link).pathname)).toEqual([
      '/app/join',
      '/app/confirm',
      '/app/reset',
    ]);

    await supplier.patch('/account', { wantsMail: true });
    expect(await inviteAgain()).toEqual(['sent']);
    const revision = await revisionOf(supplier);
    await stop();
    expect(await supplier.get('/account')).toMatchObject({ wantsMail: false });
    expect(await revisionOf(supplier)).not.toBe(revision);
  });
});
