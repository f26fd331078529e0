import { canBeListed, textLimits } from '@tender/models';

import { PushButton } from '@/components/buttons/PushButton';
import { Panel } from '@/components/data/Panel';
import { FormFooter } from '@/components/form/FormFooter';
import { ProfileFields } from '@/components/form/ProfileFields';
import { RestoredNote } from '@/components/form/RestoredNote';
import { TextField } from '@/components/form/TextField';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { useProfileEdit } from '@/hooks/account/useAccount';
import { useUser } from '@/hooks/account/useUser';
import type { StackProps } from '@/navigation/routes';

export function EditProfileScreen({ navigation }: StackProps<'EditProfile'>) {
  const entry = useProfileEdit(() => navigation.goBack());
  const user = useUser();
  const { control } = entry.form;
  const footer = (
    <FormFooter task={entry}>
      <PushButton label="Save" busy={entry.busy} onPress={entry.run} />
    </FormFooter>
  );
  return (
    <ScreenShell onSubmit={entry.run} footer={footer}>
      <RestoredNote onDiscard={entry.discard} />
      <Panel>
        <ProfileFields control={control} isUnlisted={user && !canBeListed(user)} />
        <TextField control={control} name="description" label="Description" multiline countTo={textLimits.prose} />
      </Panel>
    </ScreenShell>
  );
}
