import { DAY } from '@tender/models';
import { describe, expect, test } from 'vitest';

import { manySuppliers } from './support/crowd';
import { pdf } from './support/files';
import { refusal, sharedWorld } from './support/world';

const world = sharedWorld();
const tokenOf = ({ url }) => ({ token: url.split('#')[1] });
const preview = (link) => world.stranger.call('POST', '/invite-links/preview', tokenOf(link));

async function scene(stage = 'publish', terms = {}) {
  const buyer = await world.buyer({ orgName: 'Hall Works', timeZone: 'Europe/Berlin' });
  const tender = await world[stage](buyer, { visibility: 'closed', deadline: world.inHours(100), ...terms });
  const contacts = [{ name: 'The Mill', email: 'sales@mill.example', note: 'Slow to pay' }];
  const [contact] = (await buyer.post('/contacts', { contacts })).items;
  const invite = async ({ id } = tender, picks = {}, headers?) =>
    (await buyer.post(`/tenders/${id}/invite-contacts`, { contactIds: [contact.id], ...picks }, headers)).items[0];
  const rows = ({ id } = tender) => buyer.all(`/tenders/${id}/invitees`, 1);
  return { buyer, tender, contact, invite, rows };
}

describe('inviting a contact', () => {
  test('gives its link once, and the same again only to a retry', async () => {
    const { buyer, tender, contact, invite, rows } = await scene();
    const link = await invite(tender, {}, { 'idempotency-key': 'once' });
    expect(link).toEqual({ contactId: contact.id, url: expect.stringContaining('/app/join#') });
    expect(await invite(tender, {}, { 'idempotency-key': 'once' })).toEqual(link);
    expect(await invite()).toEqual({ contactId: contact.id });
    expect(await rows()).toMatchObject([{ name: 'The Mill', email: contact.email, status: 'unsent', mail: null }]);
    expect(await buyer.all(`/contacts?tenderId=${tender.id}`)).toMatchObject([{ invited: true }]);
  });

  test('ignores an account at its address until that claims the link, and then goes straight there', async () => {
    const { buyer, contact, invite, rows } = await scene();
    const supplier = await world.supplier({ orgName: 'Mill & Sons', email: contact.email });
    const link = await invite();
    expect([await supplier.told(), await buyer.all('/contacts')]).toEqual([[], [contact]]);

    await supplier.post('/invite-links/claim', tokenOf(link));
    expect(await rows()).toMatchObject([{ name: 'Mill & Sons', invitedAs: 'The Mill', supplierId: supplier.id }]);
    expect(await buyer.all('/contacts')).toMatchObject([{ supplier: { id: supplier.id, orgName: 'Mill & Sons' } }]);
    const next = await world.publish(buyer, { title: 'Bolts', deadline: '2027-07-01T10:00:00Z' });
    expect(await invite(next)).toEqual({ contactId: contact.id });
    expect((await supplier.all('/notifications'))[0].message).toBe(
      'Hall Works invites you to bid on “Bolts” by 1 Jul 2027, 12:00 CEST.',
    );

    await buyer.patch(`/contacts/${contact.id}`, { supplierId: null });
    expect(await invite(next)).toHaveProperty('url');
  });

  test('from a draft waits for Publish, unseen, and can be taken back until then', async () => {
    const { buyer, tender, invite, rows } = await scene('draft');
    const [kept, dropped] = await world.suppliers(2);
    for (const supplierIds of [[kept.id], [kept.id, dropped.id]])
      expect(await invite(tender, { supplierIds })).not.toHaveProperty('url');
    const waiting = await rows();
    expect(waiting.map(({ status }) => status)).toEqual(['waiting', 'waiting', 'waiting']);
    expect([await kept.told(), await kept.all('/tenders?invited=true')]).toEqual([[], []]);
    expect(await (await world.buyer()).call('DELETE', `/invitees/${waiting[1].id}`)).toMatchObject(refusal(404));
    await buyer.delete(`/invitees/${waiting[1].id}`);

    await buyer.post(`/tenders/${tender.id}/publish`);
    expect([await kept.told(), await dropped.told()]).toEqual([['invited'], []]);
    expect(await buyer.get(`/tenders/${tender.id}/invitees`)).toMatchObject({
      items: [{ supplierId: kept.id }, { name: 'The Mill' }],
      totals: { waiting: 0, sent: 1, unsent: 1 },
    });
  });

  test.each([
    ['POST', '/cancel'],
    ['DELETE', ''],
  ])('from a draft that is given up (%s) tells nobody', async (method, path) => {
    const { buyer, tender, invite } = await scene('draft');
    const supplier = await world.supplier();
    await invite(tender, { supplierIds: [supplier.id] });
    await buyer.succeed(method, `/tenders/${tender.id}${path}`);
    expect(await supplier.told()).toEqual([]);
  });
});

