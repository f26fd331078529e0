import { expect, test } from './support/fixtures';

const [DESK, TABLET] = [1024, 1023];

test.use({ viewport: { width: DESK, height: 900 } });

/** Goes below a desk's width and back, typing on at each width, which works only if the field keeps the focus too. */
async function typeWhileResizing(app, label, parts = ['One', ' two', ' three']) {
  await app.field(label).fill(parts[0]);
  for (const [index, width] of [TABLET, DESK].entries()) {
    await app.page.setViewportSize({ width, height: 900 });
    await expect(app.page.getByRole('navigation', { name: 'Main' })).toHaveCount(width === DESK ? 1 : 0);
    await app.page.keyboard.type(parts[index + 1]);
  }
  await expect(app.field(label)).toHaveValue(parts.join(''));
  // A form that was drawn afresh would say this.
  await app.lacks('still holds');
}

test("a tender's page has two columns at a desk, and one below it", async ({ server, open }) => {
  const buyer = await server.buyer();
  const app = await open(buyer, `/tenders/${(await server.listed(buyer, 2)).id}`);
  const places = () =>
    Promise.all(
      ['Invitations', 'Terms', 'Items', 'History'].map((name) => app.page.getByRole('heading', { name }).boundingBox()),
    );
  await app.sees('Where it stands');
  const [invitations, terms, items, history] = await places();
  expect([items.x, history.x]).toEqual([terms.x, invitations.x]);
  expect(invitations.x).toBeGreaterThan(terms.x);

  await app.page.setViewportSize({ width: TABLET, height: 900 });
  await app.lacks('Where it stands');
  const stacked = await places();
  expect(new Set(stacked.map(({ x }) => x)).size).toBe(1);
  expect(stacked).toEqual([...stacked].sort((a, b) => a.y - b.y));
});

test('resizing loses nothing that a buyer types', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer);
  await supplier.post(`/tenders/${tender.id}/questions`, { text: 'Is it galvanised?' });
  const app = await open(buyer, '/tenders/new');
  await typeWhileResizing(app, 'Title');
  await typeWhileResizing(app, 'Unit');
  await typeWhileResizing(app, 'Budget', ['1', '2', '3']);

  await app.goTo(`/tenders/${tender.id}`);
  await app.tap('Answer');
  await typeWhileResizing(app, 'Answer');
  await app.page.keyboard.press('Escape');
  await app.tap('Cancel');
  await typeWhileResizing(app, /^Reason/);
});

test('resizing loses nothing that a supplier types', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  await server.reviewed(buyer, supplier, { stars: 4 });
  const [plain, listed] = [await server.publish(buyer), await server.listed(buyer, 3)];
  const { token } = await buyer.post(`/tenders/${plain.id}/invite-links`, { label: 'Alder' });
  const app = await open(supplier, `/tenders/${plain.id}/bid`);
  await typeWhileResizing(app, 'Note');
  await app.goTo(`/tenders/${listed.id}/bid`);
  await typeWhileResizing(app, 'Unit price of line 2', ['1', '2', '3']);

  for (const [path, button, field] of [
    [`/tenders/${plain.id}`, 'Ask a question', 'Question'],
    [`/suppliers/${supplier.id}`, /^Reply/, /reply/i],
    [`/join#${token}`, 'Decline to bid', /^Reason/],
  ]) {
    await app.goTo(path);
    await app.tap(button);
    await typeWhileResizing(app, field);
  }
});
