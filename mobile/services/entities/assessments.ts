import type { AssessedBid, Assessment, AssessmentInput } from '@tender/models';

import { at } from '@/services/core/calls';
import { send, type WriteOptions } from '@/services/core/writes';

/** One part of an assessment. Setting aside and adjusting are separate subjects, since neither overrules the other. */
export type AssessmentChange = Pick<Assessment, 'setAside'> | Pick<Assessment, 'adjustments'>;

export const assessmentCalls = {
  /** `bid` is as the buyer saw it. The server refuses if the part that changes is no longer so. */
  save(name: string, bid: Assessment & { id: string }, change: AssessmentChange, options: WriteOptions) {
    const part = 'setAside' in change ? 'setAside' : 'adjustments';
    const data: AssessmentInput = { ...change, replaces: { [part]: bid[part] } };
    const url = at`/bids/${bid.id}/assessment`;
    return send<AssessedBid>({ name, method: 'PUT', url, data, subject: `${part} ${bid.id}`, ...options });
  },
};
