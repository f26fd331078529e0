import { HOUR } from '@tender/models';

import { expect, test } from './support/fixtures';
import { Keyboard } from './support/keyboard';
import { PASSWORD } from '../server/test/support/client';

test.use({ viewport: { width: 1440, height: 900 } });

async function signUp(app, role, orgName) {
  const keys = new Keyboard(app);
  await keys.use('button', 'Sign up');
  await keys.use('radio', role);
  await keys.fill({ 'Organisation name': orgName, City: 'Leeds' });
  await keys.use('button', /^Categories/);
  await keys.type('met');
  await keys.use('checkbox', 'Metals');
  await keys.press('Escape');
  await expect(app.button('Categories: Metals')).toBeFocused();
  await keys.fill({ Email: `${role}@example.com`, Password: PASSWORD });
  await keys.press('Enter');
  await expect(app.page.getByRole('navigation', { name: 'Main' })).toContainText(orgName);
  return keys;
}

test('from sign-up to a review by keyboard alone', async ({ server, open }) => {
  test.slow();
  const supplier = await signUp(await open(), 'Supplier', 'Alder');
  const buyer = await signUp(await open(), 'Buyer', 'Hall Works');

  await buyer.use('link', 'Create a tender');
  await buyer.fill({ Title: 'Steel tube', Description: 'Welded square tube in six-metre lengths.' });
  await buyer.use('button', /^Category/);
  await buyer.type('met');
  await buyer.use('radio', 'Metals');
  await buyer.fill({ Quantity: '40', Unit: 't', 'Delivery place': 'Gate 2, Leeds' });
  await buyer.use('radio', 'Closed');
  await buyer.use('button', '3 days');
  await buyer.use('button', 'Publish');
  await buyer.use('checkbox', /Alder/);
  await buyer.use('button', 'Send 1 invitation');
  await buyer.app.sees('1 invited');

  await supplier.use('link', /Steel tube/);
  await supplier.use('button', 'Bid');
  await supplier.fill({ 'Price in': '1500', 'Delivery days': '10' });
  await supplier.press('Enter');
  await supplier.app.sees('Your bid was received');

  await server.advance(73 * HOUR);
  await buyer.use('link', 'My Tenders');
  await buyer.use('link', /Steel tube/);
  await buyer.use('button', 'Compare Bids');
  await expect(buyer.app.rows).toHaveText([/Alder.*1,500\.00/]);
  await buyer.use('button', 'Award to Alder');
  await buyer.use('button', 'Award');
  await expect(buyer.app.rows).toHaveText([/Awarded/]);

  await buyer.use('link', /back$/i);
  await expect(buyer.app.button('Compare Bids')).toBeFocused();
  await buyer.use('button', 'Complete');
  await expect(buyer.app.page.getByRole('dialog')).toBeVisible();
  await buyer.use('button', 'Complete');
  await buyer.use('radio', /^4 stars/);
  await buyer.fill({ Comment: 'Sound tube, well packed.' });
  await buyer.use('button', 'Post review');
  await supplier.app.sees('Your bid won', 'Sound tube, well packed.');
});

test('a dialog starts in its first field, and Escape gives the focus back', async ({ server, open }) => {
  const buyer = await server.buyer();
  const app = await open(buyer, `/tenders/${(await server.listed(buyer, 2)).id}/edit`);
  const keys = new Keyboard(app);
  for (const [button, field] of [
    ['Edit item 1', 'Description'],
    ['Add a requirement', 'Requirement'],
  ]) {
    await keys.use('button', button);
    await expect(app.page.getByRole('dialog').getByRole('textbox', { name: field })).toBeFocused();
    await keys.press('Escape');
    await expect(app.page.getByRole('dialog')).toHaveCount(0);
    await expect(app.button(button)).toBeFocused();
  }
});

test("Enter publishes no tender, and in a dialog's search it saves no form under it", async ({ server, open }) => {
  const buyer = await server.buyer();
  const app = await open(buyer, '/tenders/new');
  await app.fillTender('Steel tube');
  await app.field('Title').press('Enter');
  await app.page.keyboard.press('End');
  await app.page.keyboard.type('s');
  await app.tap('Save draft');
  await app.sees('Only you can see this draft', 'Steel tubes');

  await app.goTo('/profile/edit');
  await app.tap(/^Categories/);
  await app.page.getByRole('searchbox').press('Enter');
  await app.tap('Done');
  await app.fill({ City: 'York' });
  await app.field('City').press('Enter');
  await app.sees('Steel tubes');
  await app.goTo('/profile');
  await app.sees('York');
});

test('the arrows move along a column of prices, in a bid and in the grid', async ({ server, open }) => {
  const buyer = await server.buyer();
  const bidder = await open(await server.supplier(), `/tenders/${(await server.listed(buyer, 3)).id}/bid`);
  await bidder.field('Unit price of line 1').press('ArrowDown');
  await expect(bidder.field('Unit price of line 2')).toBeFocused();

  const prices = Array.from({ length: 40 }, (_, index) => index + 1);
  const { tender } = await server.listOpened(buyer, 40, [prices, prices.map((price) => (price === 2 ? null : 9))]);
  const keys = new Keyboard(await open(buyer, `/tenders/${tender.id}/prices`));
  const price = (line) => keys.app.button(new RegExp(`^Item ${line} from Supplier 2`));
  await keys.reach(price(1));
  for (const line of prices.slice(2)) {
    await expect(price(line)).toBeAttached();
    await keys.press('ArrowDown');
    await expect(price(line)).toBeFocused();
  }
  await keys.press('ArrowUp');
  await expect(price(39)).toBeFocused();
  await expect(price(39)).toBeInViewport();
});
