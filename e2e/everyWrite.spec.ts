import { expect, hurryTimeout, test } from './support/relay';
import { needingMail, readyToWrite, untold, writes } from './support/writes';

const UNCONFIRMED = 'is not confirmed yet';

test('no write of the API is left out of this file', async ({ server }) => {
  const { paths } = await server.stranger.get('/openapi.json');
  const routes = Object.entries(paths)
    .flatMap(([path, methods]) => Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`))
    .filter((route) => !route.startsWith('GET'))
    .map((route) => route.replace(/{(\w+)}/g, ':$1'));
  expect(Object.keys({ ...writes, ...untold }).sort()).toEqual(routes.sort());
});

for (const route of Object.keys(writes)) {
  const testOf = needingMail.includes(route) ? test.extend({ mailOn: true }) : test;
  testOf(`${route} tells the truth when it is dropped or late, and happens once`, async ({ server, relay, open }) => {
    async function sendInto(trap, { isSlow = false } = {}) {
      const write = await readyToWrite(route, server, open);
      const caught = trap(route);
      if (isSlow) await hurryTimeout(write.app, route);
      await write.app.tap(write.button);
      await write.app.sees(UNCONFIRMED);
      await write.app.lacks(/nothing was sent|did not arrive/);
      return { ...write, call: await caught.first() };
    }

    async function expectDoneOnce({ app, done, held }) {
      await app.sees(done);
      await app.lacks(UNCONFIRMED);
      expect(await held()).toBe(1);
      await app.page.close();
    }

    await test.step('dropped before the server takes it', async () => {
      const write = await sendInto(relay.dropBefore);
      expect(await write.held()).toBe(0);
      await write.app.lacks(write.done);
      await write.app.tap('Retry');
      await expectDoneOnce(write);
    });

    await test.step('dropped after the server takes it', async () => {
      const checks = relay.hold('GET /write-outcome', Infinity);
      const write = await sendInto(relay.dropAfter);
      expect(await write.held()).toBe(1);
      await write.app.tap('Retry');
      await expectDoneOnce(write);
      checks.lift();
    });

    await test.step('delayed past the timeout', async () => {
      const write = await sendInto(relay.hold, { isSlow: true });
      expect(await write.held()).toBe(0);
      await write.app.lacks(write.done);
      await write.call.deliver();
      // The app finds out by itself, once there is an account to ask for.
      if (!write.as) await write.app.tap('Retry');
      await expectDoneOnce(write);
    });
  });
}
