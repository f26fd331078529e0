import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';

import { createCA, createCert } from 'mkcert';

import type { Settings } from '../settings';
import { reachableHost } from './address';
import { authorityFile, readKeyPair, type KeyPair } from './keyPair';

/** Made once, so that people trust it once. */
async function localAuthority(dataDir: string): Promise<KeyPair> {
  const certFile = authorityFile(dataDir);
  const keyFile = join(dataDir, 'tls', 'authority.key');
  if (!existsSync(certFile)) {
    const { cert, key } = await createCA({
      organization: 'Tender Management local authority',
      countryCode: 'ZZ',
      state: 'Local',
      locality: 'Local',
      validity: 3650,
    });
    await mkdir(join(dataDir, 'tls'), { recursive: true, mode: 0o700 });
    await writeFile(keyFile, key, { mode: 0o600, flush: true });
    await writeFile(`${certFile}.new`, cert, { mode: 0o600, flush: true });
    await rename(`${certFile}.new`, certFile);
  }
  return readKeyPair(certFile, keyFile);
}

/** Issued at every start, so it follows the machine's names. */
export async function issueLocally(settings: Settings): Promise<KeyPair> {
  const publicHost = settings.publicUrl ? [new URL(settings.publicUrl).hostname] : [];
  const domains = [...new Set([...publicHost, reachableHost(settings), hostname(), 'localhost', '127.0.0.1'])];
  // Apple's systems refuse a server certificate that lasts longer than 825 days.
  return createCert({ ca: await localAuthority(settings.dataDir), domains, validity: 820 });
}
