import { DAY } from '@tender/models';
import readXlsxFile from 'read-excel-file/node';
import { expect, test, vi } from 'vitest';

import { refusal, sharedWorld } from './support/world';

const world = sharedWorld();

const printed = async (buyer, { id }, query = '') => (await buyer.call('GET', `/tenders/${id}/record?${query}`)).text;

/** Each sheet's rows: by their labels in Decision and Terms, and as objects by the header in the others. */
async function sheetsAt(reader, path) {
  const { bytes } = await reader.call('GET', path);
  const read = ({ sheet, data }) =>
    ['Decision', 'Terms', 'Order'].includes(sheet)
      ? Object.fromEntries(data)
      : data.slice(1).map((row) => Object.fromEntries(data[0].map((name, column) => [name, row[column]])));
  return Object.fromEntries((await readXlsxFile(bytes)).map((each) => [each.sheet, read(each)]));
}

const sheetsOf = (buyer, { id }, query = '') => sheetsAt(buyer, `/tenders/${id}/record?format=xlsx&${query}`);

test("the record holds real numbers, and users' text as text", async () => {
  const buyer = await world.buyer();
  const offers = [
    { orgName: '=1+1', price: 999_999_999_999.99 },
    { orgName: '<b>Acme</b>', price: 1234.56, note: '<script>' },
  ];
  const title = 'توريد أنابيب PVC مقاس 110';
  const { tender, bids } = await world.opened(buyer, offers, { title });
  await buyer.post(`/tenders/${tender.id}/award`, { bidId: bids[0].id, reason: '@SUM(A1) & more' });
  // As an earlier release could store it.
  await world.context.db.updateTable('bids').set({ note: 'One\vTwo\u0001' }).where('id', '=', bids[0].id).execute();

  const sheets = await sheetsOf(buyer, tender);
  expect(sheets.Bids).toMatchObject([
    { Supplier: '<b>Acme</b>', City: 'Leeds', 'Price (EUR)': 1234.56, Result: 'Lost' },
    { Supplier: '=1+1', 'Price (EUR)': 999_999_999_999.99, Result: 'Awarded' },
  ]);
  expect(sheets.Decision.Reason).toBe('@SUM(A1) & more');
  expect(sheets.Decision).not.toHaveProperty('Validity');
  expect(sheets.Receipts).toMatchObject([{ Fingerprint: bids[1].receipt.fingerprint }, { Note: 'One\nTwo' }]);

  const page = await printed(buyer, tender, 'timeZone=Asia/Tokyo');
  expect(page).not.toMatch(/<b>|<script/);
  for (const part of [
    '&lt;b&gt;Acme&lt;/b&gt;',
    '999,999,999,999.99',
    bids[0].receipt.fingerprint,
    'GMT+9',
    'Bids opened',
    `<h1>${tender.reference} \u2068${title}\u2069</h1>`,
  ])
    expect(page).toContain(part);
  expect(await buyer.call('GET', `/tenders/${tender.id}/record?timeZone=Mars`)).toMatchObject(refusal(400));
});

test('the record is refused while sealed, and for ever after an early cancel', async () => {
  const buyer = await world.buyer();
  const tender = await world.publish(buyer);
  const record = () => buyer.call('GET', `/tenders/${tender.id}/record?format=html`);
  expect(await record()).toMatchObject(refusal(403, 'sealed'));
  await buyer.post(`/tenders/${tender.id}/cancel`);
  await world.passDeadline(tender);
  await world.sweep();
  expect(await record()).toMatchObject(refusal(403, 'sealed'));
});

