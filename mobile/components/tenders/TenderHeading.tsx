import type { TenderDetail } from '@tender/models';
import type { ReactNode } from 'react';

import { Panel } from '@/components/data/Panel';
import { Across, Lines } from '@/components/layout/Lines';
import { useAtDesk } from '@/components/layout/useAtDesk';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';

import { DeadlineFact } from './DeadlineFact';
import { FINAL_ROUND, tenderPillOf, titleOf } from './wording';

export function TenderTitle({ tender }: { tender: TenderDetail }) {
  const atDesk = useAtDesk();
  return (
    <Lines gap={atDesk ? 'xs' : 'md'}>
      <Across spread={!atDesk}>
        <AppText kind="small" tone="secondary" bold>
          {tender.purchaseReference}
          {tender.followUpKind === 'final_round' && ` · ${FINAL_ROUND}`}
        </AppText>
        <Pill {...tenderPillOf(tender)} />
      </Across>
      <AppText kind="title">{titleOf(tender)}</AppText>
    </Lines>
  );
}

/** A tender's top card. At a desk the title is not in it, but over both columns of the page. */
export function TenderHeading({ tender, children }: { tender: TenderDetail; children?: ReactNode }) {
  const atDesk = useAtDesk();
  return (
    <Panel title={atDesk ? 'Where it stands' : undefined}>
      {!atDesk && <TenderTitle tender={tender} />}
      <DeadlineFact tender={tender} />
      {children}
    </Panel>
  );
}
