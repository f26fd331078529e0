import { LinkButton } from '@/components/buttons/LinkButton';
import { useAlertSetting } from '@/hooks/notifications/useAlertSetting';

/** Stands where the user starts to wait for news. The system asks for permission only if this is tapped. */
export function AlertOffer() {
  const { isUndecided, set } = useAlertSetting();
  return isUndecided && <LinkButton icon="notifications-none" label="Turn on alerts" onPress={() => void set(true)} />;
}
