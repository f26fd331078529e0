import { createSecureContext } from 'node:tls';

import { StartupError } from '../../platform/startupError';
import type { Settings } from '../settings';
import { readKeyPair, type KeyPair } from './keyPair';

export async function serverCertificate(settings: Settings): Promise<KeyPair> {
  if (!settings.tls) return (await import('./localAuthority')).issueLocally(settings);
  try {
    const pair = await readKeyPair(settings.tls.certFile, settings.tls.keyFile);
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new StartupError('TLS_CERT and TLS_KEY must name a PEM certificate and its key', error);
  }
}
