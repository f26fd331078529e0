import { DAY, MINUTE } from '@tender/models';
import { describe, expect, test } from 'vitest';

import { MB, pdf } from './support/files';
import { refusal, sharedWorld, statusesOf } from './support/world';

const times = (count, send) => Promise.all(Array.from({ length: count }, (_, index) => send(index)));
const taken = (answers) => answers.filter(({ status }) => status === 200).length;

describe("an account's quota", () => {
  const world = sharedWorld({ ACCOUNT_QUOTA_MB: '3' });
  const file = pdf('', MB);

  test('holds against many duplicates at once, which leave no files behind', async () => {
    const buyer = await world.buyer();
    const draft = await world.draft(buyer);
    await buyer.upload('tender', draft.id, 'plan.pdf', file);
    const answers = await times(5, () => buyer.call('POST', `/tenders/${draft.id}/duplicate`));
    expect(statusesOf(answers)).toEqual([200, 200, 409, 409, 409]);
    expect(await buyer.tryUpload('tender', draft.id, 'more.pdf', pdf())).toMatchObject({
      status: 409,
      body: { code: 'quota_reached', message: expect.stringContaining('3 MB') },
    });
    expect(world.storedFiles()).toHaveLength(3);
  });

  test('stops no bid, and is freed by removing a file or by time', async () => {
    const [buyer, supplier] = [await world.buyer(), await world.supplier()];
    const longTender = () => world.publish(buyer, { deadline: world.inHours(2000) });
    const first = await world.bid(supplier, await longTender());
    const files = await times(3, () => supplier.upload('bid', first.id, 'offer.pdf', file));
    const second = await world.bid(supplier, await longTender());
    const upload = () => supplier.tryUpload('bid', second.id, 'offer.pdf', file);
    expect(await upload()).toMatchObject(refusal(409, 'quota_reached'));

    await supplier.delete(`/attachments/${files[0].id}`);
    expect((await upload()).status).toBe(200);
    world.advance(15 * DAY);
    expect(await upload()).toMatchObject(refusal(409, 'quota_reached'));
    world.advance(15 * DAY);
    expect((await upload()).status).toBe(200);
  });
});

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
