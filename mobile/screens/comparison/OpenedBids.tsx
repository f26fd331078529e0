import { hasPublishedTerms, type ComparedBid, type OwnTenderDetail, type PublishedTenderDetail } from '@tender/models';
import type { ReactNode } from 'react';

import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { Loaded } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { SealedPanel } from '@/components/tenders/SealedPanel';
import { TenderHeading } from '@/components/tenders/TenderHeading';
import { useOpenedBids } from '@/hooks/comparison/useComparison';
import { useTender } from '@/hooks/tenders/useTender';

export interface Opened {
  tender: PublishedTenderDetail;
  bids: ComparedBid[];
}

interface OpenedBidsProps {
  tenderId: string;
  /** Stands with the word that no bids arrived. */
  beside?: (tender: PublishedTenderDetail) => ReactNode;
  children: (opened: Opened) => ReactNode;
}

/**
 * What the comparison's screens stand on: a tender and its opened bids, or the reason that there are none to show.
 * A purchase has one comparison, so a final round's id gives that of its first round.
 */
export function OpenedBids({ tenderId, beside, children }: OpenedBidsProps) {
  const named = useTender<OwnTenderDetail>(tenderId);
  const firstId = named.data?.followUpKind === 'final_round' ? named.data.follows : null;
  const first = useTender<OwnTenderDetail>(firstId ?? undefined);
  const remoteTender = firstId ? first : named;
  const remoteBids = useOpenedBids(remoteTender.data);
  const whenOpened = (tender: PublishedTenderDetail, bids: ComparedBid[]): ReactNode =>
    bids.length > 0 ? (
      children({ tender, bids })
    ) : (
      <ScreenShell>
        {beside?.(tender)}
        <EmptyNotice icon="inbox" title="No bids arrived" text="Duplicate the tender to try again, or cancel it." />
      </ScreenShell>
    );

  return (
    <Loaded remote={remoteTender}>
      {(tender) =>
        !hasPublishedTerms(tender) || tender.openedAt === null ? (
          <ScreenShell>
            <TenderHeading tender={tender}>
              {hasPublishedTerms(tender) && tender.status !== 'draft' && <SealedPanel tender={tender} />}
            </TenderHeading>
          </ScreenShell>
        ) : (
          <Loaded remote={remoteBids}>{(bids) => whenOpened(tender, bids)}</Loaded>
        )
      }
    </Loaded>
  );
}
