import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test("the browser's Back and Forward retrace every step made by the side bar", async ({ server, open }) => {
  const buyer = await server.buyer();
  const { tender } = await server.opened(buyer, [{}]);
  const { page } = await open(buyer, `/tenders/${tender.id}`);
  const steps = [
    ['button', 'Compare Bids', 'Compare Bids'],
    ['link', /Notifications/, 'Notifications'],
    ['link', 'My Tenders', 'My Tenders'],
    ['link', /Notifications/, 'Notifications'],
    ['link', 'My Tenders', 'My Tenders'],
    ['link', tender.title, 'Tender'],
    ['link', 'Profile', 'Profile'],
  ];
  const expectPage = (title) => expect(page).toHaveTitle(new RegExp(`(^|· )${title} · Tender Management`));

  for (const [role, name, title] of steps) {
    await page.getByRole(role, { name }).click();
    await expectPage(title);
  }
  for (const [, , title] of steps.slice(0, -1).reverse()) {
    await page.goBack();
    await expectPage(title);
  }
  await expect(page.getByRole('button', { name: /^Award to/ })).toBeVisible();
  await page.goBack();
  await expectPage('Tender');
  for (const [, , title] of steps) {
    await page.goForward();
    await expectPage(title);
  }
});
