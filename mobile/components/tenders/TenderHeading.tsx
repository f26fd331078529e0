import type { SharedTender } from '@tender/models';
import type { ReactNode } from 'react';

import { Panel } from '@/components/data/Panel';
import { Across } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';

import { DeadlineFact } from './DeadlineFact';
import { tenderPills, titleOf } from './wording';

export function TenderHeading({ tender, children }: { tender: SharedTender; children?: ReactNode }) {
  return (
    <Panel>
      <Across spread>
        <AppText kind="small" tone="secondary" bold>
          {tender.reference}
        </AppText>
        <Pill {...tenderPills[tender.status]} />
      </Across>
      <AppText kind="title">{titleOf(tender)}</AppText>
      <DeadlineFact tender={tender} />
      {children}
    </Panel>
  );
}
