import { expect, test } from './support/fixtures';

async function withContacts(server, buyer, tender, ...names) {
  const contacts = names.map((name) => ({ name, email: `${name.split(' ')[0].toLowerCase()}@mill.example` }));
  const contactIds = (await buyer.post('/contacts', { contacts })).items.map(({ id }) => id);
  return (await buyer.post(`/tenders/${tender.id}/invite-contacts`, { contactIds })).items;
}

/** Stands in for the mail program, and gives what it was last opened with. */
async function mailProgramOf({ page }) {
  await page.evaluate(() => void (window.open = (url) => void (window.mailed = url)));
  return async () => new URL(await (await page.waitForFunction(() => window.mailed)).jsonValue());
}

test('with mail off, each dialog names who will not hear, and offers one message in Bcc with no link', async ({
  server,
  open,
}) => {
  const [buyer, asker] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer);
  for (const { url } of await withContacts(server, buyer, tender, 'Hull Mill', 'Goole Tube')) expect(url).toBeDefined();
  for (const { id } of await buyer.all(`/tenders/${tender.id}/invitees`)) await buyer.post(`/invite-links/${id}/share`);
  await asker.post(`/tenders/${tender.id}/questions`, { text: 'Is there a crane?' });
  const app = await open(buyer, `/tenders/${tender.id}`);
  const dialog = app.page.getByRole('dialog');
  for (const [button, close] of [
    ['Extend', 'Back'],
    ['Answer', 'Back'],
    ['Remind all', 'Back'],
    ['Cancel', 'Keep it'],
  ]) {
    await app.tap(button);
    await expect(dialog).toContainText(/2 invitees will not hear of this.*Goole Tube, Hull Mill/);
    await dialog.getByRole('button', { name: close }).click();
  }

  const mailed = await mailProgramOf(app);
  await app.tap('Post a notice');
  await app.fill({ Notice: 'Use gate 3.' });
  await app.tap('Write to them in Bcc');
  const { pathname, searchParams } = await mailed();
  expect([pathname, searchParams.get('bcc')]).toEqual(['', 'goole@mill.example,hull@mill.example']);
  expect(searchParams.get('body')).toContain('Use gate 3.');
  expect(searchParams.get('body')).not.toContain('http');

  const correction = await buyer.post(`/tenders/${tender.id}/follow-up`, { kind: 'correction' });
  await (await open(buyer, `/tenders/${correction.id}/edit`)).sees('2 invitees will not hear of this');
});

test('a contact that has joined can be written to, and the wrong company is taken off and not picked again', async ({
  server,
  open,
}) => {
  const [buyer, wrong] = [await server.buyer(), await server.supplier({ orgName: 'Wrong Co' })];
  const first = await server.publish(buyer, { title: 'First lot', visibility: 'closed' });
  const [{ url, contactId }] = await withContacts(server, buyer, first, 'Hull Mill');
  await wrong.post('/invite-links/claim', { token: url.split('#')[1] });
  const second = await server.publish(buyer, { title: 'Second lot', visibility: 'closed' });
  await withContacts(server, buyer, second, 'Hull Mill');

  const app = await open(buyer, `/tenders/${second.id}`);
  await app.sees('They were told in the app only.');
  const mailed = await mailProgramOf(app);
  await app.tap('Send it yourself to Wrong Co');
  const { pathname, searchParams } = await mailed();
  expect([pathname, searchParams.get('body')]).toEqual([
    'hull@mill.example',
    expect.stringContaining(`/app/tenders/${second.id}`),
  ]);

  await buyer.patch(`/contacts/${contactId}`, { supplierId: null });
  for (const title of ['First lot', 'Second lot']) {
    const next = await server.publish(buyer, { title: 'Bolts' });
    const inviting = await open(buyer, `/tenders/${next.id}/invite`);
    await inviting.tap(/same suppliers as/);
    await inviting.page.getByRole('dialog').getByText(title).click();
    await inviting.tap('Send 1 invitation');
    await expect
      .poll(() => buyer.all(`/tenders/${next.id}/invitees`))
      .toMatchObject([{ name: 'Hull Mill', supplierId: null }]);
  }

  for (const step of ['More for Wrong Co', 'Take off Wrong Co', 'Take off']) await app.tap(step);
  await app.sees('No supplier has been invited.');
  expect((await wrong.call('GET', `/tenders/${second.id}`)).status).toBe(404);
});

test.describe('with mail on', () => {
  test.use({ mailOn: true });

  test('Publish warns an unconfirmed buyer, and the list says why the mail waits', async ({ server, open }) => {
    const buyer = await server.buyer();
    const draft = await server.draft(buyer);
    await withContacts(server, buyer, draft, 'Hull Mill');
    const app = await open(buyer, `/tenders/${draft.id}/edit`);
    await app.sees('The mails to your invitees will wait until you confirm your address.');
    await app.tap('Publish');
    await expect(app.page.getByRole('group', { name: 'Hull Mill' })).toContainText(/Waiting.*until you confirm/);
  });
});
