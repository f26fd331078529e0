import type { InvitePreview } from '@tender/models';

import { sharedTenderView } from './views';
import type { Context } from '../../purchase/context';
import { userById } from '../accounts/queries';
import { attachmentsOf } from '../attachments/queries';
import { liveLink } from '../invitations/joining';
import { provenAddress } from '../invitations/tokens';
import { itemsOf } from './items/rows';
import { allNotices } from './questions/notices';
import { published } from '../../purchase/published';

/** What the holder of an invite link reads without an account. */
export async function previewLink(context: Context, token: string): Promise<InvitePreview> {
  const { db } = context;
  const { link, tender } = await liveLink(context, token);
  const { orgName, city } = await userById(db, tender.buyerId);
  return {
    ...published(sharedTenderView(tender)),
    buyerName: orgName,
    buyer: { orgName, city },
    message: tender.followUpMessage,
    items: await itemsOf(db, tender.id),
    attachments: await attachmentsOf(db, tender.id),
    notices: await allNotices(db, tender),
    contact: link.email === null ? null : { name: link.label, email: link.email },
    provesAddress: provenAddress(context, link) !== null,
    declined: link.declinedAt !== null,
  };
}
