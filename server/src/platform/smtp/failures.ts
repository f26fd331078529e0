import type { NodemailerError } from 'nodemailer';

import type { MailSettings } from './settings';

type Cause =
  'connection' | 'silence' | 'tls' | 'certificate' | 'login' | 'sender' | 'relay' | 'recipient' | 'unclear' | 'message';

export interface Failure {
  /** Whether it may be about this one mail. Anything else is the operator's to mend, and holds up all mail. */
  isOwn: boolean;
  /** The recipient is refused for good. Whatever else is refused, the operator may yet mend. */
  isFinal: boolean;
  /** The line went dead, so the mail server may have taken the mail without saying so. */
  mayHaveArrived: boolean;
  /** For the operator, with the mail server's words. */
  explanation: string;
}

const explanations: Record<Cause, string> = {
  connection: 'cannot be reached, or hung up. Check the host and port in SMTP_URL',
  silence: 'did not answer in time. Check the port in SMTP_URL, any firewall, and whether it needs smtps://',
  tls: 'did not agree on TLS. Port 465 usually needs smtps://, and others smtp://. If it has no TLS, add ?tls=off to SMTP_URL',
  certificate:
    'has a TLS certificate that is not trusted. Name its authority in NODE_EXTRA_CA_CERTS, or add ?tls=unverified to SMTP_URL',
  login: 'refused the sign-in, or needs one. Check the user and password in SMTP_URL, and that TLS is on',
  sender: 'refused the sender. Check MAIL_FROM',
  relay:
    'does not pass on this mail. Check MAIL_FROM, the user and password in SMTP_URL, and what this machine may send there',
  recipient: "refused the recipient's address",
  unclear: "refused the recipient's address, or does not pass on mail for this machine",
  message: 'refused the message. If it refuses all, check that it sends for MAIL_FROM, and its limits',
};

export const withoutAddresses = (text: string): string => text.replace(/\S+@\S+/g, '…');

/** nodemailer gives each of its failures a code. Anything else is a fault of ours. */
export const isSmtpError = (error: unknown): error is NodemailerError => error instanceof Error && 'code' in error;

/** The subjects and details of RFC 3463 and RFC 7505 that speak of the recipient's address or mailbox. */
const OF_RECIPIENT = new Set(['1.1', '1.2', '1.3', '1.4', '1.6', '1.10', '2.1', '2.2']);

/** Many servers keep their objections to the client or the sender until the recipient is named. The status code tells. */
function causeAtRecipient({ response = '' }: NodemailerError): Cause {
  const [, status = '0.0'] = /^\d{3}[ -]#?[45]\.(\d+\.\d+)/.exec(response) ?? [];
  if (status === '0.0') return 'unclear';
  return OF_RECIPIENT.has(status) ? 'recipient' : 'relay';
}

/** A mail server is judged by the step that it refused and by its codes, never by its words. */
function causeOf(error: NodemailerError): Cause {
  const { code, command, responseCode, message } = error;
  // nodemailer replaces the code of a TLS error, and only Node's own message is left to tell.
  if (!responseCode && /certificate/i.test(message)) return 'certificate';
  if (code === 'ETLS' || (!responseCode && /SSL routines/.test(message))) return 'tls';
  if (code === 'EAUTH' || responseCode === 530) return 'login';
  if (command === 'MAIL FROM') return 'sender';
  if (command === 'RCPT TO') return causeAtRecipient(error);
  if (command === 'DATA') return 'message';
  // An address that SMTP cannot carry.
  if (code === 'EENVELOPE') return 'recipient';
  return code === 'ETIMEDOUT' ? 'silence' : 'connection';
}

/** A refusal with no status code is taken to be of the recipient only from a server that is known to pass our mail on. */
export function judgeFailure(error: NodemailerError, { server }: MailSettings, isKnownToRelay = false): Failure {
  const { code, responseCode, syscall, timeoutType = 'SOCKET_TIMEOUT' } = error;
  const cause = causeOf(error);
  const isOfRecipient = cause === 'recipient' || (cause === 'unclear' && isKnownToRelay);
  const wasConnected = code !== 'EDNS' && syscall !== 'connect' && timeoutType === 'SOCKET_TIMEOUT';
  // A server may quote what it was sent, such as a link that its spam filter dislikes.
  const said = server.auth ? error.message.replaceAll(server.auth.pass, '…') : error.message;
  const words = said.replace(/[\w-]{32,}/g, '…').trim();
  return {
    isOwn: isOfRecipient || cause === 'message',
    isFinal: isOfRecipient && (responseCode === undefined || responseCode >= 500),
    mayHaveArrived: (cause === 'connection' || cause === 'silence') && wasConnected && !responseCode,
    explanation: `The mail server at ${server.host}:${server.port} ${explanations[cause]}. (${words})`,
  };
}
