import { expect, test } from 'vitest';

import { readSettings } from '../src/app/settings';

const mailOf = (SMTP_URL, MAIL_FROM = 'tenders@example.com') => readSettings({ SMTP_URL, MAIL_FROM }).mail;

test.each([
  ['smtp://mail.example.com', { host: 'mail.example.com', port: 587, isSmtps: false, tls: 'required' }],
  ['smtps://mail.example.com/', { port: 465, isSmtps: true, tls: 'required' }],
  ['smtp://mail.example.com:25?tls=off', { port: 25, tls: 'off' }],
  ['smtp://127.0.0.1.example.com', { tls: 'required' }],
  ['smtp://LocalHost', { port: 25, tls: 'off' }],
  ['smtp://[::1]:2525?tls=required', { host: '::1', port: 2525, tls: 'required' }],
  ['smtp://me%40example.com:a%2Fb%23%C3%A4%25@mail.example.com', { auth: { user: 'me@example.com', pass: 'a/b#ä%' } }],
  ['smtp://me@example.com:a:b@c@mail.example.com', { auth: { user: 'me@example.com', pass: 'a:b@c' } }],
])('SMTP_URL=%s', (url, server) => expect(mailOf(url).server).toMatchObject(server));

test.each([
  'me:secret@mail.example.com',
  'https://me:secret@mail.example.com',
  'smtp://me:secret@mail.example.com:port',
  'smtp://me:12/secret@mail.example.com',
  'smtp://me:12#secret@mail.example.com',
  'smtp://me:12?secret@mail.example.com',
  'smtp://me:secret%@mail.example.com',
  'smtp://secret@mail.example.com',
  'smtp://me:secret@mail.example.com?tls=no',
  'smtps://me:secret@mail.example.com?tls=off',
])('SMTP_URL=%s is refused, without its password', (url) =>
  expect(() => mailOf(url)).toThrow(/^SMTP_URL (?!.*secret)/s),
);

test.each([
  ['tenders@localhost', { name: 'Tender Management', address: 'tenders@localhost' }],
  ['Einkauf Müller <tenders@example.com>', { name: 'Einkauf Müller', address: 'tenders@example.com' }],
  ['"Hall, Purchasing" <tenders@example.com>', { name: 'Hall, Purchasing', address: 'tenders@example.com' }],
])('MAIL_FROM=%s', (text, from) => expect(mailOf('smtp://localhost', text).from).toEqual(from));

test.each(['', 'Purchasing', 'a@example.com, b@example.com'])('MAIL_FROM=%s is refused', (text) =>
  expect(() => mailOf('smtp://localhost', text)).toThrow(/^MAIL_FROM must/),
);
