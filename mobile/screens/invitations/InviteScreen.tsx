import { hasPublishedTerms, type Contact, type OwnTenderDetail } from '@tender/models';
import { useState, type ReactNode } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { ContactCard } from '@/components/contacts/ContactCard';
import type { RowAction } from '@/components/data/FeedRow';
import { TableFeed } from '@/components/data/TableFeed';
import { FilterChips } from '@/components/form/FilterChips';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { Loaded } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { Toolbar } from '@/components/layout/Toolbar';
import { SupplierCard } from '@/components/suppliers/SupplierCard';
import { Callout } from '@/components/ui/Callout';
import { isInvited, useCandidates, type Candidate } from '@/hooks/invitations/useCandidates';
import { useInviting } from '@/hooks/invitations/useInviting';
import { useTender } from '@/hooks/tenders/useTender';
import { linkTo } from '@/navigation/linkTo';
import type { Navigation, StackProps } from '@/navigation/routes';
import { ConfirmAddressNote } from '@/screens/account/ConfirmAddressNote';
import { AddContacts } from '@/screens/contacts/AddContacts';
import { EditContactDialog } from '@/screens/contacts/ContactDialogs';
import { DirectoryFilters } from '@/screens/suppliers/DirectoryFilters';
import { supplierLists } from '@/utils/supplierLists';

import { candidateColumns } from './candidateColumns';
import { EarlierTenderDialog } from './EarlierTenderDialog';
import { InviteFooter } from './InviteFooter';
import { InviteLinkDialog } from './InviteLinkDialog';
import { UnreachableNote } from './UnreachableNote';

function Inviting({ tender, navigation }: { tender: OwnTenderDetail; navigation: Navigation }) {
  const { id, duplicatedFrom } = tender;
  const { feed, directory, only, setOnly } = useCandidates(id);
  const inviting = useInviting(tender, () => navigation.popTo('Tender', { id }));
  const { picks, add, drop, addSaved, followContact, pickFrom } = inviting;
  const [dialog, setDialog] = useState<'link' | 'earlier'>();
  const [editing, setEditing] = useState<Contact>();
  const close = (): void => setDialog(undefined);
  const openProfile = (supplierId: string): void => navigation.navigate('Supplier', { id: supplierId });

  const isPicked = (candidate: Candidate): boolean => picks.some((pick) => pick.id === candidate.id);

  function actionOf(candidate: Candidate): RowAction {
    const { name, contactId } = candidate;
    if (!isInvited(candidate)) {
      const checked = isPicked(candidate);
      return { name, checked, onPress: () => (checked ? drop : add)([{ id: candidate.id, name, contactId }]) };
    }
    return 'contact' in candidate
      ? { name, onPress: () => setEditing(candidate.contact) }
      : { name, to: linkTo('Supplier', { id: candidate.supplier.id }) };
  }

  function renderCard(candidate: Candidate, onPress: () => void): ReactNode {
    const picked = isPicked(candidate);
    if ('contact' in candidate) {
      const { contact } = candidate;
      const choice = contact.invited ? undefined : { picked, toggle: onPress };
      return (
        <ContactCard contact={contact} choice={choice} onEdit={() => setEditing(contact)} onSupplier={openProfile} />
      );
    }
    const { supplier } = candidate;
    if (supplier.invited) return <SupplierCard supplier={supplier} onPress={onPress} />;
    return (
      <SupplierCard supplier={supplier} picked={picked} onPress={onPress} onProfile={() => openProfile(supplier.id)} />
    );
  }

  const header = (
    <>
      <ConfirmAddressNote />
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
      <UnreachableNote />
      <Toolbar>
        <AddContacts onSaved={addSaved} />
        <LinkRow>
          <LinkButton
            icon="history"
            label="Same suppliers as…"
            spokenLabel="Invite the same suppliers as…"
            busy={pickFrom.busy}
            onPress={() => setDialog('earlier')}
          />
          {tender.status === 'published' && (
            <LinkButton icon="link" label="Invite by link" onPress={() => setDialog('link')} />
          )}
        </LinkRow>
      </Toolbar>
      <DirectoryFilters directory={directory}>
        <FilterChips choices={supplierLists} chosen={only} onChange={setOnly} />
      </DirectoryFilters>
    </>
  );

  return (
    <ScreenShell fixed width="full" footer={<InviteFooter status={tender.status} inviting={inviting} />}>
      <TableFeed
        source={feed}
        header={header}
        groupOf={({ group }) => group}
        empty={
          <EmptyNotice
            icon="contacts"
            title={directory.isFiltered ? 'No suppliers match' : 'No suppliers here yet'}
            text="Paste or add the ones that you know. They need no account yet."
          />
        }
        label="Suppliers to invite"
        columns={candidateColumns(isPicked, setEditing)}
        actionOf={actionOf}
        renderCard={renderCard}
      />
      {editing && (
        <EditContactDialog
          contact={editing}
          onChanged={(changed) => followContact(editing.id, changed)}
          onClose={() => setEditing(undefined)}
        />
      )}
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
