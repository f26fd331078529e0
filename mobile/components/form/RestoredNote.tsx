import { LinkButton } from '@/components/buttons/LinkButton';
import { Callout } from '@/components/ui/Callout';

export function RestoredNote({ onDiscard }: { onDiscard: (() => void) | undefined }) {
  if (!onDiscard) return null;
  return (
    <Callout icon="restore" text="This form still holds what you typed earlier.">
      <LinkButton label="Discard it" onPress={onDiscard} />
    </Callout>
  );
}
