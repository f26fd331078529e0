import { resolve } from 'node:path';

import { expect } from '@playwright/test';

import { startProgram } from './program';
import { Client } from '../../server/test/support/client';
import { freePort } from '../../server/test/support/postgresServer';

/** A real SMTP server on loopback, which keeps what it gets and relays nothing. */
export async function startMailpit() {
  const [smtp, web] = [`127.0.0.1:${await freePort()}`, `127.0.0.1:${await freePort()}`];
  const stop = await startProgram(
    resolve('.cache/mailpit/bin/mailpit'),
    ['--smtp', smtp, '--listen', web, '--disable-version-check', '--smtp-disable-rdns'],
    { readyUrl: `http://${web}/readyz` },
  );
  const api = new Client({ url: `http://${web}/api/v1` });

  async function read({ ID }) {
    const [mail, headers] = await Promise.all([api.get(`/message/${ID}`), api.get(`/message/${ID}/headers`)]);
    const links = mail.Text.match(/https:\/\/\S+/g);
    return { from: mail.From.Address, subject: mail.Subject, text: mail.Text, html: mail.HTML, links, headers };
  }

  /** Oldest first. */
  async function inbox(address) {
    const { messages } = await api.get('/messages');
    return Promise.all(
      messages
        .filter(({ To }) => To.some(({ Address }) => Address === address))
        .reverse()
        .map(read),
    );
  }

  async function waitFor(address, subject: RegExp) {
    const find = async () => (await inbox(address)).find((mail) => subject.test(mail.subject));
    await expect.poll(find, `a mail to ${address} about ${subject}`).toBeDefined();
    return find();
  }

  return { smtpUrl: `smtp://${smtp}`, inbox, waitFor, stop };
}
