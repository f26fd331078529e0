import type { NodemailerError } from 'nodemailer';

import type { MailSettings } from '../mail/settings';

type Cause =
  'connection' | 'silence' | 'tls' | 'certificate' | 'login' | 'sender' | 'relay' | 'quota' | 'recipient' | 'message';

export interface Failure {
  /** Whether it is about this one mail. Anything else is the operator's to mend, and holds up all mail. */
  isOwn: boolean;
  /** Trying again would not help. */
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
  login: 'refused the sign-in, or needs one. Check the user and password in SMTP_URL',
  sender: 'refused the sender. Check MAIL_FROM',
  relay: 'does not pass on mail for this machine. Put a user and password in SMTP_URL, or allow this machine there',
  quota: 'takes no more mail from this sender for now. Raise its limit there',
  recipient: "refused the recipient's address",
  message: 'refused the message',
};

export const withoutAddresses = (text: string): string => text.replace(/\S+@\S+/g, '…');

/** Many servers keep their objections to the client or the sender until the recipient or the message, so the words count too. */
function causeOf({ code, command, responseCode, message }: NodemailerError): Cause {
  const words = withoutAddresses(message);
  if (/sender (address|verify)|send ?as/i.test(words)) return 'sender';
  if (/sending (limit|quota)|rate limit/i.test(words)) return 'quota';
  if (command === 'DATA') return 'message';
  if (!responseCode && /certificate/i.test(words)) return 'certificate';
  if (code === 'ETLS' || /STARTTLS|SSL routines/.test(words)) return 'tls';
  if (code === 'EAUTH' || responseCode === 530) return 'login';
  if (code !== 'EENVELOPE') return code === 'ETIMEDOUT' ? 'silence' : 'connection';
  if (/authentication (is )?required|not authenticated/i.test(words)) return 'login';
  if (command === 'MAIL FROM') return 'sender';
  return /relay(?! recipient)|client host|helo command/i.test(words) ? 'relay' : 'recipient';
}

export function judgeFailure(thrown: unknown, { server }: MailSettings): Failure {
  const error = thrown as NodemailerError;
  const { code, responseCode, syscall, timeoutType = 'SOCKET_TIMEOUT' } = error;
  const cause = causeOf(error);
  const isOwn = cause === 'recipient' || cause === 'message';
  const wasConnected = code !== 'EDNS' && syscall !== 'connect' && timeoutType === 'SOCKET_TIMEOUT';
  // A server may quote what it was sent, such as a link that its spam filter dislikes.
  const said = server.auth ? error.message.replaceAll(server.auth.pass, '…') : error.message;
  const words = said.replace(/[\w-]{32,}/g, '…').trim();
  return {
    isOwn,
    isFinal: isOwn && (responseCode === undefined || responseCode >= 500),
    mayHaveArrived: (cause === 'connection' || cause === 'silence') && wasConnected && !responseCode,
    explanation: `The mail server at ${server.host}:${server.port} ${explanations[cause]}. (${words})`,
  };
}
