import { linkToken } from '@tender/models';

import { stopMail } from './stopping';
import { endpoint, type Endpoint } from '../../purchase/endpoint';

export const stopRoute: Endpoint = endpoint({
  route: 'POST /mail/stop',
  summary: 'Stop all mail to an address but confirmation and reset, with the token from a mail (RFC 8058)',
  access: 'anyone',
  query: linkToken,
  ignoresBody: true,
  handle: ({ context, query }) => stopMail(context, query.token),
});
