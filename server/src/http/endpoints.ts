import * as z from 'zod';

import { accountRoutes } from '../accounts/routes';
import { attachmentRoutes } from '../attachments/routes';
import { bidRoutes } from '../bids/routes';
import { comparisonRoutes } from '../comparison/routes';
import { endpoint, type Endpoint } from '../core/endpoint';
import { invitationRoutes } from '../invitations/routes';
import { notificationRoutes } from '../notifications/routes';
import { questionRoutes } from '../questions/routes';
import { recordRoutes } from '../record/routes';
import { reviewRoutes } from '../reviews/routes';
import { supplierRoutes } from '../suppliers/routes';
import { tenderRoutes } from '../tenders/routes';

const health = endpoint({
  route: 'GET /health',
  summary: 'Check that the server and its database answer',
  access: 'anyone',
  gives: z.object({ ok: z.boolean() }),
  async handle({ context }) {
    await context.db.selectFrom('users').select('id').limit(1).execute();
    return { ok: true };
  },
});

/** Every route of the API, under its heading in the documentation. */
export const endpoints: Record<string, Endpoint[]> = {
  Accounts: accountRoutes,
  Tenders: tenderRoutes,
  Bids: bidRoutes,
  Comparison: [...comparisonRoutes, ...recordRoutes],
  Invitations: invitationRoutes,
  Questions: questionRoutes,
  Suppliers: supplierRoutes,
  Reviews: reviewRoutes,
  Attachments: attachmentRoutes,
  Notifications: notificationRoutes,
  Server: [health],
};