test('everyone keeps the name and city of the opening, until the account is deleted', async () => {
  const people = await Promise.all([
    world.buyer({ orgName: 'Old Buyer', city: 'Oldham' }),
    world.supplier({ orgName: 'Mistyped' }),
    world.supplier({ orgName: 'Old Invitee', city: 'Oldbury' }),
  ]);
  const [buyer, winner, invitee] = people;
  const tender = await world.publish(buyer);
  const path = `/tenders/${tender.id}`;
  await world.invite(buyer, tender, invitee);
  const bid = await world.bid(winner, tender);
  await winner.patch('/account', { orgName: 'Old Winner', city: 'Oldcastle' });
  await world.passDeadline(tender);
  await buyer.post(`${path}/award`, { bidId: bid.id });
  const record = await printed(buyer, tender);
  for (const name of ['Old Buyer', 'Oldham', 'Old Winner', 'Oldcastle', 'Old Invitee', 'Oldbury'])
    expect(record).toContain(name);

  for (const account of people) await account.patch('/account', { orgName: 'Renamed', city: 'Moved' });
  expect(await printed(buyer, tender)).toBe(record);
  const screens = () => Promise.all(['', '/bids', '/invitations'].map((part) => buyer.get(path + part)));
  expect(JSON.stringify([await screens(), await winner.get(path)])).not.toMatch(/Renamed|Moved/);

  for (const supplier of [winner, invitee]) await supplier.post('/account/deletion');
  expect((await screens())[1].items[0].supplier).toMatchObject({ leaving: true, deleted: false });
  world.advance(14 * DAY);
  await world.sweep();
  expect(await screens()).toMatchObject([
    { award: { supplierName: 'Deleted supplier', supplierCity: '', supplierDeleted: true } },
    { items: [{ supplier: { orgName: 'Deleted supplier', leaving: false, deleted: true } }] },
    { items: [{ supplier: { orgName: 'Deleted supplier', city: '' } }] },
  ]);

  await buyer.post('/account/deletion');
  world.advance(14 * DAY);
  await world.sweep();
  expect(
    await world.context.db.selectFrom('parties').selectAll().where('purchaseId', '=', tender.id).execute(),
  ).toEqual([]);
});

test('a winner learns that its buyer was deleted', async () => {
  const [buyer, winner] = [await world.buyer(), await world.supplier()];
  const tender = await world.awarded(buyer, winner);
  await buyer.post('/account/deletion');
  world.advance(14 * DAY);
  await world.sweep();
  expect((await winner.get(`/tenders/${tender.id}`)).buyer).toEqual({
    orgName: 'Deleted buyer',
    city: '',
    deleted: true,
  });
});

test('screen and record both give the ratings and on-time shares of the award, whatever comes later', async () => {
  const buyer = await world.buyer();
  const { tender, suppliers, bids } = await world.opened(buyer, [{ price: 900 }, { price: 1000, validityDays: 45 }]);
  const path = `/tenders/${tender.id}`;
  await world.reviewed(buyer, suppliers[1], { stars: 3 }, { onTime: true });
  await buyer.post(`${path}/award`, { bidId: bids[0].id });
  await buyer.post(`${path}/complete`, { onTime: true });
  await buyer.post(`${path}/review`, { stars: 5 });
  await world.reviewed(buyer, suppliers[1], { stars: 1 }, { onTime: false });

  expect((await buyer.get(`${path}/bids?sort=rating`)).items.map(({ supplier }) => supplier)).toMatchObject([
    { orgName: 'Supplier 2', ratingAvg: 3, ratingCount: 1, onTimeShare: 1 },
    { orgName: 'Supplier 1', ratingCount: 0, onTimeShare: null },
  ]);
  expect((await sheetsOf(buyer, tender, 'sort=rating')).Bids).toMatchObject([
    { Supplier: 'Supplier 2', 'Rating at award': 3, Reviews: 1, 'On time (%)': 100, 'Validity days': 45 },
    { Supplier: 'Supplier 1', 'Rating at award': 'No reviews', 'On time (%)': null },
  ]);
});

