import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, request } from 'node:https';
import { buffer } from 'node:stream/consumers';

import { tlsSettings } from './certificate';
import { expect, test as base } from './fixtures';

/** Matches the requests of a route that is written as the API's docs write it: `POST /bids/:id/withdraw`. */
const patternOf = (route) => new RegExp(`^${route.replaceAll(':id', '[^/]+')}(\\?|$)`);

/**
 * Stands between the browser and the server, as a network does. It keeps a request's bytes, so it can deliver them
 * after the browser has given up.
 */
async function startRelay(target) {
  const traps = new Set();
  const listener = createServer(
    { cert: readFileSync(tlsSettings.TLS_CERT), key: readFileSync(tlsSettings.TLS_KEY) },
    async (incoming, outgoing) => {
      const { method, url, headers } = incoming;
      const body = await buffer(incoming).catch(() => undefined);
      if (!body) return;
      async function deliver() {
        const [answer] = await once(request(target + url, { method, headers }).end(body), 'response');
        return { status: answer.statusCode, headers: answer.headers, bytes: await buffer(answer) };
      }
      const call = {
        deliver,
        pass: () =>
          deliver().then(
            (answer) => outgoing.writeHead(answer.status, answer.headers).end(answer.bytes),
            () => outgoing.destroy(),
          ),
        // Chromium would send a request again by itself if the line closed before any of the answer had come.
        cut: () => outgoing.socket?.end('HTTP/1.1 200 OK\r\nContent-Length: 2\r\n\r\n'),
        answer: (status) => outgoing.writeHead(status).end(),
      };
      const trap = [...traps].find(({ pattern }) => pattern.test(`${method} ${url}`));
      if (!trap) return call.pass();
      if (--trap.times === 0) traps.delete(trap);
      await trap.handle(call);
      trap.caught.push(call);
    },
  );
  // The server's Keep-Alive header is passed on, so the relay must not close an idle connection any sooner.
  listener.keepAliveTimeout = 0;
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  /** Hands the route's requests to `handle`, until `times` have come or it is lifted. */
  function trap(route, handle, times = 1) {
    const set = { pattern: patternOf(route), handle, times, caught: [] };
    traps.add(set);
    return {
      lift: () => (traps.delete(set), set.caught),
      async first() {
        await expect.poll(() => set.caught.length).toBeGreaterThan(0);
        return set.caught[0];
      },
    };
  }

  return {
    url: `https://127.0.0.1:${listener.address().port}`,
    trap,
    hold: (route, times?) => trap(route, () => undefined, times),
    dropBefore: (route) => trap(route, (call) => call.cut()),
    dropAfter: (route) => trap(route, (call) => call.deliver().then(call.cut)),
    stop: () => listener.close().closeAllConnections(),
  };
}

/** Gives the app's next request of a route a moment in place of 15 seconds. No fake clock reaches the browser's own timeout. */
export function hurryTimeout(app, route) {
  return app.page.evaluate((pattern) => {
    const { open, send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function (method, url, ...rest) {
      const { pathname } = new URL(url, location.href);
      if (pattern.test(`${method} ${pathname}`)) {
        XMLHttpRequest.prototype.open = open;
        this.send = (body) => send.call(Object.assign(this, { timeout: 1500 }), body);
      }
      open.call(this, method, url, ...rest);
    };
  }, patternOf(route));
}

export { expect };

export const test = base.extend({
  /** From here on, everyone reaches the server through it. */
  relay: async ({ server }, provide) => {
    const relay = await startRelay(server.url);
    server.url = relay.url;
    await provide(relay);
    relay.stop();
  },
});
