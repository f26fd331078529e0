import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

import { isLoopback } from '@tender/models';

import type { Settings } from '../settings';

/** Plain HTTP is only for this machine, or for a proxy that has ended TLS. */
export function speaksHttps({ host, tls, trustedProxies }: Settings): boolean {
  return tls !== undefined || (!isLoopback(host) && !trustedProxies);
}

/** The host to reach the server by: for "every address", this machine's first on a network. */
export function reachableHost({ host }: Settings): string {
  if (host !== '0.0.0.0' && host !== '::') return host;
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? '127.0.0.1';
}

export function ownUrl(settings: Settings, port: number): string {
  const host = reachableHost(settings);
  return `${speaksHttps(settings) ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}
