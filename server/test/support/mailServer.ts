import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const linksIn = (text: string): string[] => text.match(/https?:\/\/[^\s"<>]+/g) ?? [];

/** An SMTP refusal, for a hook to throw. */
export const smtpRefusal = (responseCode, words) => Object.assign(new Error(words), { responseCode });

async function readMail(stream, { envelope, secure }) {
  const raw = Buffer.concat(await stream.toArray()).toString();
  const { subject, text, html, headers, headerLines, messageId, from } = await simpleParser(raw);
  const [link] = linksIn(text);
  const [stopUrl] = linksIn(headerLines.find(({ key }) => key === 'list-unsubscribe')?.line ?? '');
  const to = envelope.rcptTo.map(({ address }) => address).join();
  const token = link?.split('#')[1];
  return { to, from: from.value[0], subject, text, html, headers, messageId, raw, secure, link, token, stopUrl };
}

/**
 * A real SMTP server on loopback; `settings` points ours at it. `options` are those of smtp-server.
 * A hook may throw an `smtpRefusal`, or keep the client waiting.
 */
export async function startMailServer(options = {}) {
  let listener;
  const taken = new Set();
  const answer = (work, done) => void work().then(() => done(), done);

  const server = {
    port: 0,
    settings: { SMTP_URL: '', MAIL_FROM: 'Tenders <tenders@example.com>' },
    /** What was accepted, oldest first. */
    mails: [],
    hooks: {} as { onSender?; onRecipient?; onMail? },
    to: (address) => server.mails.filter(({ to }) => to === address),

    /** Waits for a mail to the address that no earlier call gave, and whose subject or text matches. */
    async next(address, pattern = /./) {
      for (const giveUpAt = performance.now() + 30_000; performance.now() < giveUpAt; await delay(20)) {
        const mail = server.to(address).find((one) => !taken.has(one) && pattern.test(`${one.subject}\n${one.text}`));
        if (!mail) continue;
        taken.add(mail);
        return mail;
      }
      const subjects = server.to(address).map(({ subject }) => subject);
      throw new Error(`No new mail to ${address} matches ${pattern}. It has: ${JSON.stringify(subjects)}`);
    },

    /** A later start listens on the same port. */
    async start() {
      listener = new SMTPServer({
        authOptional: true,
        disableReverseLookup: true,
        disabledCommands: options.key ? [] : ['STARTTLS'],
        closeTimeout: 1,
        onMailFrom: ({ address }, _session, done) => answer(async () => server.hooks.onSender?.(address), done),
        onRcptTo: ({ address }, _session, done) => answer(async () => server.hooks.onRecipient?.(address), done),
        onData: (stream, session, done) =>
          answer(async () => {
            const mail = await readMail(stream, session);
            await server.hooks.onMail?.(mail);
            server.mails.push(mail);
          }, done),
        ...options,
      });
      // Clients that are killed, or that distrust the certificate, hang up without a word.
      listener.on('error', () => undefined);
      await once(listener.listen(server.port, '127.0.0.1'), 'listening');
      server.port = listener.server.address().port;
      server.settings.SMTP_URL = `smtp://127.0.0.1:${server.port}`;
    },
    stop: () => new Promise((closed) => listener.close(closed)),

    /** Opens the link in a new account's confirmation mail, and gives the account back. */
    async confirm(client) {
      const { token } = await server.next(client.user.email, /\/app\/confirm#/);
      await client.post('/auth/confirm', { token });
      return client;
    },
  };
  await server.start();
  return server;
}
