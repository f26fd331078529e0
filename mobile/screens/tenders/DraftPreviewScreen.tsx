import { asOffered, type OwnTenderDetail } from '@tender/models';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { PushButton } from '@/components/buttons/PushButton';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { Loaded, StaleNote } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { TenderPreview } from '@/components/tenders/TenderPreview';
import { Callout } from '@/components/ui/Callout';
import { useOpenFile } from '@/hooks/attachments/useOpenFile';
import { useItems } from '@/hooks/items/useItems';
import { useTender } from '@/hooks/tenders/useTender';
import type { StackProps } from '@/navigation/routes';

function DraftPreview({ draft, onBack }: { draft: OwnTenderDetail; onBack: () => void }) {
  const list = useItems(draft);
  const opening = useOpenFile();
  const footer = (
    <ButtonRow>
      <PushButton label="Back to the draft" onPress={onBack} />
    </ButtonRow>
  );
  return (
    <Loaded remote={list}>
      {({ items }) => (
        <ScreenShell fixed width="wide" footer={footer}>
          <TenderPreview tender={{ ...asOffered(draft), status: 'published', items, notices: [] }} opening={opening}>
            <Callout
              tone="amber"
              icon="visibility"
              title="This is a preview"
              text="An invited supplier reads this once you publish. Nothing has been sent."
            />
            <StaleNote remote={list} />
          </TenderPreview>
        </ScreenShell>
      )}
    </Loaded>
  );
}

export function DraftPreviewScreen({ navigation, route }: StackProps<'DraftPreview'>) {
  const { id } = route.params;
  const back = (): void => navigation.popTo('Tender', { id });
  return (
    <Loaded remote={useTender<OwnTenderDetail>(id)}>
      {(tender) =>
        tender.status === 'draft' ? (
          <DraftPreview draft={tender} onBack={back} />
        ) : (
          <ScreenShell>
            <EmptyNotice
              icon="visibility"
              title="This is no longer a draft"
              text="Only a draft has a preview."
              action={{ label: 'Back to the tender', onPress: back }}
            />
          </ScreenShell>
        )
      }
    </Loaded>
  );
}
