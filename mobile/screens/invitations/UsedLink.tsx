import { ButtonRow } from '@/components/buttons/ButtonRow';
import { PushButton } from '@/components/buttons/PushButton';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { Masthead } from '@/components/ui/Masthead';
import { LostPassword } from '@/screens/account/LostPassword';

/** Most who see this have joined already, and have opened their invitation on another device. */
export function UsedLink({ onSignIn }: { onSignIn: () => void }) {
  return (
    <ScreenShell width="narrow">
      <Masthead
        title="This link has already been used"
        text="Sign in if that was you, or ask the buyer for a new one."
      />
      <ButtonRow>
        <PushButton label="Sign in" onPress={onSignIn} />
      </ButtonRow>
      <LostPassword />
    </ScreenShell>
  );
}
