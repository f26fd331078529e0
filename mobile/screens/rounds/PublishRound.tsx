import type { OwnTenderDetail } from '@tender/models';
import { useState } from 'react';

import { PushButton } from '@/components/buttons/PushButton';
import { useFinalRound } from '@/hooks/rounds/useFinalRound';

import { FinalRoundDialog } from './FinalRoundDialog';

interface DraftProps {
  firstId: string;
  draft: OwnTenderDetail;
}

function DraftDialog({ firstId, draft, onClose }: DraftProps & { onClose: () => void }) {
  return <FinalRoundDialog entry={useFinalRound(firstId, draft, onClose)} onClose={onClose} />;
}

/** Stands in for the tender form, since a final round keeps all but its deadline and message. */
export function PublishRound(props: DraftProps) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <PushButton icon="campaign" label="Set deadline and publish" onPress={() => setAsking(true)} />
      {asking && <DraftDialog {...props} onClose={() => setAsking(false)} />}
    </>
  );
}
