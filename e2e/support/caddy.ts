import { authority } from './certificate';
import { startProgram } from './program';

/** Keeps Caddy on loopback and out of the machine's trust store. Its internal issuer signs under the tests' authority. */
const TEST_OPTIONS = `{
  admin off
  default_bind 127.0.0.1
  auto_https disable_redirects
  local_certs
  skip_install_trust
  ocsp_stapling off
  pki {
    ca local {
      root {
        cert "${authority.cert}"
        key "${authority.key}"
      }
    }
  }
}
`;

/** Debian's Caddy, serving `url` as `caddyfile` says. Gives the way to stop it. */
export const startCaddy = (caddyfile, url) =>
  startProgram('caddy', ['run', '--adapter', 'caddyfile', '--config', '-'], {
    input: TEST_OPTIONS + caddyfile,
    readyUrl: `${url}/health`,
  });
