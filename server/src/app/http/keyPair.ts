import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

export interface KeyPair {
  cert: string;
  key: string;
}

export const authorityFile = (dataDir: string): string => join(dataDir, 'tls', 'authority.crt');

export async function readKeyPair(certFile: string, keyFile: string): Promise<KeyPair> {
  return { cert: await readFile(certFile, 'utf8'), key: await readFile(keyFile, 'utf8') };
}
