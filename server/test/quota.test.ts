import { randomUUID } from 'node:crypto';

import { DAY } from '@tender/models';
import { describe, expect, test } from 'vitest';

import { manySuppliers } from './support/crowd';
import { MB, pdf } from './support/files';
import { floodsOn, untilRefused } from './support/floods';
import { refusal, sharedWorld, statusesOf } from './support/world';

const world = sharedWorld({ ACCOUNT_QUOTA_MB: '3' });
const { longDraft, editUntilRefused } = floodsOn(world);
const overQuota = refusal(409, 'quota_reached');
const times = (count, send) => Promise.all(Array.from({ length: count }, (_, index) => send(index)));

async function storedBy({ id }) {
  const rows = await world.context.db.selectFrom('storedBytes').select('bytes').where('userId', '=', id).execute();
  return rows.reduce((sum, { bytes }) => sum + bytes, 0);
}

describe('files', () => {
  const file = pdf('', MB - 20_000);

  test('count against many duplicates at once, which leave none behind', async () => {
    const buyer = await world.buyer();
    const draft = await world.draft(buyer);
    await buyer.upload('tender', draft.id, 'plan.pdf', file);
    const answers = await times(5, () => buyer.call('POST', `/tenders/${draft.id}/duplicate`));
    expect(statusesOf(answers)).toEqual([200, 200, 409, 409, 409]);
    expect(await buyer.tryUpload('tender', draft.id, 'more.pdf', file)).toMatchObject({
      status: 409,
      body: { code: 'quota_reached', message: expect.stringContaining('3 MB') },
    });
    expect(world.storedFiles()).toHaveLength(3);
  });

  test('stop no bid, and are freed by removing one or by time', async () => {
    const [buyer, supplier] = [await world.buyer(), await world.supplier()];
    const longTender = () => world.publish(buyer, { deadline: world.inHours(2000) });
    const first = await world.bid(supplier, await longTender());
    const files = await times(3, () => supplier.upload('bid', first.id, 'offer.pdf', file));
    const second = await world.bid(supplier, await longTender());
    const upload = () => supplier.tryUpload('bid', second.id, 'offer.pdf', file);
    expect(await upload()).toMatchObject(overQuota);

    await supplier.delete(`/attachments/${files[0].id}`);
    expect((await upload()).status).toBe(200);
    world.advance(15 * DAY);
    expect(await upload()).toMatchObject(overQuota);
    world.advance(15 * DAY);
    expect((await upload()).status).toBe(200);
  });
});

test('items and their search words count, until their draft is deleted or 30 days have passed', async () => {
  const buyer = await world.buyer();
  const draft = await longDraft(buyer, 60);
  const duplicate = () => buyer.call('POST', `/tenders/${draft.id}/duplicate`);
  expect(await untilRefused(duplicate)).toMatchObject({ ...overQuota, taken: 2 });
  const drafts = await buyer.all('/tenders');
  expect(drafts).toHaveLength(3);
  expect(await buyer.tryUpload('tender', draft.id, 'plan.pdf', pdf('', MB))).toMatchObject(overQuota);

  await buyer.delete(`/tenders/${drafts.find(({ id }) => id !== draft.id).id}`);
  expect(await untilRefused(duplicate)).toMatchObject({ ...overQuota, taken: 1 });
  world.advance(15 * DAY);
  expect(await duplicate()).toMatchObject(overQuota);
  world.advance(15 * DAY);
  expect((await duplicate()).status).toBe(200);
});

test('receipts count, yet the bid stands, and its supplier can withdraw it and bid on a long list', async () => {
  const supplier = await world.supplier();
  const [first, second] = await times(2, async () => world.listed(await world.buyer(), 1000));
  const { bid, refused } = await editUntilRefused(supplier, first);
  expect(refused).toMatchObject({ ...overQuota, taken: 10 });
  expect((await supplier.get(`/bids/${bid.id}`)).prices[0].unitPrice).toBe(11);

  const next = await world.bidLines(
    supplier,
    second,
    second.items.map(() => 1),
  );
  expect((await supplier.patch(`/bids/${next.id}`, { deliveryDays: 5 })).deliveryDays).toBe(5);
  expect((await supplier.post(`/bids/${bid.id}/withdraw`)).status).toBe('withdrawn');
});

test('contacts count, and a buyer at her quota still awards', async () => {
  const buyer = await world.buyer();
  const { tender, bids } = await world.opened(buyer, [{}]);
  const contact = () => ({ name: 'Ann', email: `${randomUUID()}@example.com`, note: 'n'.repeat(2000) });
  const add = () => buyer.call('POST', '/contacts', { contacts: Array.from({ length: 100 }, contact) });
  expect(await untilRefused(add)).toMatchObject(overQuota);
  expect((await buyer.post(`/tenders/${tender.id}/award`, { bidId: bids[0].id })).status).toBe('awarded');
});

test('small steps add up, to a little beyond the quota, and a removal is never refused', async () => {
  const buyer = await world.buyer();
  const create = () => buyer.call('POST', '/tenders', { description: '字'.repeat(3000) });
  expect(await untilRefused(create, 200)).toMatchObject(overQuota);
  expect(await storedBy(buyer)).toBeGreaterThan(3.8 * MB);
  expect(await storedBy(buyer)).toBeLessThanOrEqual(4 * MB);
  await buyer.delete(`/tenders/${(await buyer.get('/tenders')).items[0].id}`);
});

test("notifications of invitees count, and a buyer's usage is the same whoever has bid", async () => {
  const crowd = await manySuppliers(world, 199);
  async function usageWithBidOf(who) {
    const [buyer, invitee, outsider] = [await world.buyer(), await world.supplier(), await world.supplier()];
    const tender = await world.publish(buyer);
    await world.invite(buyer, tender, invitee, ...crowd);
    await world.bid({ invitee, outsider }[who], tender, { note: who });
    const before = await storedBy(buyer);
    for (const hours of [3, 4, 5, 6])
      await buyer.post(`/tenders/${tender.id}/extend`, { deadline: world.inHours(hours) });
    return (await storedBy(buyer)) - before;
  }
  const usage = await usageWithBidOf('invitee');
  expect(usage).toBeGreaterThan(4 * 200 * 300);
  expect(await usageWithBidOf('outsider')).toBe(usage);
});
