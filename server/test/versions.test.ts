import { expect, test } from 'vitest';

import { pdf } from './support/files';
import { refusal, sharedWorld } from './support/world';

const world = sharedWorld();
const offer = { price: 1000, deliveryDays: 10, validityDays: 30 };
const replacing = (version) => ({ 'replaces-version': String(version) });
const overtaken = refusal(409, 'changed_meanwhile');

async function scene() {
  const [buyer, supplier] = [await world.buyer(), await world.supplier()];
  const tender = await world.publish(buyer);
  return { buyer, supplier, tender, path: `/tenders/${tender.id}` };
}

test.each([950, 1000])('an earlier edit, withdrawal or file does not replace a later save of %d', async (price) => {
  const { supplier, tender, path } = await scene();
  const bid = await world.bid(supplier, tender, offer);
  const stale = replacing(bid.version);
  await supplier.succeed('PATCH', `/bids/${bid.id}`, { price }, stale);
  expect(await supplier.call('PATCH', `/bids/${bid.id}`, { price: 900 }, stale)).toMatchObject(overtaken);
  expect(await supplier.call('POST', `/bids/${bid.id}/withdraw`, {}, stale)).toMatchObject(overtaken);
  expect(await supplier.tryUpload('bid', bid.id, 'old.pdf', pdf(), stale)).toMatchObject(overtaken);
  expect((await supplier.get(path)).myBid).toMatchObject({ price, status: 'submitted', attachments: [] });
});

test('a stalled first bid does not come back after a withdrawal', async () => {
  const { supplier, path } = await scene();
  const first = replacing((await supplier.get(path)).bidVersion);
  await supplier.post(`/bids/${(await supplier.post(`${path}/bids`, offer, first)).id}/withdraw`);
  expect(await supplier.call('POST', `${path}/bids`, offer, first)).toMatchObject(overtaken);
  const again = await supplier.post(`${path}/bids`, offer, replacing((await supplier.get(path)).bidVersion));
  expect(again.status).toBe('submitted');
});

test("an earlier edit or cancel does not undo a later step on a tender, and a bid is no step of the buyer's", async () => {
  const { buyer, supplier, tender, path } = await scene();
  const stale = replacing(tender.version);
  const { version } = await buyer.succeed('PATCH', path, { quantity: 50 }, stale);
  expect(await buyer.call('PATCH', path, { quantity: 45 }, stale)).toMatchObject(overtaken);
  expect(await buyer.call('POST', `${path}/cancel`, {}, stale)).toMatchObject(overtaken);
  await world.bid(supplier, tender);
  expect(await buyer.get(path)).toMatchObject({ quantity: 50, status: 'published', version });
});

test('a buyer never learns how often a bid was edited', async () => {
  const buyer = await world.buyer();
  const { bids } = await world.opened(buyer, [{}]);
  expect(await buyer.get(`/bids/${bids[0].id}`)).not.toHaveProperty('version');
});

test('the outcome of a write can be asked for, by its sender alone, and a repeated edit changes nothing', async () => {
  const { buyer, supplier, tender } = await scene();
  const bid = await world.bid(supplier, tender);
  const key = { 'idempotency-key': 'an edit' };
  const outcome = (account) => account.succeed('GET', '/write-outcome', undefined, key);
  expect(await outcome(supplier)).toEqual({ taken: false });
  await supplier.succeed('PATCH', `/bids/${bid.id}`, { price: 900 }, key);
  expect([await outcome(supplier), await outcome(buyer)]).toEqual([{ taken: true }, { taken: false }]);
  await supplier.patch(`/bids/${bid.id}`, { price: 950 });
  expect(await supplier.succeed('PATCH', `/bids/${bid.id}`, { price: 900 }, key)).toMatchObject({ price: 950 });
});

test('a repeated Make link gives the same link, and it works', async () => {
  const { buyer, supplier, path } = await scene();
  const make = () => buyer.post(`${path}/invite-links`, { label: 'A mill' }, { 'idempotency-key': 'link' });
  const [first, second] = [await make(), await make()];
  expect(second).toEqual(first);
  expect(await buyer.all(`${path}/invite-links`)).toHaveLength(1);
  expect(await supplier.post('/invite-links/claim', { token: second.token })).toMatchObject({ status: 'sent' });
});

test('one save of the terms and two files is told once', async () => {
  const { buyer, supplier, tender, path } = await scene();
  await world.invite(buyer, tender, supplier);
  const save = { 'save-id': 'one save' };
  await buyer.succeed('PATCH', path, { quantity: 50 }, save);
  for (const name of ['a.pdf', 'b.pdf']) await buyer.tryUpload('tender', tender.id, name, pdf(), save);
  expect(await supplier.told()).toEqual(['invited', 'edited']);
  expect(await supplier.get(path)).toMatchObject({ termsVersion: 4 });
});

test('whoever asked or withdrew hears of an extension, a corrected answer and a cancellation', async () => {
  const { buyer, supplier: asker, tender, path } = await scene();
  const leaver = await world.supplier();
  const question = await asker.post(`${path}/questions`, { text: 'Two lots?' });
  expect(await buyer.call('PATCH', `/questions/${question.id}/answer`, { text: 'No.' })).toMatchObject(refusal(409));
  await buyer.post(`/questions/${question.id}/answer`, { text: 'Yes.' });
  await leaver.post(`/bids/${(await world.bid(leaver, tender)).id}/withdraw`);
  await buyer.post(`${path}/extend`, { deadline: world.inHours(9) });
  await buyer.patch(`/questions/${question.id}/answer`, { text: 'No.' });
  expect(await leaver.all(`${path}/questions`)).toMatchObject([{ answer: 'No.', correctedAt: world.inHours(0) }]);
  await buyer.post(`${path}/cancel`);
  expect(await leaver.told()).toEqual(['extended', 'answer_corrected', 'cancelled']);
  expect(await asker.told()).toEqual(['answered', 'extended', 'answer_corrected', 'cancelled']);
});

test('a refused invitation names the supplier that caused it', async () => {
  const { buyer, supplier, tender } = await scene();
  const leaving = await world.supplier({ orgName: 'Leaving Ltd' });
  await leaving.post('/account/deletion');
  await expect(world.invite(buyer, tender, supplier, leaving)).rejects.toThrow('Not in the directory: Leaving Ltd.');
});
