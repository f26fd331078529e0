// A supplier's hardest job: a long list, a small screen, a bad line and little time.
import { setTimeout as delay } from 'node:timers/promises';

import { MINUTE } from '@tender/models';

import { expect, test } from './support/relay';
import { installed } from './support/releases';

const phone = { viewport: { width: 360, height: 640 }, isMobile: true, hasTouch: true, serviceWorkers: 'allow' };
const LAG = 1500;
const SUBMIT = 'POST /tenders/:id/bids';

const numbers = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const fittings = numbers(1, 60).map((number) => ({
  description: `Copper press fitting for drinking water, with an EPDM seal, pattern ${number}`,
  quantity: 10,
  unit: 'pcs',
  section: `Floor ${Math.ceil(number / 20)}`,
}));
const priceOf = (number) => number + 0.25;

// `ignoreHTTPSErrors` does not cover a service worker's script.
test.use({
  launchOptions: ({ launchOptions }, provide) =>
    provide({ ...launchOptions, args: [...launchOptions.args, '--ignore-certificate-errors'] }),
});

test('price 60 lines on a phone, on a bad connection, minutes before the deadline', async ({ server, relay, open }) => {
  test.slow();
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.listed(buyer, fittings);
  await server.advance(Date.parse(tender.deadline) - server.now() - 9 * MINUTE);
  const app = await open(supplier, `/tenders/${tender.id}`, phone);
  const { page } = app;
  const minutesLeft = app.text(/^\d min \d+ s left/).last();
  const cell = (number) => app.field(`Unit price of line ${number}`);
  let isLineDown = false;
  async function setLineDown(isDown) {
    isLineDown = isDown;
    await page.context().setOffline(isDown);
  }
  async function price(lines) {
    for (const number of lines) {
      await expect(cell(number)).toBeFocused();
      await expect(cell(number)).toBeInViewport();
      await page.keyboard.type(`${priceOf(number)}\n`);
    }
  }

  await test.step('the first lines are priced on a slow line', async () => {
    await installed(app);
    relay.trap('GET .*', (call) => delay(LAG).then(() => (isLineDown ? call.cut() : call.pass())), Infinity);
    await app.tap('Bid');
    await cell(1).tap();
    await price(numbers(1, 20));
    await expect(minutesLeft).toBeInViewport();
  });

  await test.step('the line drops, and a reload without it loses nothing', async () => {
    await setLineDown(true);
    await price(numbers(21, 35));
    await app.sees(/^Offline/);
    await page.reload();
    await expect(minutesLeft).toBeInViewport();
    // A slip of the thumb.
    await app.tap('Discard it');
    await app.tap('Keep it');
    await app.sees('35 of 60 priced');
    await app.tap('Next missing');
    await price(numbers(36, 50));
    await setLineDown(false);
    await price(numbers(51, 60));
    await expect(app.field('Delivery days')).toBeFocused();
    await page.keyboard.type('5');
    await app.sees('Total 18,450.00 EUR', '60 of 60 priced');
    await app.lacks(/^Offline/);
  });

  await test.step('the first send is lost on its way', async () => {
    relay.dropBefore(SUBMIT);
    await app.tap('Send bid');
    await app.sees('Your bid is not confirmed yet');
    expect((await supplier.get(`/tenders/${tender.id}`)).myBid).toBeNull();
  });

  await test.step('the second arrives in time, but the phone learns that only after the deadline', async () => {
    const held = relay.hold(SUBMIT);
    await app.lacks(/^Offline/);
    await app.tap('Retry');
    const send = await held.first();
    await setLineDown(true);
    await send.deliver();
    send.cut();
    await app.sees(/^Offline/, 'Your bid is not confirmed yet');
    await server.passDeadline(tender);
    await setLineDown(false);
    await app.sees('Bidding has ended', '18,450.00 EUR', 'Fingerprint');
  });

  const { items } = await buyer.get(`/tenders/${tender.id}/item-prices`);
  expect(items.map(({ prices }) => prices.map(({ unitPrice }) => unitPrice))).toEqual(
    numbers(1, 60).map((number) => [priceOf(number)]),
  );
});
