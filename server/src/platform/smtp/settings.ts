import { isLoopback } from '@tender/models';
import * as z from 'zod';

const tlsModes = z.enum(['required', 'unverified', 'off']);
const urlOptions = z.strictObject({ tls: tlsModes.optional() });

export interface SmtpServer {
  host: string;
  port: number;
  /** TLS from the first byte, rather than after STARTTLS. */
  isSmtps: boolean;
  tls: z.infer<typeof tlsModes>;
  auth?: { user: string; pass: string };
}

export interface MailSettings {
  server: SmtpServer;
  from: { name: string; address: string };
}

const URL_FORM =
  'must look like smtp://USER:PASSWORD@mail.example.com:587 or smtps://mail.example.com, ' +
  'with any / ? # or % in the user or password percent-encoded';

function credentialsOf({ username, password }: URL): SmtpServer['auth'] | null {
  if (!username && !password) return undefined;
  try {
    return username && password ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : null;
  } catch (error) {
    if (error instanceof URIError) return null;
    throw error;
  }
}

/** No message quotes the URL: in a mistyped one, any part may be the password. */
export const smtpUrl = z.string().transform((text, context): SmtpServer => {
  const refuse = (message: string): never => {
    context.addIssue(message);
    return z.NEVER;
  };
  const url = URL.canParse(text) ? new URL(text) : null;
  if (!url?.hostname || !/^smtps?:$/.test(url.protocol) || url.pathname.length > 1 || url.hash) return refuse(URL_FORM);
  const auth = credentialsOf(url);
  if (auth === null) return refuse(URL_FORM);
  const options = urlOptions.safeParse(Object.fromEntries(url.searchParams)).data;
  if (!options) return refuse('takes only the options ?tls=required, ?tls=unverified and ?tls=off');

  const isSmtps = url.protocol === 'smtps:';
  if (isSmtps && options.tls === 'off') return refuse('must start with smtp:// to have ?tls=off');
  const hostname = url.hostname.toLowerCase();
  const isLocal = !isSmtps && isLoopback(hostname);
  return {
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || (isSmtps ? 465 : isLocal ? 25 : 587),
    isSmtps,
    tls: options.tls ?? (isLocal ? 'off' : 'required'),
    auth,
  };
});

export const namedAddress = z
  .string()
  .trim()
  .transform((text): MailSettings['from'] => {
    const [, name = '', address = text] = /^"?(.*?)"? *<(.*)>$/.exec(text) ?? [];
    return { name: name || 'Tender Management', address };
  })
  .refine(
    ({ address }) => /^[^\s<>@,;:"]+@[^\s<>@,;:"]+$/.test(address),
    'must be one address, such as tenders@example.com or Purchasing <tenders@example.com>',
  );
