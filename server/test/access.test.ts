import { stat } from 'node:fs/promises';

import { DAY, MINUTE } from '@tender/models';
import { describe, expect, test } from 'vitest';

import { Client, PASSWORD, signUp } from './support/client';
import { refusal, sharedWorld } from './support/world';
import { createResetLink, hashPassword } from '../src/features/accounts/passwords';
import { userById } from '../src/features/accounts/queries';
import { setSuspended } from '../src/features/accounts/suspension';
import { createBuyerLink } from '../src/features/invitations/admission';
import { newSecret } from '../src/platform/secrets';

const world = sharedWorld();
const tokenOf = (url) => url.split('#')[1];
const signIn = ({ user }, password = PASSWORD) =>
  world.stranger.call('POST', '/auth/login', { email: user.email, password });
const signedOut = (reason) => ({ status: 401, body: { code: 'signed_out', message: expect.stringContaining(reason) } });

async function reset(account) {
  const token = tokenOf(await createResetLink(world.context, account.id));
  return new Client(world, await world.stranger.post('/auth/reset', { token, newPassword: PASSWORD }));
}

test('a crowd of passwords being hashed does not hold up the work on a file', async () => {
  let hashed = 0;
  const crowd = Array.from({ length: 40 }, () => hashPassword(PASSWORD).then(() => hashed++));
  await new Promise(setImmediate);
  await stat(world.dataDir);
  expect(hashed).toBeLessThan(30);
  await Promise.all(crowd);
});

test('a session ended by a new password says why', async () => {
  const here = await world.buyer();
  const there = new Client(world, (await signIn(here)).body);
  await here.post('/auth/password', { currentPassword: PASSWORD, newPassword: 'another long one' });
  expect(await there.call('GET', '/account')).toMatchObject(signedOut('password was changed'));
  await reset(here);
  expect(await here.call('GET', '/account')).toMatchObject(signedOut('password was reset'));
});

test('a sign-in that waited for room on the disk is stored by the sweep, and so survives a restart', async () => {
  const { id, passwordHash } = await userById(world.context.db, (await world.buyer()).id);
  const { token, tokenHash } = newSecret();
  world.context.waitingSessions.set(tokenHash, { id, passwordHash });
  await world.sweep();
  await world.restart();
  expect(await new Client(world, { token }).get('/account')).toMatchObject({ id });
});

describe('a reset link', () => {
  test('names its account until it is used or has expired', async () => {
    const buyer = await world.buyer();
    const preview = (token) => world.stranger.call('POST', '/auth/reset/preview', { token });
    const token = tokenOf(await createResetLink(world.context, buyer.id));
    expect((await preview(token)).body).toEqual({ email: buyer.user.email });
    await world.stranger.post('/auth/reset', { token, newPassword: PASSWORD });
    expect(await preview(token)).toMatchObject(refusal(409, 'link_dead'));

    const late = tokenOf(await createResetLink(world.context, buyer.id));
    world.advance(DAY);
    expect(await preview(late)).toMatchObject(refusal(409, 'link_dead'));
  });

  test('leaves a trace on the account and on later receipts, which the buyer sees only after the opening', async () => {
    const [buyer, before] = [await world.buyer(), await world.supplier()];
    const tender = await world.publish(buyer);
    const bid = await world.bid(before, tender);
    const buyerSees = () =>
      Promise.all([`/tenders/${tender.id}`, `/suppliers/${before.id}`, '/notifications'].map(buyer.get));
    const seen = await buyerSees();
    expect(before.user.passwordResetAt).toBeNull();

    world.advance(MINUTE);
    const passwordResetAt = new Date(world.now()).toISOString();
    const after = await reset(before);
    expect(await after.get('/account')).toMatchObject({ passwordResetAt });
    expect((await after.patch(`/bids/${bid.id}`, { price: 900 })).receipt).toMatchObject({ passwordResetAt });
    const receipts = await after.all(`/bids/${bid.id}/receipts`);
    expect(receipts.map((receipt) => receipt.passwordResetAt)).toEqual([passwordResetAt, undefined]);
    expect(await buyerSees()).toEqual(seen);

    await world.passDeadline(tender);
    expect((await buyer.get(`/tenders/${tender.id}/bids`)).items).toMatchObject([{ receipt: { passwordResetAt } }]);
  });

  test('used before a tender was published marks none of its receipts', async () => {
    const supplier = await reset(await world.supplier());
    world.advance(MINUTE);
    const { receipt } = await world.bid(supplier, await world.publish(await world.buyer()));
    expect(receipt).not.toHaveProperty('passwordResetAt');
  });
});

test('a suspended supplier is out, and cannot be found or invited, until that is undone', async () => {
  const [buyer, supplier] = [await world.buyer(), await world.supplier({ orgName: 'Impostor Steel' })];
  const tender = await world.publish(buyer);
  const token = tokenOf(await createResetLink(world.context, supplier.id));
  const listed = async () => (await buyer.get('/suppliers?q=Impostor')).items;

  await setSuspended(world.context, supplier.id, true);
  expect(await supplier.call('GET', '/account')).toMatchObject(signedOut('suspended'));
  expect(await signIn(supplier)).toMatchObject(refusal(403, 'suspended'));
  expect(await signIn(supplier, 'a wrong guess')).toMatchObject(refusal(400, 'wrong_credentials'));
  expect(await world.stranger.call('POST', '/auth/reset', { token, newPassword: PASSWORD })).toMatchObject(
    refusal(409),
  );
  expect(await listed()).toEqual([]);
  await expect(world.invite(buyer, tender, supplier)).rejects.toThrow('Not in the directory');

  await setSuspended(world.context, supplier.id, false);
  expect((await signIn(supplier)).status).toBe(200);
  expect(await listed()).toMatchObject([{ id: supplier.id }]);
});

describe('under SIGNUP=invited', () => {
  const closed = sharedWorld({ SIGNUP: 'invited' });
  const buyerToken = async () => tokenOf(await createBuyerLink(closed.context));

  test.each(['buyer', 'supplier'])('a %s without a link is refused', async (role) => {
    await expect(signUp(closed, role)).rejects.toThrow('invitation_required');
  });

  test("the operator's link makes one buyer, within a week", async () => {
    const [token, late] = [await buyerToken(), await buyerToken()];
    await expect(closed.supplier({ token })).rejects.toThrow('not_found');
    const { user } = await closed.buyer({ token });
    await expect(closed.buyer({ token })).rejects.toThrow('link_dead');
    await expect(closed.buyer({ token: late, email: user.email })).rejects.toThrow('email_taken');
    closed.advance(7 * DAY);
    await expect(closed.buyer({ token: late })).rejects.toThrow('link_dead');
  });

  test('a live invite link makes one supplier, who then claims it', async () => {
    const buyer = await closed.buyer({ token: await buyerToken() });
    const tender = await closed.publish(buyer, { visibility: 'closed' });
    const makeLink = () => buyer.post(`/tenders/${tender.id}/invite-links`, { label: 'Alder' });
    const [{ token }, revoked] = [await makeLink(), await makeLink()];
    await buyer.delete(`/invite-links/${revoked.id}`);
    await expect(closed.supplier({ token: revoked.token })).rejects.toThrow('link_revoked');
    await expect(closed.buyer({ token })).rejects.toThrow('link_dead');

    const tries = await Promise.allSettled([closed.supplier({ token }), closed.supplier({ token })]);
    const made = tries.filter(({ status }) => status === 'fulfilled');
    expect(made).toHaveLength(1);
    expect(await made[0].value.post('/invite-links/claim', { token })).toMatchObject({ tenderId: tender.id });
  });
});
