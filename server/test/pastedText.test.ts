import { DAY, DELETION_GRACE_DAYS } from '@tender/models';
import { describe, expect, test } from 'vitest';

import { PASSWORD } from './support/client';
import { refusal, sharedWorld } from './support/world';

const world = sharedWorld();
const signIn = (email, password = PASSWORD) => world.stranger.call('POST', '/auth/login', { email, password });
const found = async (account, list, words, field) =>
  (await account.all(`${list}?q=${encodeURIComponent(words)}`)).map((item) => item[field]).sort();

/** Gives an account an address as an earlier release would have stored it. */
async function storeAddresses(addresses) {
  const { db } = world.context;
  for (const [{ id }, email] of addresses) await db.updateTable('users').set({ email }).where('id', '=', id).execute();
  await db.updateTable('textRules').set({ version: 0 }).execute();
  await world.restart();
}

describe('an e-mail address', () => {
  test.each([
    ['\u200fsales@pipe.example', 'sales@pipe.example'],
    ['info@xn--mller-kva.example', 'info@müller.example'],
    ['o’brien@pipe.example', "o'brien@pipe.example"],
    ['rene\u0301@pipe.example', 'rené@pipe.example'],
    ['<y@tube.example>', 'y@tube.example'],
  ])('pasted as %j is the same as %s', async (pasted, plain) => {
    const { user } = await world.supplier({ email: pasted });
    expect(user.email).toBe(plain);
    for (const email of [pasted, plain]) {
      expect((await signIn(email)).body.user.id).toBe(user.id);
      await expect(world.supplier({ email })).rejects.toThrow('email_taken');
    }
  });

  test('that is stored keeps working and is answered unchanged, though a sign-up would refuse it', async () => {
    const [odd, wrapped] = [await world.supplier(), await world.supplier()];
    await storeAddresses([
      [odd, 'w@tube,co.example'],
      [wrapped, 'mailto:x@tube.example'],
    ]);
    expect((await signIn('w@tube,co.example')).body.user.id).toBe(odd.id);
    for (const typed of ['mailto:x@tube.example', 'x@tube.example'])
      expect((await signIn(typed)).body.user.email).toBe('mailto:x@tube.example');
    await expect(world.supplier({ email: 'x@tube.example' })).rejects.toThrow('email_taken');
  });

  test('that reads like another signs in its exact match first, and the other by its own password', async () => {
    const twins = [await world.supplier(), await world.supplier(), await world.supplier({ password: 'another one' })];
    const addresses = ['\u200etwin@tube.example', 'twin@tube.example', 'twin@tube.example;'];
    await storeAddresses(twins.map((twin, index) => [twin, addresses[index]]));
    expect((await signIn(addresses[0])).body.user.id).toBe(twins[0].id);
    expect((await signIn(addresses[1])).body.user.id).toBe(twins[1].id);
    expect((await signIn(addresses[1], 'another one')).body.user.id).toBe(twins[2].id);
    expect(await signIn(addresses[1], 'neither of them')).toMatchObject(refusal(400, 'wrong_credentials'));
  });
});

test('text is cleaned in every field, and a name that shows nothing is refused', async () => {
  const draft = await world.draft(await world.buyer(), { title: '\ufeffStahl\u00adbau', description: 'One\vtwo' });
  expect(draft).toMatchObject({ title: 'Stahlbau', description: 'One\ntwo' });
  await expect(world.buyer({ orgName: '\u200b' })).rejects.toThrow('Organisation name is required');
});

test.each([
  ['O’Brien-Smith', ['obrien', "o'brien-smith", 'brien smith', "o'"]],
  ['A.B.C. Tubes', ['abc', 'a.b.c', 'A. B. C.']],
  ['QRS Tubes', ['Q.R.S.']],
  ['فولاد کیان ۱۱۰', ['كيان', '110']],
])('%s is found by %j', async (orgName, searches) => {
  const [buyer] = [await world.buyer(), await world.supplier({ orgName })];
  for (const words of searches) expect(await found(buyer, '/suppliers', words, 'orgName'), words).toContain(orgName);
});

test('the invite list is sorted as the directory is, and keeps that order once the bids are opened', async () => {
  const names = ['acme', 'Élan', 'Łódź Stal', 'Zeta'];
  const [buyer, suppliers] = [
    await world.buyer(),
    await Promise.all(names.map((orgName) => world.supplier({ orgName }))),
  ];
  const tender = await world.publish(buyer);
  const path = `/tenders/${tender.id}/invitations`;
  const namesIn = (items) => items.map(({ supplier }) => supplier.orgName);
  expect(namesIn((await buyer.post(path, { supplierIds: suppliers.map(({ id }) => id) })).items)).toEqual(names);

  await suppliers[0].patch('/account', { orgName: 'Zz Acme' });
  const renamed = [...names.slice(1), 'Zz Acme'];
  expect(namesIn(await buyer.all(path, 1))).toEqual(renamed);

  await world.passDeadline(tender);
  await buyer.get(`/tenders/${tender.id}`);
  await suppliers[3].patch('/account', { orgName: 'Aa Zeta' });
  expect(namesIn(await buyer.all(path, 1))).toEqual(renamed);
});

test('Browse finds a tender by its buyer’s name of today, which means nothing in her own search', async () => {
  const [buyer, supplier] = [await world.buyer({ orgName: 'Harbour Works' }), await world.supplier()];
  for (const title of ['Quay bollards', 'Harbour lights']) await world.publish(buyer, { title });
  await world.publish(buyer, { title: 'Not for everyone', visibility: 'closed' });
  await world.publish(await world.buyer(), { title: 'Harbour gates' });
  const browsed = (words) => found(supplier, '/tenders', words, 'title');

  expect(await browsed('harbour')).toEqual(['Harbour gates', 'Harbour lights', 'Quay bollards']);
  expect(await browsed('harbour works bollards')).toEqual(['Quay bollards']);
  expect(await found(buyer, '/tenders', 'harbour', 'title')).toEqual(['Harbour lights']);

  await buyer.patch('/account', { orgName: 'Marina Trust' });
  expect([await browsed('works'), await browsed('marina')]).toEqual([[], ['Harbour lights', 'Quay bollards']]);
});

test('a purge leaves nothing that an account was found or sorted by', async () => {
  const buyer = await world.buyer({ orgName: 'Vanishing Yard', email: 'vanishing@yard.example' });
  await buyer.post('/account/deletion');
  world.advance(DELETION_GRACE_DAYS * DAY);
  await world.sweep();
  for (const table of ['users', 'buyers'])
    expect(JSON.stringify(await world.context.db.selectFrom(table).selectAll().execute())).not.toMatch(/vanishing/i);
});

describe('with limits on', () => {
  const limited = sharedWorld({ RATE_LIMITS: 'on' });

  test('an invisible mark in the address buys no more guesses at a password', async () => {
    const guess = (email) => limited.stranger.call('POST', '/auth/login', { email, password: 'a wrong guess' });
    for (let marks = 1; marks <= 10; marks++) await guess(`${'\u200e'.repeat(marks)}owner@tube.example`);
    expect(await guess('owner@tube.example')).toMatchObject(refusal(429, 'too_fast'));
  });
});