test('the record flags an expired bid, and says that it was awarded as such', async () => {
  const buyer = await world.buyer();
  const { tender, bids } = await world.opened(buyer, [{ validityDays: 1 }]);
  world.advance(DAY + 1);
  expect(await printed(buyer, tender)).toContain('Fastest, Expired');
  const { award } = await buyer.post(`/tenders/${tender.id}/award`, { bidId: bids[0].id, acceptExpired: true });
  expect(award.acceptedExpired).toBe(true);
  expect(await printed(buyer, tender)).toContain('The bid had expired, and the buyer accepted it');
});

test('after a cancellation, no bid reads as submitted', async () => {
  const buyer = await world.buyer();
  const { tender } = await world.opened(buyer, [{}]);
  await buyer.post(`/tenders/${tender.id}/cancel`);
  expect(await sheetsOf(buyer, tender)).toMatchObject({
    Bids: [{ Result: 'Tender cancelled' }],
    Decision: { 'Awarded to': 'No award: the tender was cancelled' },
  });
});

test('the invite list says who has bid, but only once the bids are opened', async () => {
  const [buyer, suppliers] = [await world.buyer(), await world.suppliers(2)];
  const tender = await world.publish(buyer);
  const { items } = await world.invite(buyer, tender, ...suppliers);
  for (const [index, supplier] of suppliers.entries())
    await supplier.post(`/invitations/${items[index].id}/decline`, {});
  await world.bid(suppliers[0], tender);
  await suppliers[1].post(`/bids/${(await world.bid(suppliers[1], tender)).id}/withdraw`);
  const whoHasBid = async () => (await buyer.all(`/tenders/${tender.id}/invitations`)).map(({ hasBid }) => hasBid);
  expect(await whoHasBid()).toEqual([undefined, undefined]);

  await world.passDeadline(tender);
  expect(await whoHasBid()).toEqual([true, false]);
  expect((await sheetsOf(buyer, tender)).Invitees).toMatchObject([{ Status: 'has bid' }, { Status: 'declined' }]);
});

test('a long history is written whole and in order, though read in slices and formatted in another thread', async () => {
  const buyer = await world.buyer();
  const { tender } = await world.opened(buyer, [{}]);
  await world.sweep();
  const added = Array.from({ length: 2500 }, (_, index) => ({
    tenderId: tender.id,
    event: index % 3 ? 'bid_received' : 'bid_withdrawn',
    at: world.now(),
  }));
  await world.context.db.insertInto('history').values(added).execute();

  const formatted = vi.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');
  const { 'Tender history': History } = await sheetsOf(buyer, tender);
  expect(formatted).not.toHaveBeenCalled();
  formatted.mockRestore();
  expect(History.map(({ Event }) => Event)).toEqual([
    ...['Published', 'Bid received', 'Bids opened'],
    ...added.map(({ event }) => (event === 'bid_received' ? 'Bid received' : 'Bid withdrawn')),
  ]);
  expect((await printed(buyer, tender)).match(/Bid (received|withdrawn)/g)).toHaveLength(2501);
});

test('the record says which receipt was made after a password reset', async () => {
  const buyer = await world.buyer();
  const { tender, bids } = await world.opened(buyer, [{ price: 900 }, { price: 1000 }]);
  const passwordResetAt = Date.parse('2027-02-03T04:05:06Z');
  await world.context.db.updateTable('bids').set({ passwordResetAt }).where('id', '=', bids[1].id).execute();
  const { Receipts } = await sheetsOf(buyer, tender);
  expect(Receipts.map((row) => row['Made after a password reset on'])).toEqual([null, '3 Feb 2027, 04:05:06 UTC']);
});

