import { expect, test } from './support/relay';

const PASTE = 'Names and addresses';

async function openBook(open, buyer) {
  const app = await open(buyer, '/suppliers');
  await app.choose('My suppliers');
  return app;
}

const bookOf = async (buyer) => (await buyer.all('/contacts')).map(({ name, email, note }) => [name, email, note]);

test('a paste shows what was understood and what was skipped before it is saved', async ({ server, open }) => {
  const buyer = await server.buyer();
  await buyer.post('/contacts', { contacts: [{ name: 'Mill', email: 'sales@mill.example', note: 'Net 30' }] });
  const app = await openBook(open, buyer);
  await app.tap('Paste a list');
  await app.fill({
    [PASTE]: 'Hull Mill\tSales@Mill.example\n上海宝山钢铁\tbao@steel.example\t<b>Coils</b>\nThe yard\t0113 496 0000',
  });
  await app.sees('2 suppliers understood', '上海宝山钢铁', '<b>Coils</b>', 'Update', '1 skipped', /“The yard/);
  expect(await bookOf(buyer)).toHaveLength(1);
  await app.tap('Save 2 suppliers');
  await app.sees('Saved 2 suppliers');
  expect(await bookOf(buyer)).toEqual([
    ['Hull Mill', 'sales@mill.example', 'Net 30'],
    ['上海宝山钢铁', 'bao@steel.example', '<b>Coils</b>'],
  ]);
  await app.search('宝山钢');
  await app.lacks('Hull Mill');
  await app.sees('bao@steel.example');
});

test('a paste outlasts a failing connection and a reload', async ({ server, relay, open }) => {
  const app = await openBook(open, await server.buyer());
  await app.sees('Keep your own suppliers here');
  await app.tap('Paste a list');
  const drops = relay.trap('POST /contacts/read', (call) => call.cut(), Infinity);
  await app.fill({ [PASTE]: 'Hull Mill <sales@mill.example>' });
  await expect(app.front.getByRole('button', { name: 'Retry' })).toBeVisible();
  drops.lift();
  await app.page.reload();
  await app.choose('My suppliers');
  await app.tap('Paste a list');
  await app.tap('Save 1 supplier');
  await app.sees('Saved 1 supplier');
  await app.tap('Paste a list');
  await expect(app.field(PASTE)).toHaveValue('');
});

test('a paste over the limit names it, and the longest is invited whole', async ({ server, open }) => {
  const buyer = await server.buyer();
  const app = await open(buyer, `/tenders/${(await server.publish(buyer)).id}/invite`);
  await app.tap('Paste a list');
  const rows = Array.from({ length: 501 }, (_, n) => `Mill ${n}\tsales@mill${n}.example`);
  await app.fill({ [PASTE]: rows.join('\n') });
  await app.sees('At most 500 addresses');
  await app.fill({ [PASTE]: rows.slice(1).join('\n') });
  await app.tap('Save 500 suppliers');
  await app.tap('Send 500 invitations');
  await app.sees('500 invited');
});

test('one supplier is added, edited and deleted', async ({ server, open }) => {
  const buyer = await server.buyer();
  await buyer.post('/contacts', { contacts: [{ name: 'Yard', email: 'yard@steel.example' }] });
  const app = await openBook(open, buyer);
  await app.tap('Add one');
  await app.fill({ Name: 'Hull Mill', Email: 'sales@mill' });
  await app.tap('Save');
  await expect(app.field('Email')).toHaveAttribute('aria-invalid', 'true');
  await app.fill({ Email: ' sales@mill.example ' });
  await app.tap('Save');

  await app.tap('Edit Hull Mill');
  await app.fill({ Email: 'yard@steel.example', Note: 'Net 30' });
  await app.tap('Save');
  await app.sees('Another of your contacts has this address.');
  await app.fill({ Email: 'desk@mill.example' });
  await app.tap('Save');
  await app.tap('Edit Yard');
  await app.tap('Delete');
  await app.sees('Delete this supplier?');
  await app.tap('Delete');
  await app.sees('Supplier deleted');
  await app.lacks('yard@steel.example');
  expect(await bookOf(buyer)).toEqual([['Hull Mill', 'desk@mill.example', 'Net 30']]);
});

test('Add one asks before it changes the entry that has the address, and says who sees what', async ({
  server,
  open,
}) => {
  const buyer = await server.buyer();
  await buyer.post('/contacts', { contacts: [{ name: 'Yard', email: 'yard@steel.example', note: 'Net 30' }] });
  const app = await openBook(open, buyer);
  await app.tap('Add one');
  await app.sees('This supplier is shown the name', 'Only you see it.');
  await app.fill({ Name: 'Kobe Steelyard', Email: 'Yard@Steel.example' });
  await app.tap('Save');
  await app.sees('yard@steel.example is in your list as “Yard”');
  await app.tap('Back');
  await expect(app.field('Name')).toHaveValue('Kobe Steelyard');
  expect(await bookOf(buyer)).toEqual([['Yard', 'yard@steel.example', 'Net 30']]);

  await app.tap('Save');
  await app.tap('Update');
  await app.sees('Supplier saved');
  expect(await bookOf(buyer)).toEqual([['Kobe Steelyard', 'yard@steel.example', 'Net 30']]);
});

test("a paste's names can come from another column, and an unclear cell is named", async ({ server, open }) => {
  const buyer = await server.buyer();
  await buyer.post('/contacts', { contacts: [{ name: 'Acme', email: 'ann@acme.example' }] });
  const app = await openBook(open, buyer);
  await app.tap('Paste a list');
  await app.sees('Each supplier is shown the name that you give it. Only you see the notes.');
  await app.fill({
    [PASTE]:
      'Vendor No., Vendor, Contact, Primary Contact Email\nV100, Acme, Ann Lee, ann@acme.example\nV101, Bar, John, john smith@bar.example',
  });
  await app.sees('1 supplier understood', '“Bar john smith@bar.example”', 'It is unclear');
  await expect(app.page.getByRole('radio', { name: 'Vendor', exact: true })).toBeChecked();
  await app.choose('Contact');
  await app.sees('Replaces the name “Acme”');
  await app.tap('Save 1 supplier');
  await app.sees('Saved 1 supplier');
  expect(await bookOf(buyer)).toEqual([['Ann Lee', 'ann@acme.example', 'V100 · Acme']]);
});

test('a contact and the account that it stands for are one row, until they are unlinked', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier({ orgName: 'Humber Steel' })];
  const { items } = await buyer.post('/contacts', { contacts: [{ name: 'The mill', email: 'sales@mill.example' }] });
  const invited = await buyer.post(`/tenders/${(await server.publish(buyer)).id}/invite-contacts`, {
    contactIds: [items[0].id],
  });
  await supplier.post('/invite-links/claim', { token: invited.items[0].url.split('#')[1] });

  const app = await open(buyer, `/tenders/${(await server.publish(buyer)).id}/invite`);
  const rows = app.page.getByRole('checkbox', { name: /The mill|Humber Steel/ });
  await app.tick('Directory');
  await app.tick(/^Humber Steel/);
  await app.tick('Directory');
  await expect(rows).toHaveText([/The mill.*Stands for Humber Steel/]);
  await expect(rows).toBeChecked();

  await app.tap('Edit The mill');
  await app.tap('Unlink');
  await app.sees('Unlink this account?');
  await app.tap('Unlink');
  await expect(rows).toHaveText([/^The mill/, /^Humber Steel/]);
  await app.lacks('Stands for');
});
