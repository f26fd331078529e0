import { Linking } from 'react-native';

import { nativeCodeOf } from '@/utils/errorKinds';
import { reportError } from '@/utils/report';

export interface Letter {
  subject: string;
  body: string;
}

const encoded = (address: string): string => address.split('@').map(encodeURIComponent).join('@');

/**
 * Opens the user's own mail program with the letter ready (RFC 6068). A list of addresses goes in Bcc. False if a phone
 * has none; a browser never tells.
 */
export async function composeMail(to: string | string[], { subject, body }: Letter): Promise<boolean> {
  const addressed = Array.isArray(to) ? `?bcc=${to.map(encoded).join(',')}&` : `${encoded(to)}?`;
  const lines = body.replaceAll('\n', '\r\n');
  try {
    await Linking.openURL(
      `mailto:${addressed}subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(lines)}`,
    );
    return true;
  } catch (error) {
    // React Native's code for an address that no app takes, on both phones.
    if (nativeCodeOf(error) !== 'EUNSPECIFIED') reportError(error);
    return false;
  }
}
