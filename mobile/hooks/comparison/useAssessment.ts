import {
  assessBids,
  FAILS_MUST_HAVE,
  setAsideReason,
  textLimits,
  unmetMustHaves,
  type Adjustment,
  type ComparedBid,
  type OwnTenderDetail,
} from '@tender/models';
import * as z from 'zod';

import { useEntry, type Entry, type EntryBasis } from '@/hooks/core/useEntry';
import { useTask } from '@/hooks/core/useTask';
import { keepTender } from '@/hooks/tenders/useTender';
import { read } from '@/services/core/calls';
import type { WriteOptions } from '@/services/core/writes';
import { assessmentCalls, type AssessmentChange } from '@/services/entities/assessments';
import { bidCalls } from '@/services/entities/bids';
import { tenderCalls } from '@/services/entities/tenders';
import { remember, remembered } from '@/stores/cache';
import { editedFields } from '@/utils/fieldRules';
import type { Task } from '@/utils/viewState';

import { adjustmentFields, adjustmentLines, typedAdjustments, type TypedAdjustment } from './adjustmentFields';

/** A bid and its tender, as they were last read. */
interface Seen {
  tender: OwnTenderDetail;
  bid: ComparedBid;
}

const BID_SET_ASIDE = 'Bid set aside';

/** Shows the outcome without waiting for the next read: one bid set aside changes the marks of the others. */
async function assess(
  name: string,
  { tender, bid }: Seen,
  change: AssessmentChange,
  options?: WriteOptions,
): Promise<void> {
  const { tenderVersion, ...assessed } = await assessmentCalls.save(name, bid, change, {
    ...options,
    replaces: tender.version,
  });
  const latest = remembered(tenderCalls.one<OwnTenderDetail>(tender.id)) ?? tender;
  if (latest.version > tenderVersion) return;
  keepTender({ ...latest, version: tenderVersion });
  const bids = remembered(bidCalls.compared(tender.id))?.items.map((each) => (each.id === bid.id ? assessed : each));
  if (bids) remember(bidCalls.compared(tender.id), { items: assessBids(bids, tender.budget) });
}

/** Gives a form what it needs to send over what was seen, and over what is there now if the server refuses that. */
function basedOn<Basis>(
  seen: Seen,
  basisOf: (seen: Seen) => Basis,
): Basis & { reread: () => Promise<Basis | undefined> } {
  const { id } = seen.tender;
  async function reread(): Promise<Basis | undefined> {
    const [tender, bids] = await Promise.all([read(tenderCalls.one<OwnTenderDetail>(id)), read(bidCalls.compared(id))]);
    keepTender(tender);
    remember(bidCalls.compared(id), bids);
    const bid = bids.items.find((each) => each.id === seen.bid.id);
    return bid && basisOf({ tender, bid });
  }
  return { ...basisOf(seen), reread };
}

const setAside = (seen: Seen, reason: string, options?: WriteOptions): Promise<void> =>
  assess('Setting the bid aside', seen, { setAside: reason }, options);

function mustHaveReason({ tender, bid }: Seen): string {
  const reason = `${FAILS_MUST_HAVE}: ${unmetMustHaves(bid, tender).join('; ')}`;
  return [...reason].slice(0, textLimits.prose).join('');
}

/** The two steps that need no form: brings back a bid that is set aside, or sets one aside for its failed must-haves. */
export function useAsideToggle(tender: OwnTenderDetail): Task<[ComparedBid]> {
  return useTask(
    async (bid: ComparedBid) => {
      const seen = { tender, bid };
      if (bid.setAside === null) await setAside(seen, mustHaveReason(seen));
      else await assess('Bringing the bid back', seen, { setAside: null });
      return bid;
    },
    { done: (before) => (before.setAside === null ? BID_SET_ASIDE : 'Bid brought back'), toast: true },
  );
}

const reasonForm = z.object({ reason: setAsideReason });
const reasonFields = editedFields({ reason: 'Reason' });
type Reason = z.infer<typeof reasonForm>;

const reasonBasis = (seen: Seen): EntryBasis<Reason, Reason, void> => ({
  initial: { reason: seen.bid.setAside ?? (seen.bid.meetsRequirements ? '' : mustHaveReason(seen)) },
  fields: reasonFields,
  send: ({ reason }, options) => setAside(seen, reason, options),
});

export function useSetAside(tender: OwnTenderDetail, bid: ComparedBid, onDone: () => void): Entry<Reason> {
  return useEntry({
    ...basedOn({ tender, bid }, reasonBasis),
    schema: reasonForm,
    keepAs: `set aside ${bid.id}`,
    done: BID_SET_ASIDE,
    onDone,
  });
}

type Adjusting<Line> = { adjustments: Line[] };
export type AdjustmentsEntry = Entry<Adjusting<TypedAdjustment>, Adjusting<Adjustment>>;

const adjustmentsBasis = (seen: Seen): EntryBasis<Adjusting<TypedAdjustment>, Adjusting<Adjustment>, void> => ({
  initial: { adjustments: typedAdjustments(seen.bid.adjustments) },
  fields: adjustmentFields(seen.tender.currency),
  send: (change, options) => assess('Saving the adjustments', seen, change, options),
});

export function useAdjustments(tender: OwnTenderDetail, bid: ComparedBid, onDone: () => void): AdjustmentsEntry {
  return useEntry({
    ...basedOn({ tender, bid }, adjustmentsBasis),
    schema: z.object({ adjustments: adjustmentLines(tender.currency) }),
    keepAs: `adjustments ${bid.id}`,
    done: 'Adjustments saved',
    onDone,
  });
}
