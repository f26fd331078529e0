import { mkdirSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { createCA, createCert } from 'mkcert';

export const tlsSettings = { TLS_CERT: resolve('.cache/tls/server.crt'), TLS_KEY: resolve('.cache/tls/server.key') };
export const authority = { cert: resolve('.cache/tls/authority.crt'), key: resolve('.cache/tls/authority.key') };

/** Makes the certificate for every test's server, and has the workers trust its authority. */
export default async function makeCertificate() {
  const ca = await createCA({
    organization: 'Tests',
    countryCode: 'ZZ',
    state: 'Local',
    locality: 'Local',
    validity: 2,
  });
  const { cert, key } = await createCert({ ca, domains: ['127.0.0.1'], validity: 2 });
  mkdirSync('.cache/tls', { recursive: true });
  process.env.NODE_EXTRA_CA_CERTS = authority.cert;
  writeFileSync(authority.cert, ca.cert);
  writeFileSync(authority.key, ca.key);
  writeFileSync(tlsSettings.TLS_CERT, cert);
  writeFileSync(tlsSettings.TLS_KEY, key);
}
