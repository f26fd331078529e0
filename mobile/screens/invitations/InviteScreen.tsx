import { biddingRefusal, counted, hasPublishedTerms, type ListedSupplier, type OwnTenderDetail } from '@tender/models';
import { useState } from 'react';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { PushButton } from '@/components/buttons/PushButton';
import { CardFeed } from '@/components/data/CardFeed';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { Loaded } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { SupplierCard } from '@/components/suppliers/SupplierCard';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useOfflineBlock } from '@/hooks/core/useOffline';
import { useInviting } from '@/hooks/invitations/useInviting';
import { useDirectory } from '@/hooks/suppliers/useSuppliers';
import { useTender } from '@/hooks/tenders/useTender';
import type { Navigation, StackProps } from '@/navigation/routes';
import { DirectoryFilters } from '@/screens/suppliers/DirectoryFilters';

import { EarlierTenderDialog } from './EarlierTenderDialog';
import { InviteLinkDialog } from './InviteLinkDialog';

function Inviting({ tender, navigation }: { tender: OwnTenderDetail; navigation: Navigation }) {
  const { id, duplicatedFrom } = tender;
  const directory = useDirectory(id);
  const { suggestions, picked, toggle, pickFrom, send } = useInviting(id, () => navigation.popTo('Tender', { id }));
  const [dialog, setDialog] = useState<'link' | 'earlier'>();
  const offline = useOfflineBlock();
  const close = (): void => setDialog(undefined);
  const openProfile = (supplier: ListedSupplier) => () => navigation.navigate('Supplier', { id: supplier.id });

  const suggested = directory.isFiltered ? [] : suggestions;
  const isSuggested = (supplier: ListedSupplier): boolean =>
    suggested.some((suggestion) => suggestion.id === supplier.id);
  const items: ListedSupplier[] = [...suggested, ...directory.feed.items.filter((supplier) => !isSuggested(supplier))];

  const header = (
    <>
      {duplicatedFrom && (
        <Callout icon="content-copy" text="This tender is a duplicate.">
          <LinkButton
            icon="group-add"
            label="Pick the original's invitees"
            busy={pickFrom.busy}
            onPress={() => pickFrom.run(duplicatedFrom)}
          />
        </Callout>
      )}
      <LinkRow>
        <LinkButton icon="link" label="Invite by link" onPress={() => setDialog('link')} />
        <LinkButton
          icon="history"
          label="Same suppliers as…"
          spokenLabel="Invite the same suppliers as…"
          onPress={() => setDialog('earlier')}
        />
      </LinkRow>
      <DirectoryFilters directory={directory} />
    </>
  );
  const footer = (
    <>
      {picked.size > 0 && (
        <ChipRow scrolls>
          {[...picked].map(([supplierId, orgName]) => (
            <Chip
              key={supplierId}
              role="button"
              icon="close"
              label={orgName}
              onPress={() => toggle({ id: supplierId, orgName })}
            />
          ))}
        </ChipRow>
      )}
      <ButtonRow>
        <PushButton
          icon="send"
          label={picked.size > 0 ? `Send ${counted(picked.size, 'invitation')}` : 'Send'}
          busy={send.busy}
          blocked={
            biddingRefusal(tender.status)?.message ??
            offline ??
            (picked.size > 0 ? null : 'Pick at least one supplier first.')
          }
          onPress={send.run}
        />
      </ButtonRow>
    </>
  );

  return (
    <ScreenShell fixed footer={footer}>
      <CardFeed
        source={{ ...directory.feed, items }}
        header={header}
        groupOf={
          suggested.length > 0
            ? (supplier) => (isSuggested(supplier) ? 'Suggested for this tender' : 'Other suppliers')
            : undefined
        }
        empty={
          <EmptyNotice
            icon="link"
            title={directory.isFiltered ? 'No suppliers match' : 'No suppliers here yet'}
            text="Invite the ones that you know by link. They need no account yet."
          />
        }
        renderItem={(supplier) =>
          supplier.invited ? (
            <SupplierCard supplier={supplier} onPress={openProfile(supplier)} />
          ) : (
            <SupplierCard
              supplier={supplier}
              picked={picked.has(supplier.id)}
              onPress={() => toggle(supplier)}
              onProfile={openProfile(supplier)}
            />
          )
        }
      />
      {dialog === 'link' && hasPublishedTerms(tender) && <InviteLinkDialog tender={tender} onClose={close} />}
      {dialog === 'earlier' && <EarlierTenderDialog exceptId={id} onChoose={pickFrom.run} onClose={close} />}
    </ScreenShell>
  );
}

export function InviteScreen({ navigation, route }: StackProps<'Invite'>) {
  return (
    <Loaded remote={useTender<OwnTenderDetail>(route.params.id)}>
      {(tender) => <Inviting tender={tender} navigation={navigation} />}
    </Loaded>
  );
}
