import { hasPublishedTerms, type ComparedBid, type OwnTenderDetail, type PublishedTenderDetail } from '@tender/models';
import type { ReactNode } from 'react';

import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { Loaded } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { SealedPanel } from '@/components/tenders/SealedPanel';
import { TenderHeading } from '@/components/tenders/TenderHeading';
import { useOpenedBids } from '@/hooks/comparison/useComparison';
import { useTender } from '@/hooks/tenders/useTender';
import { isFinalRound } from '@/utils/rounds';

export interface Opened {
  tender: PublishedTenderDetail;
  bids: ComparedBid[];
}

/** What the comparison's screens stand on: a tender and its opened bids, or the reason that there are none to show. */
export function OpenedBids({ tenderId, children }: { tenderId: string; children: (opened: Opened) => ReactNode }) {
  const remoteTender = useTender<OwnTenderDetail>(tenderId);
  const remoteBids = useOpenedBids(remoteTender.data);
  const whenOpened = (tender: PublishedTenderDetail, bids: ComparedBid[]): ReactNode =>
    bids.length > 0 ? (
      children({ tender, bids })
    ) : (
      <ScreenShell>
        <EmptyNotice
          icon="inbox"
          title="No bids arrived"
          text={
            isFinalRound(tender)
              ? 'The first offers are in the first tender.'
              : 'Duplicate the tender to try again, or cancel it.'
          }
        />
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