test("a split's record holds the grid in number cells, and each winner's order holds its own lines alone", async () => {
  const buyer = await world.buyer();
  const list = [
    { description: '=Bolts', quantity: 3, section: 'Fixings' },
    { description: 'Nuts', quantity: 2.5, section: 'Fixings' },
    { description: 'Crate', quantity: 1 },
  ];
  const { tender, bids, suppliers } = await world.listOpened(buyer, list, [
    [0.335, 4, 9],
    [null, 0.4, null],
  ]);
  const items = [0, 1].map((index) => ({ itemId: tender.items[index].id, bidId: bids[index].id }));
  await buyer.post(`/tenders/${tender.id}/award`, { items, reason: 'Private thoughts' });

  const sheets = await sheetsOf(buyer, tender);
  const [first, second] = ['Supplier 1, Leeds', 'Supplier 2, Leeds'];
  expect(
    sheets.Items.map((row) => [
      row.Description,
      row['Awarded to'],
      row[`${first}: total`],
      row[`${second}: unit price`],
    ]),
  ).toEqual([
    ['Fixings', null, null, null],
    ['=Bolts', first, 1.01, null],
    ['Nuts', second, 10, 0.4],
    ['Subtotal: Fixings', null, 11.01, '1 of 2'],
    ['Crate', 'Not bought', 9, null],
    ['Total', null, 20.01, '1 of 3'],
  ]);
  expect(sheets).toMatchObject({
    Decision: { 'Price (EUR)': 2.01, Items: '2 of 3' },
    Awards: [
      { 'Awarded to': 'Supplier 1', 'Price (EUR)': 1.01 },
      { 'Awarded to': 'Supplier 2', 'Price (EUR)': 1 },
    ],
    Bids: [{ 'Items priced': '3 of 3' }, { 'Items priced': '1 of 3', 'Above lowest': null }],
    Baskets: [{ 'Total (EUR)': 20.01 }, { 'Total (EUR)': 11.01, 'Saving over the first': 9 }],
    'Line notes': [
      { 'No.': 2, Flag: 'Far above the others' },
      { 'No.': 2, Flag: 'Far below the others' },
    ],
  });
  expect(await printed(buyer, tender)).toContain('<td class="number strong">1.01</td>');

  const path = `/bids/${bids[0].id}/order`;
  const order = await sheetsAt(suppliers[0], `${path}?format=xlsx`);
  expect(order.Items.map((row) => [row.Description, row['Unit price'], row['Total (EUR)']])).toEqual([
    ['Fixings', null, null],
    ['=Bolts', 0.335, 1.01],
    ['Total', null, 1.01],
  ]);
  expect(await sheetsAt(buyer, `${path}?format=xlsx`)).toEqual(order);
  expect((await suppliers[0].call('GET', path)).text).not.toMatch(/Supplier 2|Nuts|Private/);
  expect(await suppliers[1].call('GET', path)).toMatchObject(refusal(404));
});

test('a printed record describes each item once, however many bids there are', async () => {
  const buyer = await world.buyer();
  const description = `Bolts ${'of a very particular kind '.repeat(20)}with a last word`;
  const rows = Array.from({ length: 9 }, (_, index) => [index + 1]);
  const { tender } = await world.listOpened(buyer, [{ description, quantity: 2 }], rows);
  const page = await printed(buyer, tender);
  expect(page.match(/with a last word/g)).toHaveLength(1);
  expect(page.match(/Bolts of a very/g)).toHaveLength(3);
  expect(page).toContain('<td class="number">18.00</td>');
});

test('a record past its limit is refused before any work, with what does work', async () => {
  const buyer = await world.buyer();
  const { tender } = await world.listOpened(buyer, 1000, [Array(1000).fill(1)]);
  const withBids = async (bidCount, format) => {
    await world.context.db.updateTable('tenders').set({ bidCount }).where('id', '=', tender.id).execute();
    return buyer.call('GET', `/tenders/${tender.id}/record?format=${format}`);
  };
  expect((await withBids(250, 'html')).status).toBe(200);
  expect((await withBids(251, 'html')).body).toMatchObject({ message: expect.stringContaining('Export it to Excel') });
  expect((await withBids(1000, 'xlsx')).status).toBe(200);
  expect((await withBids(1001, 'xlsx')).body).toMatchObject({ message: expect.stringContaining('on its page') });
});
