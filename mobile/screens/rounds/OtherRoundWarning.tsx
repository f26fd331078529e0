import type { OwnTenderDetail } from '@tender/models';

import { Callout } from '@/components/ui/Callout';
import { useOtherRound } from '@/hooks/rounds/useOtherRound';
import { isFinalRound } from '@/utils/rounds';

/** What an award does to the other of a purchase's two rounds. */
export function OtherRoundWarning({ tender }: { tender: OwnTenderDetail }) {
  if (!useOtherRound(tender)) return null;
  const text = isFinalRound(tender)
    ? 'This also ends the first tender. Its offers no longer stand, and each bidder hears one result.'
    : 'This also ends the final round for good. Final offers that are still sealed are never opened.';
  return <Callout tone="amber" icon="replay" text={text} />;
}
