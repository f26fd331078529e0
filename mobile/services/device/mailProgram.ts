import { Linking } from 'react-native';

import { nativeCodeOf } from '@/utils/errorKinds';
import { reportError } from '@/utils/report';

export interface Letter {
  subject: string;
  body: string;
}

/** Opens the user's own mail program with the letter ready (RFC 6068). False if a phone has none; a browser never tells. */
export async function composeMail(address: string, { subject, body }: Letter): Promise<boolean> {
  const to = address.split('@').map(encodeURIComponent).join('@');
  const lines = body.replaceAll('\n', '\r\n');
  try {
    await Linking.openURL(`mailto:${to}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(lines)}`);
    return true;
  } catch (error) {
    // React Native's code for an address that no app takes, on both phones.
    if (nativeCodeOf(error) !== 'EUNSPECIFIED') reportError(error);
    return false;
  }
}
