import { serverInfoSchema, writeOutcomeSchema } from '@tender/models';
import * as z from 'zod';

import { accountRoutes } from '../accounts/routes';
import { attachmentRoutes } from '../attachments/routes';
import { bidRoutes } from '../bids/routes';
import { comparisonRoutes } from '../comparison/routes';
import { contactRoutes } from '../contacts/routes';
import { endpoint, isAccountWrite, type Endpoint } from '../core/endpoint';
import { idempotencyKeyOf, wasTaken } from '../core/repeatable';
import { signUpRoute } from '../invitations/admission';
import { invitationRoutes } from '../invitations/routes';
import { isReachable } from '../invitations/tokens';
import { itemListRoutes } from '../itemLists/routes';
import { stopRoute } from '../mail/routes';
import { messageRoutes } from '../messages/routes';
import { notificationRoutes } from '../notifications/routes';
import { overviewRoutes } from '../overview/routes';
import { priceSheetRoutes } from '../priceSheets/routes';
import { questionRoutes } from '../questions/routes';
import { recordRoutes } from '../record/routes';
import { reviewRoutes } from '../reviews/routes';
import { supplierRoutes } from '../suppliers/routes';
import { tenderRoutes } from '../tenders/routes';

const health = endpoint({
  route: 'GET /health',
  summary: 'Check that the server and its database answer',
  access: 'anyone',
  gives: z.object({ ok: z.boolean(), writable: z.boolean().describe('False while the disk is full.') }),
  async handle({ context }) {
    await context.db.selectFrom('users').select('id').limit(1).execute();
    return { ok: true, writable: await context.room.isWritable() };
  },
});

const serverInfo = endpoint({
  route: 'GET /server',
  summary: 'Ask whether this server sends mail, and whether others can open its links',
  access: 'anyone',
  gives: serverInfoSchema,
  handle: ({ context }) => Promise.resolve({ mail: context.sendsMail, reachable: isReachable(context) }),
});

const writeOutcome: Endpoint = endpoint({
  route: 'GET /write-outcome',
  summary: "Ask whether your write with this request's Idempotency-Key has been taken; it changes nothing",
  access: 'account',
  gives: writeOutcomeSchema,
  async handle({ context, actor, request }) {
    const key = idempotencyKeyOf(request);
    const writes = Object.values(endpoints)
      .flat()
      .filter(isAccountWrite)
      .map(({ route }) => route);
    return { taken: key !== undefined && (await wasTaken(context.db, actor, writes, key)) };
  },
});

/** Every route of the API, under its heading in the documentation. */
export const endpoints: Record<string, Endpoint[]> = {
  Accounts: [signUpRoute, ...accountRoutes],
  Tenders: tenderRoutes,
  Spreadsheets: [...itemListRoutes, ...priceSheetRoutes],
  Bids: bidRoutes,
  Comparison: [...comparisonRoutes, ...messageRoutes, ...recordRoutes, ...overviewRoutes],
  Contacts: contactRoutes,
  Invitations: invitationRoutes,
  Questions: questionRoutes,
  Suppliers: supplierRoutes,
  Reviews: reviewRoutes,
  Attachments: attachmentRoutes,
  Notifications: [...notificationRoutes, stopRoute],
  Server: [health, serverInfo, writeOutcome],
};
