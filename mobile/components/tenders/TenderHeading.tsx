import type { TenderDetail } from '@tender/models';
import type { ReactNode } from 'react';

import { Panel } from '@/components/data/Panel';
import { Across } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { isDecidedElsewhere, isFinalRound } from '@/utils/rounds';

import { DeadlineFact } from './DeadlineFact';
import { decidedPill, FINAL_ROUND, tenderPills, titleOf } from './wording';

export function TenderHeading({ tender, children }: { tender: TenderDetail; children?: ReactNode }) {
  return (
    <Panel>
      <Across spread>
        <AppText kind="small" tone="secondary" bold>
          {tender.reference}
          {isFinalRound(tender) && ` · ${FINAL_ROUND}`}
        </AppText>
        <Pill {...(isDecidedElsewhere(tender) ? decidedPill : tenderPills[tender.status])} />
      </Across>
      <AppText kind="title">{titleOf(tender)}</AppText>
      <DeadlineFact tender={tender} />
      {children}
    </Panel>
  );
}
