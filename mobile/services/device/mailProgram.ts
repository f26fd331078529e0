import { Linking } from 'react-native';

export interface Letter {
  subject: string;
  body: string;
}

/** Opens the user's own mail program with the letter ready (RFC 6068). A phone rejects if it has none; a browser never tells. */
export function composeMail(address: string, { subject, body }: Letter): Promise<unknown> {
  const to = address.split('@').map(encodeURIComponent).join('@');
  const lines = body.replaceAll('\n', '\r\n');
  return Linking.openURL(`mailto:${to}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(lines)}`);
}
