import { isolated, type ComparedBid } from '@tender/models';

import { Contender } from '@/components/comparison/Contender';
import { Panel } from '@/components/data/Panel';
import { AppText } from '@/components/ui/AppText';

import type { Opened } from './OpenedBids';

/** After the last award fell through: the first of `bids`, in their order, that can still win. */
export function RunnerUpPanel({ tender, bids, onAward }: Opened & { onAward: (bid: ComparedBid) => void }) {
  const struck = tender.struckAwards.at(-1);
  if (!struck || tender.status !== 'evaluating') return null;
  const runnerUp = bids.find(({ canWin }) => canWin);
  return (
    <Panel title="Next in line">
      <AppText kind="small" tone="secondary">
        The award to {isolated(struck.supplierName)} fell through.
        {!runnerUp && ' No remaining bid can be awarded. You can cancel the tender, or duplicate it to try again.'}
      </AppText>
      {runnerUp && (
        <Contender
          bid={runnerUp}
          tender={tender}
          offer={runnerUp}
          spokenLabel={`Award to the runner-up, ${runnerUp.supplier.orgName}`}
          onAward={() => onAward(runnerUp)}
        />
      )}
    </Panel>
  );
}
