import { counted, isolated, nameAndCity, quoted, type InvitePreview, type SharedTender } from '@tender/models';
import type { ReactNode } from 'react';

import { Fact } from '@/components/data/Fact';
import { Panel } from '@/components/data/Panel';
import { WholeList } from '@/components/items/WholeList';
import { IntroducedList } from '@/components/layout/Columns';
import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import type { FileOpening } from '@/utils/fileState';

import { DeadlineFact } from './DeadlineFact';
import { NoticeText } from './NoticeText';
import { TermsList } from './TermsList';
import { quantityText, titleOf } from './wording';

interface TenderPreviewProps {
  tender: SharedTender & Pick<InvitePreview, 'buyer' | 'message' | 'notices' | 'items' | 'attachments'>;
  opening: FileOpening;
  /** Stands at the foot of the top card. */
  children: ReactNode;
}

/** The whole of a tender on one scrolling page, for the holder of an invite link, and for a buyer who checks a draft. */
export function TenderPreview({ tender, opening, children }: TenderPreviewProps) {
  const { reference, buyer, message, notices, items, deliveryPlace } = tender;
  const amount = quantityText(tender);
  const topCard = (
    <Panel>
      <Across spread>
        <AppText kind="small" tone="teal" bold>
          You are invited to bid
        </AppText>
        <AppText kind="small" tone="secondary" bold>
          {reference}
        </AppText>
      </Across>
      <AppText kind="title">{titleOf(tender)}</AppText>
      {amount && deliveryPlace ? (
        <Fact icon="inventory-2" text={`${amount}, delivered to ${isolated(deliveryPlace)}`} />
      ) : null}
      <Fact icon="business" text={nameAndCity(buyer)} />
      <DeadlineFact tender={tender} />
      <Fact icon="lock" text="Your bid stays sealed until the deadline" />
      {message ? <Callout text={`The buyer writes: ${quoted(message)}`} /> : null}
      {children}
    </Panel>
  );
  const terms = (
    <>
      {notices.length > 0 && (
        <Panel title="Notices">
          {notices.map((notice) => (
            <NoticeText key={notice.id} {...notice} />
          ))}
        </Panel>
      )}
      <Panel title="Terms">
        <TermsList tender={tender} opening={opening} />
      </Panel>
      {items.length > 0 && <AppText kind="heading">{counted(items.length, 'item')}</AppText>}
    </>
  );
  return (
    <IntroducedList introduction={topCard}>
      {(header) => (
        <WholeList
          items={items}
          header={
            <Lines gap="lg">
              {header}
              {terms}
            </Lines>
          }
        />
      )}
    </IntroducedList>
  );
}
