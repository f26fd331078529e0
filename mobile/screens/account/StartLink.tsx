import { LinkButton } from '@/components/buttons/LinkButton';
import { useUser } from '@/hooks/account/useUser';
import type { StackProps } from '@/navigation/routes';

export interface StartLinkProps {
  navigation: Pick<StackProps<'Home'>['navigation'], 'reset'>;
}

/** The way on from a link's screen, which is often the app's only one. */
export function StartLink({ navigation }: StartLinkProps) {
  const start = useUser() ? 'Home' : 'Welcome';
  return <LinkButton centred label="Go to the start" onPress={() => navigation.reset({ routes: [{ name: start }] })} />;
}
