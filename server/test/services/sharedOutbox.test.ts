// Two real processes on one PostgreSQL and one mail server.
import { MINUTE } from '@tender/models';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { launchServer } from '../support/launch';
import { startMailServer } from '../support/mailServer';
import { mailScenesOn, newAddress } from '../support/mailWorld';
import { scratchDatabase } from '../support/postgres';
import { startPostgres } from '../support/postgresServer';

let postgres;

beforeAll(async () => {
  postgres = await startPostgres();
  return postgres.dispose;
});

/** Neither has a PUBLIC_URL, so a mail's link tells which of them sent it. */
async function twoServers() {
  const post = await startMailServer();
  const settings = { ...post.settings, DATABASE_URL: (await scratchDatabase(postgres.url)).url };
  const servers = await Promise.all([launchServer(settings), launchServer(settings)]);
  onTestFinished(() => Promise.all([post.stop(), ...servers.map(({ dispose }) => dispose())]));
  return { post, servers, ...mailScenesOn(servers[0], post) };
}

const recipientsOf = (mails) => mails.map(({ to }) => to).sort();
const senderOf = ({ link }) => new URL(link).origin;

test('both send, and no invitation or digest goes twice', async () => {
  const { post, servers, confirmed, inviteAddresses, fates } = await twoServers();
  const buyer = await confirmed('buyer');
  const suppliers = await Promise.all(
    Array.from({ length: 30 }, () => confirmed('supplier', { wantsNewTenders: true })),
  );
  post.mails.length = 0;
  const tender = await servers[0].publish(buyer);
  const contacts = Array.from({ length: 200 }, newAddress);
  await inviteAddresses(buyer, tender, ...contacts);
  await expect.poll(() => fates(buyer, tender)).toEqual(contacts.map(() => 'sent'));
  await expect.poll(() => suppliers[0].told()).toEqual(['new_tender']);
  await Promise.all(servers.map(({ advance }) => advance(MINUTE)));
  for (const { user } of suppliers) await post.next(user.email, /published/);

  expect(await Promise.all(servers.map(({ stop }) => stop()))).toEqual([0, 0]);
  expect(recipientsOf(post.mails)).toEqual([...contacts, ...suppliers.map(({ user }) => user.email)].sort());
  expect(new Set(post.mails.map(senderOf))).toEqual(new Set(servers.map(({ url }) => url)));
  for (const { log } of servers) expect(log).not.toMatch(/error/i);
});

test('what one was sending when it was killed, the other sends', async () => {
  const { post, servers, confirmed, inviteAddresses, fates } = await twoServers();
  const [survivor, victim] = servers;
  const buyer = await confirmed('buyer');
  const tender = await survivor.publish(buyer);
  post.mails.length = 0;
  const held = [];
  post.hooks.onMail = (mail) => new Promise((accept) => held.push({ ...mail, accept }));
  const contacts = Array.from({ length: 20 }, newAddress);
  await inviteAddresses(buyer, tender, ...contacts);
  await expect.poll(() => held).toHaveLength(6);
  await victim.stop('SIGKILL');

  post.hooks = {};
  for (const mail of held) if (senderOf(mail) === survivor.url) mail.accept();
  await expect.poll(() => post.mails).toHaveLength(17);
  await survivor.advance(MINUTE);
  await expect.poll(() => fates(buyer, tender)).toEqual(contacts.map(() => 'sent'));
  expect(recipientsOf(post.mails)).toEqual(contacts.sort());
});