describe("a link's holder", () => {
  test('reads the terms, items and files, but nothing private', async () => {
    const { buyer, invite, rows } = await scene();
    const tender = await world.listed(buyer, 2, { budget: 31_415, privateBudget: true });
    const file = await buyer.upload('tender', tender.id, 'drawing.pdf', pdf());
    const rival = await world.supplier();
    const offer = await rival.upload('bid', (await world.bidLines(rival, tender, [1, 2])).id, 'offer.pdf', pdf());
    const link = await invite(tender);

    const { body, text } = await preview(link);
    expect(body).toMatchObject({
      items: tender.items,
      attachments: [file],
      contact: { name: 'The Mill' },
      budget: null,
    });
    expect(text).not.toMatch(/Slow to pay|bidCount/);
    await world.stranger.post('/invite-links/viewed', tokenOf(link));
    expect(await rows(tender)).toMatchObject([{ status: 'viewed' }]);
    const download = ({ id }) =>
      world.stranger.call('POST', '/invite-links/file', { ...tokenOf(link), attachmentId: id });
    expect((await download(file)).bytes).toEqual(Buffer.from(pdf()));
    expect(await download(offer)).toMatchObject(refusal(404));
    await world.passDeadline(tender);
    expect(await download(file)).toMatchObject(refusal(409, 'link_expired'));
  });

  test('can decline, and still claim the link', async () => {
    const { buyer, invite, rows } = await scene();
    const link = await invite();
    for (const reason of ['Fully booked', 'Again'])
      await world.stranger.post('/invite-links/decline', { ...tokenOf(link), reason });
    expect(await rows()).toMatchObject([{ status: 'declined', reason: 'Fully booked' }]);
    expect([(await preview(link)).body.declined, await buyer.told()]).toEqual([true, ['declined']]);
    await (await world.supplier()).post('/invite-links/claim', tokenOf(link));
    expect(await rows()).toMatchObject([{ status: 'sent', reason: null }]);
  });

  test('stands in the record, also without an account', async () => {
    const { buyer, tender, invite } = await scene();
    await world.stranger.post('/invite-links/decline', { ...tokenOf(await invite()), reason: 'Fully booked' });
    await world.passDeadline(tender);
    expect((await buyer.call('GET', `/tenders/${tender.id}/record`)).text).toMatch(/The Mill.*declined.*Fully booked/s);
  });
});

describe('reaching an invitee again', () => {
  test('keeps earlier links working, unless the buyer asks for a new one', async () => {
    const { buyer, contact, invite, rows } = await scene();
    const first = await invite();
    const [{ id }] = await rows();
    const shared = await buyer.post(`/invite-links/${id}/share`);
    const reminded = await buyer.post(`/invitees/${id}/remind`);
    expect(shared.status).toBe('sent');
    for (const link of [first, shared, reminded]) expect((await preview(link)).status).toBe(200);

    await buyer.patch(`/contacts/${contact.id}`, { email: 'yard@mill.example' });
    const renewed = await buyer.post(`/invite-links/${id}/renew`);
    expect(renewed).toMatchObject({ id, email: 'yard@mill.example', status: 'sent' });
    for (const link of [first, shared, reminded])
      expect(await preview(link)).toMatchObject(refusal(409, 'link_revoked'));
    expect((await preview(renewed)).status).toBe(200);
    const other = await world.buyer();
    for (const path of [`/invite-links/${id}/share`, `/invite-links/${id}/renew`, `/invitees/${id}/remind`])
      expect(await other.call('POST', path)).toMatchObject(refusal(404));
  });

  test('is allowed once a day, for a bidder as for any other, and the bid shows only at the opening', async () => {
    const { buyer, tender, rows } = await scene();
    const suppliers = await world.suppliers(2);
    await world.invite(buyer, tender, ...suppliers);
    await world.bid(suppliers[0], tender);
    for (const [index, { id }] of (await rows()).entries()) {
      expect(await buyer.post(`/invitees/${id}/remind`)).not.toHaveProperty('hasBid');
      expect(await buyer.call('POST', `/invitees/${id}/remind`)).toMatchObject(refusal(409, 'reminded_today'));
      world.advance(DAY);
      await buyer.post(`/invitees/${id}/remind`);
      expect(await suppliers[index].told()).toEqual(['invited', 'reminded', 'reminded']);
    }
    await world.passDeadline(tender);
    expect((await rows()).map(({ hasBid }) => hasBid)).toEqual([true, false]);
  });
});

test('a new open tender is told once to each supplier of its category that wants it and is not invited', async () => {
  const [invited, quiet, ...others] = await manySuppliers(world, 450, 'Hull', true);
  const elsewhere = await world.supplier({ wantsNewTenders: true });
  await quiet.patch('/account', { wantsNewTenders: false });
  const { buyer, tender, invite } = await scene('draft', { visibility: 'open', category: 'Other' });
  await invite(tender, { supplierIds: [invited.id] });
  await buyer.post(`/tenders/${tender.id}/publish`);
  await world.publish(buyer, { visibility: 'closed', category: 'Other' });
  await Promise.all([world.sweep(), world.sweep()]);
  for (const supplier of others) expect(await supplier.told()).toEqual(['new_tender']);
  expect([await invited.told(), await quiet.told(), await elsewhere.told(tender.id)]).toEqual([['invited'], [], []]);
});

test("the purge removes a buyer's contacts, and unlinks a supplier's", async () => {
  const { buyer, contact, invite, rows } = await scene();
  const supplier = await world.supplier();
  await supplier.post('/invite-links/claim', tokenOf(await invite()));
  async function purge(account) {
    await account.post('/account/deletion');
    world.advance(14 * DAY);
    await world.sweep();
  }
  await purge(supplier);
  expect(await buyer.all('/contacts')).toEqual([contact]);
  expect(JSON.stringify(await rows())).not.toMatch(/mill/i);
  await purge(buyer);
  expect(await world.context.db.selectFrom('contacts').selectAll().where('buyerId', '=', buyer.id).execute()).toEqual(
    [],
  );
});
