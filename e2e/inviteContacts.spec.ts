import { expect, test } from './support/fixtures';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

const rowOf = (app, name) => app.page.getByRole('group', { name, exact: true });
const tokenIn = (message) => /\/app\/join#([\w-]+)$/.exec(message)[1];

async function saveContacts(buyer, ...names) {
  const contacts = names.map((name, index) => ({ name, email: `sales+${index}@mill.example` }));
  return (await buyer.post('/contacts', { contacts })).items.map(({ id }) => id);
}

/** Stands in for the mail program, and gives the last letter that it was opened with. */
async function watchMailProgram({ page }) {
  const opened = [];
  await page.exposeFunction('noteOpened', (url) => opened.push(url));
  await page.evaluate(() => void (window.open = window.noteOpened));
  return async () => {
    await expect.poll(() => opened.length).toBe(1);
    const { pathname, searchParams } = new URL(opened.pop());
    return { to: decodeURIComponent(pathname), ...Object.fromEntries(searchParams) };
  };
}

test('six new suppliers take one paste and four taps', async ({ server, open }) => {
  const buyer = await server.buyer();
  const path = `/tenders/${(await server.publish(buyer, { visibility: 'closed' })).id}`;
  const app = await open(buyer, path, CLIPBOARD);
  const toLine =
    '"Mill, Sales" <sales@mill.example>; yard@steel.example; Goole Tube <a@goole.example>; Selby Bar <b@selby.example>; Сталь-Юг <c@stal.example>; 宝山钢铁 <d@bao.example>';
  await app.page.evaluate((text) => navigator.clipboard.writeText(text), toLine);
  const taps = await app.countTaps();

  await app.tap('Invite');
  await app.tap('Paste a list');
  await expect(app.field('Names and addresses')).toBeFocused();
  await app.page.keyboard.press('ControlOrMeta+V');
  await app.tap('Save 6 suppliers');
  await app.sees('This server sends no mail');
  await app.tap('Send 6 invitations');
  await app.sees('6 invited', '6 invitations still to send', 'Mill, Sales', 'Сталь-Юг');
  expect(await taps()).toBe(4);
  expect(await buyer.all(`${path}/invitees`)).toHaveLength(6);

  await app.tap('Invite');
  await app.tap('Paste a list');
  await app.fill({ 'Names and addresses': `${toLine}; late@comer.example` });
  await app.tap('Save 7 suppliers');
  await app.tap('Send 1 invitation');
  await app.sees('7 invited');
});

test("without mail, a row opens the buyer's own mail program, to invite, remind and send a new link", async ({
  server,
  open,
}) => {
  const [buyer, title] = [await server.buyer({ orgName: 'Hall & Söhne' }), 'Tube #4 钢管 100% &bcc=x@y.example'];
  const path = `/tenders/${(await server.publish(buyer, { title })).id}`;
  await buyer.post(`${path}/invite-contacts`, { contactIds: await saveContacts(buyer, 'Mill') });
  const works = async ({ body }) =>
    (await server.stranger.call('POST', '/invite-links/preview', { token: tokenIn(body) })).status === 200;
  const app = await open(buyer, path, { ...CLIPBOARD, timezoneId: 'Asia/Tokyo' });
  const nextLetter = await watchMailProgram(app);

  await expect(rowOf(app, 'Mill')).toContainText('Not sent');
  await app.tap('Send it yourself to Mill');
  const invitation = await nextLetter();
  expect(invitation).toEqual({
    to: 'sales+0@mill.example',
    subject: `Invitation to bid: ${title}`,
    body: expect.stringContaining(`Hall & Söhne invites you to bid on “${title}”`),
  });
  expect(invitation.body).toMatch(/\d{4}, \d\d:\d\d GMT\+9/);
  await app.tap('Copy');
  await app.sees('Copied');
  expect(tokenIn(await app.page.evaluate(() => navigator.clipboard.readText()))).toBe(tokenIn(invitation.body));
  await app.lacks('still to send');

  await app.tap('Remind Mill');
  const reminder = await nextLetter();
  expect(reminder.subject).toBe(`Reminder: ${title}`);
  expect([await works(invitation), await works(reminder)]).toEqual([true, true]);

  await app.tap('More for Mill');
  await app.tap('Send a new link to Mill');
  await app.tap('Send a new link');
  const renewal = await nextLetter();
  expect([await works(invitation), await works(renewal)]).toEqual([false, true]);

  await server.stranger.post('/invite-links/decline', { token: tokenIn(renewal.body), reason: 'No tube' });
  await app.page.reload();
  await expect(rowOf(app, 'Mill')).toContainText('Declined“No tube”');
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(tokenIn(renewal.body));
});

