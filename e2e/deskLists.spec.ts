// The side bar, the lists as tables and the browser's tab, at a desk.
import { expect, test } from './support/fixtures';

const [DESK, PHONE] = [
  { width: 1440, height: 900 },
  { width: 390, height: 844 },
];
/** More than the server gives in one page. */
const MANY = 25;

// Without a public address, a warning about invite links takes the place of a row.
test.use({ viewport: DESK, settings: { PUBLIC_URL: 'https://tenders.example' } });

const sideBar = (app) => app.page.getByRole('navigation', { name: 'Main' });
const link = (app, name) => app.page.getByRole('link', { name, exact: true });
const current = (app) => sideBar(app).locator('[aria-current="page"]');
const rows = ({ page }) => page.getByRole('row').filter({ has: page.getByRole('rowheader') });

async function many(make) {
  const made = [];
  for (let number = 1; number <= MANY; number++) made.push(await make(number));
  return made;
}

async function expectLongTable(app, name) {
  await expect(app.page.getByRole('table', { name })).toBeVisible();
  await expect(rows(app).nth(11)).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    await rows(app).last().scrollIntoViewIfNeeded();
    await expect(rows(app).nth(MANY - 1)).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await expect(rows(app).first()).not.toBeInViewport();
  await expect(app.page.getByRole('columnheader').first()).toBeInViewport({ ratio: 1 });
}

test('the tabs stand beside every page, and leaving a form by them loses nothing', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const app = await open(buyer, `/suppliers/${supplier.id}`);
  await expect(current(app)).toHaveAccessibleName('Suppliers');
  const paths = await sideBar(app)
    .getByRole('link')
    .evaluateAll((links) => links.map((each) => each.getAttribute('href')));
  expect(paths).toEqual(['/app/tenders/new', '/app/tenders', '/app/suppliers', '/app/notifications', '/app/profile']);

  await link(app, 'Create a tender').click();
  await expect(current(app)).toHaveAccessibleName('My Tenders');
  await app.fill({ Title: 'Half a thought' });
  for (const tab of ['Profile', 'Suppliers', 'My Tenders']) {
    await link(app, tab).click();
    await expect(current(app)).toHaveAccessibleName(tab);
    await expect(app.page).toHaveTitle(`${tab} · Tender Management`);
  }
  await expect(app.page.getByRole('tab')).toHaveCount(0);
  await app.page.goBack();
  await expect(current(app)).toHaveAccessibleName('Suppliers');
  // The keyboard goes on to the tab in view, past those that were left.
  await link(app, 'Profile').press('Tab');
  await expect(app.page.locator(':focus')).toContainText('My suppliers');
  await link(app, 'Create a tender').click();
  await expect(app.field('Title')).toHaveValue('Half a thought');
});

test("a supplier has no Create, keeps a half-typed bid, and sees its tender's name in the browser's tab", async ({
  server,
  open,
}) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer, { title: 'Steel tube' });
  const app = await open(supplier, `/tenders/${tender.id}/bid`);
  await expect(app.page).toHaveTitle('Steel tube · Submit Bid · Tender Management');
  await expect(sideBar(app).getByRole('link')).toHaveText([/Browse/, /My Bids/, /Notifications/, /Profile/]);
  await app.fillBid('1200', '14');
  await link(app, 'Browse').click();
  await link(app, 'Steel tube').click();
  await expect(app.page).toHaveTitle('Steel tube · Tender · Tender Management');
  await app.tap('Bid');
  await expect(app.field('Delivery days')).toHaveValue('14');
});

test('each list is a table with a dozen rows in view, which scrolls on under its headings', async ({
  server,
  open,
}) => {
  const buyer = await server.buyer();
  const [supplier] = await many((number) => server.supplier({ orgName: `Mill ${number}` }));
  const tenders = await many((number) => server.publish(buyer, { title: `Order ${number}` }));
  for (const tender of tenders) await server.bid(supplier, tender);

  const buying = await open(buyer, `/tenders/${tenders[0].id}/invite`);
  await expectLongTable(buying, 'Suppliers to invite');
  const contacts = await many((number) => ({ name: `Yard ${number}`, email: `yard${number}@steel.example` }));
  await buyer.post('/contacts', { contacts });
  await link(buying, 'My Tenders').click();
  await expectLongTable(buying, 'My Tenders');
  await expect(buying.button('Create a tender')).toHaveCount(0);
  await rows(buying).last().click();
  await buying.sees('Terms');
  await buying.page.goBack();
  await expect(rows(buying).nth(MANY - 1)).toBeInViewport();
  await link(buying, 'Suppliers').click();
  await expectLongTable(buying, 'Directory');
  await buying.choose('My suppliers');
  await expect(buying.page).toHaveURL(/suppliers\?list=mine$/);
  await buying.page.reload();
  await expectLongTable(buying, 'My suppliers');

  const selling = await open(supplier, '/browse');
  await expectLongTable(selling, 'Tenders');
  await link(selling, 'My Bids').click();
  await expectLongTable(selling, 'My Bids');
});

