import { expect, test } from './support/fixtures';

test('Forward does not leave a dialog over another screen', async ({ server, open }) => {
  const buyer = await server.buyer();
  const app = await open(buyer, `/tenders/${(await server.publish(buyer)).id}`);
  await app.tap('Invite');
  await expect(app.button('Invite by link')).toBeVisible();
  await app.page.goBack();
  await app.tap('Cancel');
  await app.sees('Cancel this tender?');
  await app.page.goForward();
  await expect(app.button('Invite by link')).toBeVisible();
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});

test('a tall dialog stays clear of the status bar and the home bar', async ({ server, open }) => {
  const buyer = await server.buyer();
  const { tender } = await server.opened(buyer, [{ orgName: 'Alder' }, {}]);
  const app = await open(buyer, '/', { viewport: { width: 360, height: 500 } });
  const browser = await app.page.context().newCDPSession(app.page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 60, bottom: 40 } });
  await app.goTo(`/tenders/${tender.id}/compare`);
  await app.tap('Award to Alder');
  const top = await app.front.locator('[tabindex="0"]', { hasText: 'Award to Alder' }).last().boundingBox();
  const bottom = await app.button('Award').boundingBox();
  expect(top.y).toBeGreaterThanOrEqual(60);
  expect(bottom.y + bottom.height).toBeLessThanOrEqual(460);
});

test('a dialog says when it holds earlier text, and asks for a confirmation anew', async ({ server, open }) => {
  const buyer = await server.buyer();
  const { tender } = await server.opened(buyer, [{ orgName: 'Alder', validityDays: 1 }, { price: 1600 }]);
  await server.advance(2 * 24 * 3_600_000);
  const app = await open(buyer, `/tenders/${tender.id}/compare`);
  await app.tap('Award to Alder');
  await app.tick('The supplier has confirmed');
  await app.fill({ 'Message to the others': 'Thank you all.' });
  await app.tap('Back');

  await app.tap('Award to Alder');
  await app.sees('still holds what you typed earlier');
  await expect(app.field('Message to the others')).toHaveValue('Thank you all.');
  await expect(app.page.getByRole('checkbox', { name: 'The supplier has confirmed' })).not.toBeChecked();
  await app.tap('Discard it');
  await app.tap('Discard');
  await expect(app.field('Message to the others')).toHaveValue('');
});
