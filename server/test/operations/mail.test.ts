import { execFile } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { MINUTE } from '@tender/models';
import { createCA, createCert } from 'mkcert';
import { describe, expect, onTestFinished, test } from 'vitest';

import { scratchDir } from '../support/files';
import { CLI, launchServer, runCli } from '../support/launch';
import { smtpRefusal, startMailServer } from '../support/mailServer';

async function mailServer(options?) {
  const post = await startMailServer(options);
  onTestFinished(post.stop);
  return post;
}

test.each([
  ['SIGKILL', null],
  ['SIGTERM', 0],
])('a mail that hangs when the server gets %s goes within a minute of the next start', async (signal, exitCode) => {
  const post = await mailServer();
  const hanging = [];
  post.hooks.onMail = (mail) => new Promise(() => hanging.push(mail));
  const server = await launchServer(post.settings);
  onTestFinished(server.dispose);
  const buyer = await server.buyer();
  await expect.poll(() => hanging).toHaveLength(1);
  expect(await server.stop(signal)).toBe(exitCode);

  post.hooks = {};
  await server.start();
  await server.advance(MINUTE);
  await post.confirm(buyer);
  expect(post.mails).toMatchObject([{ messageId: hanging[0].messageId }]);
  expect(server.log).not.toMatch(/Error/);
});

test('a bad SMTP_URL stops the start, and is not printed', () => {
  const { status, stderr } = runCli(['serve'], { SMTP_URL: 'smtp://me:se/cret@127.0.0.1', MAIL_FROM: 'a@example.com' });
  expect([status, stderr]).toEqual([1, expect.stringMatching(/^SMTP_URL must look like (?!.*cret)/s)]);
});

describe('mail-test', async () => {
  const ca = await createCA({ organization: 'Tests', countryCode: 'ZZ', state: '-', locality: '-', validity: 1 });
  const certificate = await createCert({ ca, domains: ['127.0.0.1'], validity: 1 });
  const guarded = {
    ...certificate,
    authOptional: false,
    onAuth: ({ password }, _session, done) =>
      password === 'se/cret' ? done(null, { user: 'me' }) : done(smtpRefusal(535, `${password} is wrong`)),
  };
  const refusingRecipients = { onRcptTo: (_address, _session, done) => done(smtpRefusal(550, 'No such user')) };

  /** The mail server runs in this process, so the command must not block it. */
  const mailTest = (post, url, more = {}) =>
    new Promise((ended) => {
      const env = { ...post.settings, SMTP_URL: url.replace('HOST', `127.0.0.1:${post.port}`), ...more };
      execFile(process.execPath, [CLI, 'mail-test', 'me@example.com'], { env }, (error, stdout, stderr) =>
        ended({ status: error?.code ?? 0, said: stdout + stderr }),
      );
    });

  test.each(['smtp', 'smtps'])('signs in and sends over %s with a trusted certificate', async (scheme) => {
    const [post, dir] = [await mailServer({ ...guarded, secure: scheme === 'smtps' }), scratchDir()];
    onTestFinished(() => rmSync(dir, { recursive: true }));
    const NODE_EXTRA_CA_CERTS = join(dir, 'authority.pem');
    writeFileSync(NODE_EXTRA_CA_CERTS, ca.cert);
    expect(await mailTest(post, `${scheme}://me:se%2Fcret@HOST?tls=required`, { NODE_EXTRA_CA_CERTS })).toEqual({
      status: 0,
      said: expect.stringContaining('took a test mail for me@example.com'),
    });
    expect(post.mails).toMatchObject([{ to: 'me@example.com', secure: true }]);
  });

  test.each([
    ['smtp://me:mistaken@HOST?tls=unverified', /refused the sign-in.*535/, guarded],
    ['smtp://HOST?tls=unverified', /or needs one.*530/, guarded],
    ['smtp://HOST?tls=required', /certificate that is not trusted/, certificate],
    ['smtp://HOST?tls=required', /did not agree on TLS/, {}],
    ['smtps://HOST', /did not agree on TLS/, {}],
    ['smtp://HOST', /refused the recipient's address.*550 No such user/, refusingRecipients],
  ])('at %s says %s', async (url, reason, options) => {
    const post = await mailServer(options);
    const { status, said } = await mailTest(post, url);
    expect([status, said, post.mails]).toEqual([1, expect.stringMatching(reason), []]);
    expect(said).not.toMatch(/mistaken|\n +at /);
  });

  test('says that nothing listens, or that mail is off', async () => {
    const post = await startMailServer();
    await post.stop();
    expect(await mailTest(post, 'smtp://HOST')).toEqual({
      status: 1,
      said: expect.stringContaining('cannot be reached'),
    });
    expect(runCli(['mail-test', 'me@example.com']).stderr).toContain('Mail is off');
  });
});
