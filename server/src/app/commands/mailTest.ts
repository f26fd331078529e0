import { mailOf, type Letter } from '../../documents/letters/letter';
import { openSmtp } from '../../platform/smtp/connection';
import { isSmtpError, judgeFailure } from '../../platform/smtp/failures';
import { namedAddress } from '../../platform/smtp/settings';
import { StartupError } from '../../platform/startupError';
import { ownUrl } from '../http/address';
import type { Settings } from '../settings';

function testLetter(publicUrl: string): Letter {
  const lines = ['Every link in a mail begins like this one. If suppliers cannot open it, set PUBLIC_URL.'];
  return {
    subject: 'A test from Tender Management',
    heading: 'Mail works',
    sections: [{ action: 'Open Tender Management', url: `${publicUrl}/app/`, lines }],
  };
}

/** Goes straight to the mail server, so it needs no database. */
export async function sendTestMail(settings: Settings, recipient: string): Promise<void> {
  const { mail } = settings;
  if (!mail) throw new StartupError('Mail is off. Set SMTP_URL and MAIL_FROM.');
  const address = namedAddress.safeParse(recipient).data?.address;
  if (!address) throw new StartupError(`${recipient} is not an email address.`);

  const publicUrl = settings.publicUrl ?? ownUrl(settings, settings.port);
  const smtp = openSmtp(mail, publicUrl);
  try {
    await smtp.send(address, mailOf(testLetter(publicUrl)));
  } catch (error) {
    if (!isSmtpError(error)) throw error;
    throw new StartupError(judgeFailure(error, mail).explanation);
  } finally {
    smtp.close();
  }
  console.log(`The mail server took a test mail for ${address}. If it does not arrive, look in that server's log.`);
}
