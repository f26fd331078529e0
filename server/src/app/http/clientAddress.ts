import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

/** Some proxies forward the client's port too, as in `192.0.2.1:4711` or `[2001:db8::1]:4711`. */
const withoutPort = (address: string): string => address.replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');

/** Where a request comes from: its IPv4 address, or its IPv6 /64, all of which one subscriber holds. */
export const clientAddress = (request: FastifyRequest): string => normalizeIP(withoutPort(request.ip));