test('a bidder and one who only looked read alike, and each is reminded once a day', async ({ server, open }) => {
  const [buyer, bidder, other] = [
    await server.buyer(),
    await server.supplier({ orgName: 'Alder' }),
    await server.supplier({ orgName: 'Birch' }),
  ];
  const tender = await server.publish(buyer, { deadline: server.inHours(72) });
  await server.invite(buyer, tender, bidder, other);
  for (const supplier of [bidder, other]) await supplier.get(`/tenders/${tender.id}`);
  await server.bid(bidder, tender);
  const app = await open(buyer, `/tenders/${tender.id}`);
  await expect(rowOf(app, 'Alder')).toHaveText((await rowOf(app, 'Birch').textContent()).replace('Birch', 'Alder'));
  for (const name of ['Alder', 'Birch']) {
    await app.tap(`Remind ${name}`);
    await expect(rowOf(app, name)).toContainText('Reminded');
  }
  await expect(app.button(/^Remind/)).toHaveCount(0);
  await server.advance(25 * 3_600_000);
  await app.page.reload();
  await expect(app.button(/^Remind/)).toHaveText([/Remind all/, /Remind/, /Remind/]);
});

test("a draft's invitees wait for Publish, and can be taken off", async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier({ orgName: 'Alder' })];
  await saveContacts(buyer, 'Hull Mill', 'Goole Tube');
  const app = await open(buyer, '/tenders/new');
  await app.fillTender('Steel tube');
  await app.choose('Open');
  await app.lacks('must set PUBLIC_URL');
  await app.choose('Closed');
  await app.sees('must set PUBLIC_URL');
  await app.tap('Save draft');

  await app.tap('Invite');
  for (const name of ['Hull Mill', 'Goole Tube', 'Alder']) await app.tick(name);
  await app.tap('Add 3 to the draft');
  await app.tap('Take off Goole Tube');
  await app.sees('2 will be invited when you publish');
  expect(await supplier.all('/notifications')).toEqual([]);

  await app.tap('Edit and publish');
  await app.sees('Publishing invites the 2 suppliers');
  await app.tap('Publish');
  await app.sees('2 invited', '1 invitation still to send');
  await expect(rowOf(app, 'Alder')).toContainText('Sent');
});

test("an earlier tender's contacts are picked too, and picks outlast a reload and a deletion elsewhere", async ({
  server,
  open,
}) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier({ orgName: 'Alder' })];
  const [hull, goole, selby] = await saveContacts(buyer, 'Hull', 'Goole', 'Selby', 'Never asked');
  const [earlier, tender] = [await server.publish(buyer, { title: 'Last order' }), await server.publish(buyer)];
  await buyer.post(`/tenders/${earlier.id}/invite-contacts`, {
    contactIds: [hull, goole, selby],
    supplierIds: [supplier.id],
  });
  await buyer.post(`/tenders/${tender.id}/invite-contacts`, { contactIds: [hull] });
  const app = await open(buyer, `/tenders/${tender.id}/invite`);
  await app.tap('Invite the same suppliers as…');
  await app.tap(/Last order/);
  await app.sees('Picked 3 suppliers');

  await buyer.call('DELETE', `/contacts/${goole}`);
  await app.page.reload();
  await app.tap('Send 3 invitations');
  await app.sees('No longer in My suppliers, and so unpicked: Goole.');
  await app.tap('Send 2 invitations');
  await app.sees('3 invited');
  expect((await buyer.all(`/tenders/${tender.id}/invitees`)).map(({ name }) => name)).toEqual([
    'Alder',
    'Hull',
    'Selby',
  ]);
});
