import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';

test('offline, a new filter leaves the list in view, and is applied once the connection is back', async ({
  server,
  open,
}) => {
  await server.publish(await server.buyer(), { deadline: server.inHours(100) });
  const app = await open(await server.supplier());
  await app.sees('Steel tube');
  await app.page.context().setOffline(true);
  await app.tick('Ends in 24 h');
  await app.sees('This filter needs a connection', 'Steel tube');
  await app.page.context().setOffline(false);
  await app.lacks('Steel tube');
});

test('a toast leaves the title and the Offline banner clear', async ({ server, open }) => {
  const buyer = await server.buyer();
  const app = await open(buyer, `/tenders/${(await server.publish(buyer)).id}`);
  await app.sees('History');
  await app.page.context().setOffline(true);
  await app.tap('Duplicate');
  const title = await app.text('Steel tube').first().boundingBox();
  await expect
    .poll(async () => (await app.text('nothing was sent').boundingBox()).y)
    .toBeGreaterThan(title.y + title.height);
});

test('what another release cached is not drawn', async ({ server, open }) => {
  const buyer = await server.buyer();
  await server.publish(buyer);
  const app = await open(buyer);
  const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
  await expect.poll(() => app.page.evaluate(() => localStorage.cache)).toContain('Steel tube');
  await app.page.route(
    ({ pathname }) => pathname === '/tenders',
    (route) => route.abort(),
  );
  await app.page.reload();
  await app.sees('Steel tube');

  await app.page.addInitScript((now) => (localStorage.cache = localStorage.cache.replace(now, '0.0.1')), version);
  await app.page.reload();
  await app.sees('This cannot be shown');
  await app.lacks('Steel tube');
});
