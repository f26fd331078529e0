import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { join } from 'node:path';

import { describe, expect, onTestFinished, test } from 'vitest';

import { Client, PASSWORD } from '../support/client';
import { launchServer, runCli } from '../support/launch';

async function launch(settings?) {
  const server = await launchServer(settings);
  onTestFinished(server.dispose);
  return server;
}

/** Always to loopback, whatever the server listens on. */
async function ask(client, server, options = {}) {
  const [response] = await once(
    client.get({ host: '127.0.0.1', port: new URL(server.url).port, path: '/health', agent: false, ...options }),
    'response',
  );
  return response.resume();
}

test('off loopback it speaks only HTTPS, under a local authority that lasts', async () => {
  const server = await launch({ HOST: '0.0.0.0' });
  const authority = join(server.dataDir, 'tls/authority.crt');
  const ca = readFileSync(authority);
  await expect.poll(() => server.log).toContain(authority);
  await expect(ask(http, server)).rejects.toThrow();
  await expect(ask(https, server)).rejects.toThrow(/certificate/);

  await server.stop();
  await server.start();
  expect(await ask(https, server, { ca })).toMatchObject({
    statusCode: 200,
    headers: { 'strict-transport-security': expect.stringContaining('max-age') },
  });
});

test('behind a proxy, only what the proxy got by HTTPS is answered', async () => {
  const server = await launch({ TRUST_PROXY: '127.0.0.2' });
  const status = async (localAddress, proto, path = '/health') =>
    (await ask(http, server, { localAddress, path, headers: proto && { 'x-forwarded-proto': proto } })).statusCode;
  expect(await status('127.0.0.2', 'https')).toBe(200);
  const refused = [
    ['127.0.0.2', 'http'],
    ['127.0.0.2'],
    ['127.0.0.1', 'https'],
    ...['/app/', '/docs', '/openapi.json'].map((path) => ['127.0.0.2', 'http', path]),
  ];
  for (const attempt of refused) expect(await status(...attempt), attempt.join()).toBe(403);
});

test('the web app has a content security policy, and other origins get in only when named', async () => {
  const allowed = async (server) =>
    (await ask(http, server, { headers: { origin: 'https://tools.example.com' } })).headers[
      'access-control-allow-origin'
    ];
  const server = await launch();
  const page = await server.stranger.call('GET', '/');
  expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
  const script = await ask(http, server, {
    path: /src="([^"]+)"/.exec(page.text)[1],
    headers: { 'accept-encoding': 'br' },
  });
  expect(script.headers).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
    'x-content-type-options': 'nosniff',
  });
  expect((await server.stranger.call('GET', '/docs')).text).toContain('Tender Management API');
  for (const path of ['/app/assets/%2e%2e/%2e%2e/server/cli.js', '/app/assets/missing.js', '/app/%00', '/app/%zz']) {
    expect(Math.floor((await ask(http, server, { path })).statusCode / 100), path).toBe(4);
  }

  expect(await allowed(server)).toBeUndefined();
  expect(await allowed(await launch({ CORS_ORIGINS: 'https://tools.example.com' }))).toBe('https://tools.example.com');
});

test.each([
  ['PORT', 'eighty'],
  ['TLS_CERT', 'cert.pem'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['PUBLIC_URL', 'http://tenders.example.com'],
  ['PUBLIC_URL', 'tenders'],
  ['DATABASE_URL', 'mysql://127.0.0.1/tenders'],
  ['RATE_LIMITS', 'no'],
  ['CORS_ORIGINS', '*'],
  ['S3_URL', 'https://127.0.0.1/bucket'],
  ['DATA_DIR', '/dev/null/data'],
])('%s=%s stops the start, by name and with no stack trace', (name, value) => {
  const { status, stderr } = runCli(['serve'], { [name]: value });
  expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringContaining(name) });
  expect(stderr).not.toMatch(/^\s+at /m);
});

describe('rate limits', () => {
  async function scene() {
    const server = await launch({ RATE_LIMITS: 'on', TRUST_PROXY: '127.0.0.1' });
    const from = (address, session?) => (method, path, body?) =>
      new Client(server, session).call(method, path, body, {
        'x-forwarded-proto': 'https',
        'x-forwarded-for': address,
      });
    const signUp = async (email) =>
      (
        await from('192.0.2.1')('POST', '/auth/signup', {
          email,
          password: PASSWORD,
          role: 'supplier',
          orgName: 'A',
          categories: ['Other'],
          city: 'B',
        })
      ).body;
    return { from, sessions: [await signUp('ann@example.com'), await signUp('bob@example.com')] };
  }

  test("wrong passwords lock out the guesser, not the account's owner or a colleague", async () => {
    const { from, sessions } = await scene();
    const signIn = (address, email, password = PASSWORD) => from(address)('POST', '/auth/login', { email, password });
    for (let right = 0; right < 12; right++) expect((await signIn('192.0.2.9', 'ann@example.com')).status).toBe(200);
    const guesses = await Promise.all(
      Array.from({ length: 15 }, () => signIn('192.0.2.9', 'ANN@example.com', 'a wrong guess')),
    );
    expect(guesses.filter(({ status }) => status === 400)).toHaveLength(10);

    const locked = await signIn('192.0.2.9', 'ann@example.com');
    expect([locked.status, locked.body.message, locked.headers.has('retry-after')]).toEqual([
      429,
      expect.stringContaining('at most 10 in 10 min'),
      true,
    ]);
    const unaffected = [
      await signIn('192.0.2.1', 'ann@example.com'),
      await signIn('192.0.2.9', 'bob@example.com'),
      await from('192.0.2.9', sessions[0])('GET', '/account'),
    ];
    expect(unaffected.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  test('one busy account does not use up the allowance of its office', async () => {
    const { from, sessions } = await scene();
    const [busy, colleague] = sessions.map((session) => from('192.0.2.1', session));
    const statuses = [];
    for (let batch = 0; batch < 160 && !statuses.includes(429); batch++)
      statuses.push(
        ...(await Promise.all(Array.from({ length: 50 }, () => busy('GET', '/account')))).map(({ status }) => status),
      );
    expect(statuses.indexOf(429)).toBeGreaterThanOrEqual(2950);
    expect((await colleague('GET', '/account')).status).toBe(200);
  });
});
