import { DAY, DELETION_GRACE_DAYS } from '@tender/models';
import { expect, test } from 'vitest';

import { sharedWorld } from './support/world';

const world = sharedWorld();
const winnersOf = async (buyer) => (await buyer.get('/tenders')).items.map(({ winner }) => winner);

test('the list names the winner as at the opening, until its account is purged', async () => {
  const buyer = await world.buyer();
  const { tender, bids, suppliers } = await world.opened(buyer, [{ orgName: 'Alder', price: 900.1 }, {}]);
  expect(await winnersOf(buyer)).toEqual([undefined]);

  await suppliers[0].succeed('PATCH', '/account', { orgName: 'Rowan' });
  await buyer.post(`/tenders/${tender.id}/award`, { bidId: bids[0].id });
  await buyer.post(`/tenders/${tender.id}/complete`);
  expect(await winnersOf(buyer)).toEqual([{ supplierName: 'Alder', moreCount: 0, total: 900.1 }]);

  await suppliers[0].post('/account/deletion');
  world.advance(DELETION_GRACE_DAYS * DAY);
  await world.sweep();
  expect(await winnersOf(buyer)).toEqual([{ supplierName: 'Deleted supplier', moreCount: 0, total: 900.1 }]);
});

test('a split award shows its largest winner and its total, without what was struck', async () => {
  const buyer = await world.buyer();
  const { tender, bids } = await world.listOpened(buyer, 2, [
    [10, 30],
    [15, 20],
  ]);
  const award = (body) => buyer.post(`/tenders/${tender.id}/award`, body);
  const strike = ({ id }, awardId?) =>
    buyer.post(`/bids/${id}/fall-through`, { awardId, reason: 'No stock', backedOut: true });

  await award({ items: tender.items.map(({ id }, index) => ({ itemId: id, bidId: bids[index].id })) });
  expect(await winnersOf(buyer)).toEqual([{ supplierName: 'Supplier 2', moreCount: 1, total: 50 }]);
  await strike(bids[1]);
  expect(await winnersOf(buyer)).toEqual([{ supplierName: 'Supplier 1', moreCount: 0, total: 10 }]);
  const { awards } = await award({ bidId: bids[0].id });
  expect(await winnersOf(buyer)).toEqual([{ supplierName: 'Supplier 1', moreCount: 0, total: 70 }]);
  for (const { id } of awards) await strike(bids[0], id);
  expect(await winnersOf(buyer)).toEqual([undefined]);
});
