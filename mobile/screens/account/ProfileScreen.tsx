import { ButtonRow } from '@/components/buttons/ButtonRow';
import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { PushButton } from '@/components/buttons/PushButton';
import { Fact } from '@/components/data/Fact';
import { Panel } from '@/components/data/Panel';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { RatingLabel } from '@/components/suppliers/RatingLabel';
import { LinkedText } from '@/components/ui/LinkedText';
import { Pill } from '@/components/ui/Pill';
import { useUser } from '@/hooks/account/useUser';
import type { TabProps } from '@/navigation/routes';
import { exactMomentText } from '@/utils/timeText';

import { DeletionPanel } from './DeletionPanel';
import { NewsSettings } from './NewsSettings';
import { SignOutButton } from './SignOutButton';
import { UnfinishedNotes } from './UnfinishedNotes';

export function ProfileScreen({ navigation }: TabProps<'Profile'>) {
  const user = useUser();
  if (!user) return null;
  const isSupplier = user.role === 'supplier';
  return (
    <ScreenShell>
      <Panel title={user.orgName} aside={<Pill label={isSupplier ? 'Supplier' : 'Buyer'} tone="teal" />}>
        {user.description ? <LinkedText text={user.description} /> : null}
        <Fact icon="mail" text={user.email} />
        <Fact icon="place" text={user.city} />
        <Fact icon="category" text={user.categories.join(', ')} />
        {user.passwordResetAt && (
          <Fact icon="lock-reset" text={`Password reset by a link on ${exactMomentText(user.passwordResetAt)}`} />
        )}
        {isSupplier && <RatingLabel rating={user} />}
        <LinkRow>
          <LinkButton icon="edit" label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
          {!user.needsPassword && (
            <LinkButton icon="key" label="Change password" onPress={() => navigation.navigate('ChangePassword')} />
          )}
        </LinkRow>
        {isSupplier && (
          <ButtonRow>
            <PushButton
              icon="star"
              label="My reviews and public profile"
              onPress={() => navigation.navigate('Supplier', { id: user.id })}
            />
          </ButtonRow>
        )}
      </Panel>
      <UnfinishedNotes user={user} />
      <NewsSettings role={user.role} />
      <DeletionPanel user={user} />
      <ButtonRow>
        <SignOutButton user={user} />
      </ButtonRow>
    </ScreenShell>
  );
}
