import {
  adjustmentInput,
  assessBids,
  cleanText,
  FAILS_MUST_HAVE,
  setAsideReason,
  textLimits,
  type Adjustment,
  type AssessmentInput,
  type ComparedBid,
  type OwnTenderDetail,
} from '@tender/models';
import * as z from 'zod';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useTask } from '@/hooks/core/useTask';
import { keepTender } from '@/hooks/tenders/useTender';
import { assessmentCalls } from '@/services/entities/assessments';
import { bidCalls } from '@/services/entities/bids';
import { tenderCalls } from '@/services/entities/tenders';
import { remember, remembered } from '@/stores/cache';
import { unmetMustHaves } from '@/utils/bidRemarks';
import { amountText } from '@/utils/numberText';
import { typedNumber } from '@/utils/typedNumbers';
import type { Task } from '@/utils/viewState';

const BID_SET_ASIDE = 'Bid set aside';

/** Shows the outcome without waiting for the next read: one bid set aside changes the marks of the others. */
async function assess(name: string, tender: OwnTenderDetail, bidId: string, input: AssessmentInput): Promise<void> {
  const { tenderVersion, ...assessed } = await assessmentCalls.save(name, bidId, tender.version, input);
  const latest = remembered(tenderCalls.one<OwnTenderDetail>(tender.id)) ?? tender;
  if (latest.version > tenderVersion) return;
  keepTender({ ...latest, version: tenderVersion });
  const bids = remembered(bidCalls.compared(tender.id))?.items.map((bid) => (bid.id === bidId ? assessed : bid));
  if (bids) remember(bidCalls.compared(tender.id), { items: assessBids(bids, tender.budget) });
}

const setAside = (tender: OwnTenderDetail, bid: ComparedBid, reason: string): Promise<void> =>
  assess('Setting the bid aside', tender, bid.id, { setAside: reason });

function mustHaveReason(bid: ComparedBid, tender: OwnTenderDetail): string {
  const reason = `${FAILS_MUST_HAVE}: ${unmetMustHaves(bid, tender).join('; ')}`;
  return [...reason].slice(0, textLimits.prose).join('');
}

/** The two steps that need no form: brings back a bid that is set aside, or sets one aside for its failed must-haves. */
export function useAsideToggle(tender: OwnTenderDetail): Task<[ComparedBid]> {
  return useTask(
    async (bid: ComparedBid) => {
      if (bid.setAside === null) await setAside(tender, bid, mustHaveReason(bid, tender));
      else await assess('Bringing the bid back', tender, bid.id, { setAside: null });
      return bid;
    },
    { done: (before) => (before.setAside === null ? BID_SET_ASIDE : 'Bid brought back'), toast: true },
  );
}

export function useSetAside(tender: OwnTenderDetail, bid: ComparedBid, onDone: () => void): Entry<{ reason: string }> {
  return useEntry({
    schema: z.object({ reason: setAsideReason }),
    initial: { reason: bid.meetsRequirements ? '' : mustHaveReason(bid, tender) },
    keepAs: `set aside ${bid.id}`,
    send: ({ reason }) => setAside(tender, bid, reason),
    done: BID_SET_ASIDE,
    onDone,
  });
}

/** A phone's decimal pad has no minus key, so the sign is a field of its own. */
export interface TypedAdjustment {
  label: string;
  sign: 'plus' | 'minus';
  amount: string;
}
export type AdjustmentsEntry = Entry<{ adjustments: TypedAdjustment[] }, { adjustments: Adjustment[] }>;

export const NEW_ADJUSTMENT: TypedAdjustment = { label: '', sign: 'plus', amount: '' };

/** A line that was left empty is no adjustment. */
function adjustmentsForm(currency: string | null) {
  const filled = z.object({
    label: adjustmentInput.shape.label,
    amount: typedNumber(2, adjustmentInput.shape.amount, currency),
  });
  const line = z
    .object({ label: z.string(), sign: z.enum(['plus', 'minus']), amount: z.string() })
    .transform((typed, context): Adjustment[] => {
      if (cleanText(typed.label + typed.amount) === '') return [];
      const { data, error } = filled.safeParse(typed);
      for (const { path, message } of error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
      return data ? [{ label: data.label, amount: typed.sign === 'minus' ? -data.amount : data.amount }] : [];
    });
  return z.object({ adjustments: z.array(line).transform((lines) => lines.flat()) });
}

export function useAdjustments(tender: OwnTenderDetail, bid: ComparedBid, onDone: () => void): AdjustmentsEntry {
  const saved = bid.adjustments.map(({ label, amount }): TypedAdjustment => ({
    label,
    sign: amount < 0 ? 'minus' : 'plus',
    amount: amountText(Math.abs(amount)),
  }));
  return useEntry({
    schema: adjustmentsForm(tender.currency),
    initial: { adjustments: saved.length > 0 ? saved : [NEW_ADJUSTMENT] },
    keepAs: `adjustments ${bid.id}`,
    send: (input) => assess('Saving the adjustments', tender, bid.id, input),
    done: 'Adjustments saved',
    onDone,
  });
}
