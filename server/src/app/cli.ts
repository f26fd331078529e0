#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import { program } from 'commander';

import { requireNode } from './nodeVersion';
import { readSettings, type Settings } from './settings';
import { description, engines, version } from '../../../package.json';
import { StartupError } from '../platform/startupError';

const SETTINGS_HELP = `
Settings, as environment variables:
  HOST, PORT         where to listen (127.0.0.1, 8080); off loopback it speaks HTTPS only
  DATA_DIR           the database and the uploaded files (./data)
  DATABASE_URL       a PostgreSQL database to use instead of SQLite
  TLS_CERT, TLS_KEY  PEM files for HTTPS
  TRUST_PROXY        the addresses or CIDR ranges of the proxy that ends TLS
  PUBLIC_URL         the base of every link that is mailed or printed
  SMTP_URL           your mail server, as smtp://USER:PASSWORD@HOST:587 or smtps://…; without it, no mail is sent.
                     Off loopback it must speak TLS, unless the URL ends in ?tls=unverified or ?tls=off
  MAIL_FROM          the sender of mail, such as Purchasing <tenders@example.com>
  CORS_ORIGINS       other web origins that may call the API
  SIGNUP             open, or invited: only by a link
  ACCOUNT_QUOTA_MB   how much one account may store in 30 days (2000)
  RATE_LIMITS        off, for benchmarks
  S3_URL, S3_ACCESS_KEY, S3_SECRET_KEY, S3_REGION
                     an S3-compatible bucket to keep files in`;

/** The build puts the web app beside the server. */
const webDir = fileURLToPath(new URL('../web', import.meta.url));
const settings = (): Settings => readSettings(process.env);

requireNode(engines.node);
// Whatever any command writes is readable by its owner only.
process.umask(0o077);

program.name('tender-management').description(description).version(version).addHelpText('afterAll', SETTINGS_HELP);
program
  .command('serve')
  .description('run the server and the web app')
  .action(async () => (await import('./commands/serve')).serve(settings(), webDir));
program
  .command('backup <folder>')
  .description('copy the database and the files to a new folder; the server may keep running')
  .action(async (folder: string) => (await import('./commands/backup')).backUp(settings(), folder));
program
  .command('restore <folder>')
  .description('copy a backup into an empty DATA_DIR')
  .action(async (folder: string) => (await import('./commands/backup')).restore(settings(), folder));
program
  .command('mail-test <address>')
  .description('send a test mail, or say why the mail server refuses it')
  .action(async (address: string) => (await import('./commands/mailTest')).sendTestMail(settings(), address));
program
  .command('reset-link <email>')
  .description('print a single-use link for choosing a new password')
  .action(async (email: string) => (await import('./commands/accounts')).printResetLink(settings(), email));
program
  .command('buyer-link')
  .description('print a single-use link with which a buyer signs up under SIGNUP=invited')
  .action(async () => (await import('./commands/accounts')).printBuyerLink(settings()));
program
  .command('suspend <email>')
  .description('sign an account out, keep it out, and take it from the directory')
  .action(async (email: string) => (await import('./commands/accounts')).suspend(settings(), email, true));
program
  .command('unsuspend <email>')
  .description('let a suspended account in again')
  .action(async (email: string) => (await import('./commands/accounts')).suspend(settings(), email, false));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  program.error(error.message);
}
