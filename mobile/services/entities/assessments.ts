import type { AssessedBid, AssessmentInput } from '@tender/models';

import { at } from '@/services/core/calls';
import { send } from '@/services/core/writes';

export const assessmentCalls = {
  /** Setting aside and adjusting are separate subjects, since neither overrules the other. */
  save: (name: string, bidId: string, tenderVersion: number, data: AssessmentInput) =>
    send<AssessedBid>({
      name,
      method: 'PUT',
      url: at`/bids/${bidId}/assessment`,
      data,
      subject: `${Object.keys(data).join()} ${bidId}`,
      replaces: tenderVersion,
    }),
};
