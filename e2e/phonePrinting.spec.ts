import { expect, test } from './support/fixtures';

const MARKUP = '<img src=x onerror=alert(1)> & Co';

async function comparisonOnPhone(server, open) {
  const buyer = await server.buyer();
  const { tender } = await server.opened(buyer, [{ orgName: MARKUP }]);
  const app = await open(buyer, `/tenders/${tender.id}/compare`, { isMobile: true, hasTouch: true });
  return { app, tender };
}

/** Gives the new tab, and the call for the record, which is held until the tab has opened. */
async function tapPrint(app) {
  const calls = [];
  await app.page.route(/\/record\?/, (route) => calls.push(route));
  const [tab] = await Promise.all([app.page.waitForEvent('popup'), app.tap('Print record')]);
  await expect(tab.getByText('Loading…')).toBeVisible();
  await expect.poll(() => calls.length).toBe(1);
  return { tab, call: calls[0] };
}

test('on a phone the record opens in a tab of its own, where text stays text', async ({ server, open }) => {
  const { app, tender } = await comparisonOnPhone(server, open);
  const { tab, call } = await tapPrint(app);
  await call.continue();
  await expect(tab.getByRole('cell', { name: MARKUP }).first()).toBeVisible();
  await expect(tab).toHaveTitle(`${tender.reference} record`);
  await expect(app.page.locator('iframe')).toHaveCount(0);

  await tab.evaluate(() => {
    window.calls = [];
    window.print = () => window.calls.push('print');
    document.body.append(Object.assign(document.createElement('script'), { text: 'calls.push("script")' }));
  });
  const button = tab.getByRole('button', { name: 'Print or save as PDF' });
  await button.click();
  expect(await tab.evaluate(() => window.calls)).toEqual(['print']);
  await tab.emulateMedia({ media: 'print' });
  await expect(button).toBeHidden();
});

test('a record that cannot be fetched closes its tab, and a blocked tab is explained', async ({ server, open }) => {
  const { app } = await comparisonOnPhone(server, open);
  const { tab, call } = await tapPrint(app);
  await Promise.all([tab.waitForEvent('close'), call.abort()]);

  await app.page.evaluate(() => (window.open = () => null));
  await app.tap('Print record');
  await app.sees('Your browser blocked the new tab');
});
