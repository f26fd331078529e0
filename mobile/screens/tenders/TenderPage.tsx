import { historyLabel, type TenderDetail } from '@tender/models';
import type { ReactNode } from 'react';

import { LabelValue } from '@/components/data/LabelValue';
import { Panel } from '@/components/data/Panel';
import { ShortFeed } from '@/components/data/ShortFeed';
import { Columns, Pane } from '@/components/layout/Columns';
import { Loaded, StaleNote } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { useAtDesk } from '@/components/layout/useAtDesk';
import { TenderTitle } from '@/components/tenders/TenderHeading';
import { TermsList } from '@/components/tenders/TermsList';
import { useOpenFile } from '@/hooks/attachments/useOpenFile';
import { useHistory, useTender } from '@/hooks/tenders/useTender';
import type { Navigation } from '@/navigation/routes';
import { ItemsPanel } from '@/screens/items/ItemsPanel';
import { NoticesPanel } from '@/screens/notices/NoticesPanel';
import { QuestionsPanel } from '@/screens/questions/QuestionsPanel';
import { momentText } from '@/utils/timeText';

function HistoryPanel({ id }: { id: string }) {
  return (
    <Panel title="History">
      <ShortFeed
        source={useHistory(id)}
        empty="Nothing has happened yet."
        renderItem={(entry) => <LabelValue small label={historyLabel(entry)} value={momentText(entry.at)} />}
      />
    </Panel>
  );
}

interface TenderPageProps {
  id: string;
  navigation: Navigation;
  /** Where the tender stands for this viewer, and the next step. */
  children: (tender: TenderDetail) => ReactNode;
}

export function TenderPage({ id, navigation, children }: TenderPageProps) {
  const remote = useTender(id);
  const opening = useOpenFile();
  const atDesk = useAtDesk();
  return (
    <Loaded remote={remote}>
      {(tender) => (
        <ScreenShell width="wide">
          <StaleNote remote={remote} />
          {atDesk && <TenderTitle tender={tender} />}
          <Columns reversed>
            <Pane side>
              {children(tender)}
              {tender.status !== 'draft' && atDesk && <HistoryPanel id={tender.id} />}
            </Pane>
            <Pane>
              {tender.status !== 'draft' && <NoticesPanel tenderId={tender.id} />}
              <Panel title="Terms">
                <TermsList tender={tender} opening={opening} />
              </Panel>
              {tender.itemCount > 0 && (
                <ItemsPanel tender={tender} onWhole={() => navigation.navigate('Items', { id: tender.id })} />
              )}
              {tender.status !== 'draft' && <QuestionsPanel tender={tender} />}
              {tender.status !== 'draft' && !atDesk && <HistoryPanel id={tender.id} />}
            </Pane>
          </Columns>
        </ScreenShell>
      )}
    </Loaded>
  );
}
