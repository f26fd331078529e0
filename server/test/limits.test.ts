import { MINUTE } from '@tender/models';
import { describe, expect, test } from 'vitest';

import { PASSWORD } from './support/client';
import { sharedWorld, statusesOf } from './support/world';

const times = (count, send) => Promise.all(Array.from({ length: count }, (_, index) => send(index)));
const taken = (answers) => answers.filter(({ status }) => status === 200).length;

describe('the caps', () => {
  const world = sharedWorld({ RATE_LIMITS: 'on' });

  test('stop a flood of drafts or questions', async () => {
    const [buyer, supplier] = [await world.buyer(), await world.supplier()];
    const tender = await world.publish(await world.buyer());
    const ask = () => supplier.call('POST', `/tenders/${tender.id}/questions`, { text: 'Is it painted?' });
    expect(taken(await times(301, () => buyer.call('POST', '/tenders', {})))).toBe(300);
    expect(taken(await times(100, ask))).toBe(100);
    expect(await ask()).toMatchObject({ status: 429, body: { message: expect.stringContaining('at most 100') } });
  });

  test('stop a flood of bid versions, but neither a withdrawal nor a last edit or bid', async () => {
    const [buyer, supplier] = [await world.buyer(), await world.supplier()];
    const [kept, left] = [await world.publish(buyer), await world.publish(buyer)];
    const bids = [await world.bid(supplier, kept), await world.bid(supplier, left)];
    const edit = (index) => supplier.call('PATCH', `/bids/${bids[0].id}`, { price: index + 1 });
    expect(taken(await times(300, edit))).toBe(298);
    expect((await supplier.post(`/bids/${bids[1].id}/withdraw`)).status).toBe('withdrawn');
    await expect(world.bid(supplier, left)).rejects.toThrow('too_fast');

    world.advance(Date.parse(kept.deadline) - world.now() - 10 * MINUTE);
    expect((await edit(999)).body.price).toBe(1000);
    expect((await world.bid(supplier, left)).status).toBe('submitted');
  });

  test.each(['x-forwarded-for', 'forwarded'])('refuse %s from a proxy that TRUST_PROXY does not name', async (name) => {
    expect(await world.stranger.call('GET', '/health', undefined, { [name]: '192.0.2.1' })).toMatchObject({
      status: 403,
      body: { message: expect.stringContaining('TRUST_PROXY') },
    });
  });
});

describe("an account's sign-ins", () => {
  const world = sharedWorld();

  test('stop at 1,000, by ending the one that was used longest ago', async () => {
    const buyer = await world.buyer();
    const { db } = world.context;
    const older = Array.from({ length: 999 }, (_, age) => ({
      tokenHash: `old ${age}`,
      userId: buyer.id,
      usedAt: world.now() - age - 1,
    }));
    await db.insertInto('sessions').values(older).execute();
    await world.stranger.post('/auth/login', { email: buyer.user.email, password: PASSWORD });
    const left = (await db.selectFrom('sessions').select('tokenHash').execute()).map(({ tokenHash }) => tokenHash);
    expect([left.length, left.includes('old 997'), left.includes('old 998')]).toEqual([1000, true, false]);
    expect((await buyer.get('/account')).id).toBe(buyer.id);
  });
});

describe('wrong passwords count as one guesser', () => {
  const world = sharedWorld({ RATE_LIMITS: 'on', TRUST_PROXY: '127.0.0.1' });
  const guess = (address) =>
    world.stranger.call(
      'POST',
      '/auth/login',
      { email: 'ann@example.com', password: 'a wrong guess' },
      { 'x-forwarded-proto': 'https', 'x-forwarded-for': address },
    );

  test.each([
    ['from one IPv6 /64', (index) => `2001:db8:0:1::${index + 1}`, '2001:db8:0:2::1'],
    ['from varying IPv4 ports', (index) => `192.0.2.1:${4000 + index}`, '192.0.2.2:4000'],
    ['from varying IPv6 ports', (index) => `[2001:db8:0:3::1]:${4000 + index}`, '[2001:db8:0:4::1]:4000'],
  ])('%s', async (_name, addressOf, neighbour) => {
    expect(statusesOf(await times(11, (index) => guess(addressOf(index))))).toEqual([...Array(10).fill(400), 429]);
    expect((await guess(neighbour)).status).toBe(400);
  });
});
