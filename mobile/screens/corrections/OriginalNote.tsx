import { DAY, type OwnTenderDetail } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Callout } from '@/components/ui/Callout';
import { useClock } from '@/hooks/core/useClock';
import { useDetaching, useOriginal } from '@/hooks/corrections/useCorrection';
import { momentText } from '@/utils/timeText';

/** On the draft of a correction: how long it can still replace its original, and the way on once it cannot. */
export function OriginalNote({ tender }: { tender: OwnTenderDetail }) {
  const original = useOriginal(tender);
  const detaching = useDetaching(tender.id);
  const isSoon = useClock((now) => original !== undefined && original.endsAt - now < DAY);
  if (!original) return null;
  if (original.hasEnded)
    return (
      <Callout
        tone="amber"
        title="The original has ended"
        text="It can no longer be corrected. This draft can be published as a tender of its own."
      >
        <LinkButton
          tone="amber"
          icon="add"
          label="Make it a new tender"
          busy={detaching.busy}
          onPress={detaching.run}
        />
      </Callout>
    );
  return (
    <Callout
      tone={isSoon ? 'amber' : 'grey'}
      icon="schedule"
      title={`Publish this before ${momentText(original.endsAt)}`}
      text="The original's bids open then, and it can no longer be corrected. Extend the original if you need longer."
    />
  );
}
