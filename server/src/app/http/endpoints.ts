import { serverInfoSchema, writeOutcomeSchema } from '@tender/models';
import * as z from 'zod';

import { exportRoutes } from '../../documents/exports/routes';
import { itemListRoutes } from '../../documents/itemLists/routes';
import { priceSheetRoutes } from '../../documents/priceSheets/routes';
import { recordRoutes } from '../../documents/record/routes';
import { accountRoutes } from '../../features/accounts/routes';
import { attachmentRoutes } from '../../features/attachments/routes';
import { quoteRoutes } from '../../features/bids/quotes/routes';
import { bidRoutes } from '../../features/bids/routes';
import { contactRoutes } from '../../features/contacts/routes';
import { decisionRoutes } from '../../features/decision/routes';
import { overviewRoutes } from '../../features/decision/spend/routes';
import { messageRoutes } from '../../features/decision/threads/routes';
import { signUpRoute } from '../../features/invitations/admission';
import { linkHolderRoutes } from '../../features/invitations/holderRoutes';
import { invitationRoutes } from '../../features/invitations/routes';
import { isReachable } from '../../features/invitations/tokens';
import { notificationRoutes } from '../../features/notifications/routes';
import { stopRoute } from '../../features/notifications/stopRoute';
import { reviewRoutes } from '../../features/suppliers/reviews/routes';
import { supplierRoutes } from '../../features/suppliers/routes';
import { questionRoutes } from '../../features/tenders/questions/routes';
import { tenderRoutes } from '../../features/tenders/routes';
import { endpoint, isAccountWrite, type Endpoint } from '../../purchase/endpoint';
import { idempotencyKeyOf, wasTaken } from '../../purchase/repeatable';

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
  Comparison: [
    ...decisionRoutes,
    ...quoteRoutes,
    ...messageRoutes,
    ...recordRoutes,
    ...overviewRoutes,
    ...exportRoutes,
  ],
  Contacts: contactRoutes,
  Invitations: [...invitationRoutes, ...linkHolderRoutes],
  Questions: questionRoutes,
  Suppliers: supplierRoutes,
  Reviews: reviewRoutes,
  Attachments: attachmentRoutes,
  Notifications: [...notificationRoutes, stopRoute],
  Server: [health, serverInfo, writeOutcome],
};