test('a row opens in a new tab by a middle click or Ctrl, and in place by Enter', async ({ server, open }) => {
  const buyer = await server.buyer();
  const tender = await server.publish(buyer, { title: 'Steel tube' });
  const app = await open(buyer, '/tenders');
  // react-native-web logs a warning if the first click on a page is not a plain one.
  await link(app, 'My Tenders').click();
  for (const how of [{ button: 'middle' }, { modifiers: ['ControlOrMeta'] }]) {
    const [tab] = await Promise.all([app.page.context().waitForEvent('page'), rows(app).click(how)]);
    await expect(tab).toHaveTitle(/^Steel tube/);
    await expect(app.page).toHaveURL(/tenders$/);
    await tab.close();
  }
  const loads = [];
  app.page.on('load', (page) => loads.push(page.url()));
  await link(app, 'Steel tube').press('Enter');
  await app.sees('Terms');
  await expect(app.page).toHaveURL(new RegExp(`tenders/${tender.id}$`));
  expect(loads).toEqual([]);
});

test('a table shows the winner, narrows by search and chips, and says when it is empty or cannot be read', async ({
  server,
  open,
}) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier({ orgName: 'Alder Steel' })];
  await server.awarded(buyer, supplier);
  await server.publish(buyer, { title: 'Copper wire' });
  const app = await open(buyer, '/tenders');
  await expect(rows(app)).toHaveCount(2);
  await app.tick('Awarded');
  await expect(rows(app)).toHaveText([/Awarded.*Alder Steel.*1,500\.00/]);
  await app.search('copper');
  await app.sees('No tenders match');
  await expect(app.page.getByRole('table')).toHaveCount(0);
  await app.tick('Awarded');
  await expect(rows(app)).toHaveText([/Copper wire/]);

  await app.page.route(/\/suppliers\?/, (route) => route.abort());
  await link(app, 'Suppliers').click();
  await app.sees('This cannot be shown');
  await expect(app.button('Retry')).toBeVisible();
});

test('a row of Invite picks its supplier, and a resize closes no dialog and drops no pick', async ({
  server,
  open,
}) => {
  const buyer = await server.buyer();
  await server.supplier({ orgName: 'Alder Steel' });
  const tender = await server.publish(buyer);
  const app = await open(buyer, `/tenders/${tender.id}/invite`);
  const alder = app.page.getByRole('checkbox', { name: 'Alder Steel' });
  await rows(app).click();
  await expect(alder).toBeChecked();
  await link(app, 'Profile and reviews of Alder Steel').click();
  await expect(app.page).toHaveTitle('Alder Steel · Supplier · Tender Management');
  await app.page.goBack();

  await app.search('alder');
  await app.tap('Add one');
  for (const viewport of [PHONE, DESK]) {
    await app.page.setViewportSize(viewport);
    await expect(app.page.locator('nav')).toHaveCount(viewport === DESK ? 1 : 0);
    await expect(app.page.getByRole('dialog')).toBeVisible();
  }
  await app.page.keyboard.press('Escape');
  await expect(app.page.getByRole('searchbox')).toHaveValue('alder');
  await app.tap('Send 1 invitation');
  await expect.poll(() => buyer.all(`/tenders/${tender.id}/invitations`)).toHaveLength(1);
});

test('the unread count stands clear of the bell at every width', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  await server.invite(buyer, await server.publish(buyer, { visibility: 'closed' }), supplier);
  for (const width of [360, 768, 1440]) {
    const app = await open(supplier, '/profile', { viewport: { width, height: 900 } });
    const tab = app.page.getByLabel('1 Notifications unread');
    const bell = await tab.locator('[aria-hidden="true"]').first().boundingBox();
    const count = await tab.getByText('1', { exact: true }).boundingBox();
    expect(count.x).toBeGreaterThanOrEqual(bell.x + bell.width);
  }
});
