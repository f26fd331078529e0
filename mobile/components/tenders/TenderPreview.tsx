import { counted, nameAndCity, quoted, type InvitePreview } from '@tender/models';
import type { ReactNode } from 'react';

import { Fact } from '@/components/data/Fact';
import { Panel } from '@/components/data/Panel';
import { WholeList } from '@/components/items/WholeList';
import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import type { FileOpening } from '@/utils/fileState';

import { DeadlineFact } from './DeadlineFact';
import { NoticeText } from './NoticeText';
import { TermsList } from './TermsList';

interface TenderPreviewProps {
  tender: InvitePreview;
  opening: FileOpening;
  /** Stands at the foot of the top card. */
  children: ReactNode;
}

/** The whole of a tender on one scrolling page, for the holder of an invite link. */
export function TenderPreview({ tender, opening, children }: TenderPreviewProps) {
  const { reference, title, buyer, message, notices, items } = tender;
  const header = (
    <Lines gap="lg">
      <Panel>
        <Across spread>
          <AppText kind="small" tone="teal" bold>
            You are invited to bid
          </AppText>
          <AppText kind="small" tone="secondary" bold>
            {reference}
          </AppText>
        </Across>
        <AppText kind="title">{title}</AppText>
        <Fact icon="business" text={nameAndCity(buyer)} />
        <DeadlineFact tender={tender} />
        <Fact icon="lock" text="Your bid stays sealed until the deadline" />
        {message ? <Callout text={`The buyer writes: ${quoted(message)}`} /> : null}
        {children}
      </Panel>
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
    </Lines>
  );
  return <WholeList items={items} header={header} />;
}
