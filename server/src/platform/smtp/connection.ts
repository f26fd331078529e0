import { randomUUID } from 'node:crypto';
import { isIPv4 } from 'node:net';
import { domainToASCII } from 'node:url';

import { MINUTE, SECOND } from '@tender/models';
import { createTransport } from 'nodemailer';

import type { MailSettings } from './settings';

/** Microsoft 365 allows no more. */
export const CONNECTIONS = 3;

export interface Mail {
  subject: string;
  text: string;
  html: string;
  /** Where one click stops further mail. */
  stopUrl?: string;
  replyTo?: string;
}

export interface Smtp {
  /** Every try of one mail has the same `id`, by which a mailbox can drop a second copy. */
  send(address: string, mail: Mail, options?: { id: string; signal: AbortSignal }): Promise<void>;
  close(): void;
}

/** RFC 5321 has a client greet with its domain, or with its IP address in brackets. */
function greetingOf(publicUrl: string): string {
  const { hostname } = new URL(publicUrl);
  return isIPv4(hostname) ? `[${hostname}]` : hostname.replace(/^\[/, '[IPv6:');
}

export function openSmtp({ server, from }: MailSettings, publicUrl: string): Smtp {
  const transport = createTransport({
    name: greetingOf(publicUrl),
    host: server.host,
    port: server.port,
    auth: server.auth,
    secure: server.isSmtps,
    requireTLS: server.tls !== 'off',
    ignoreTLS: server.tls === 'off',
    tls: { rejectUnauthorized: server.tls !== 'unverified' },
    pool: true,
    maxConnections: CONNECTIONS,
    // Trying again is the outbox's job.
    maxRequeues: 0,
    connectionTimeout: 20 * SECOND,
    greetingTimeout: 20 * SECOND,
    // A server may scan a mail at length before it accepts it, and giving up then would send it twice.
    socketTimeout: 2 * MINUTE,
    socketCloseTimeout: 0,
  });

  return {
    async send(address, { subject, text, html, stopUrl, replyTo }, options) {
      await transport.sendMail({
        from,
        to: { name: '', address },
        replyTo: replyTo && { name: '', address: replyTo },
        messageId: `<${options?.id ?? randomUUID()}@${domainToASCII(from.address.replace(/.*@/, ''))}>`,
        subject,
        text,
        html,
        headers: {
          'Auto-Submitted': 'auto-generated',
          ...(stopUrl && {
            // On one line, as some mailboxes do not unfold it.
            'List-Unsubscribe': { prepared: true, value: `<${stopUrl}>` },
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          }),
        },
        signal: options?.signal,
      });
    },
    close: () => transport.close(),
  };
}
