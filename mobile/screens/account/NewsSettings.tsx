import type { Role } from '@tender/models';

import { SwitchPanel } from '@/components/form/SwitchPanel';
import { Callout, type CalloutProps } from '@/components/ui/Callout';
import { useWish } from '@/hooks/account/useAccount';
import { useServerInfo } from '@/hooks/mail/useServerInfo';
import { useAlertSetting, type AlertPermission } from '@/hooks/notifications/useAlertSetting';

import { ConfirmAddressNote } from './ConfirmAddressNote';

const mailed: Record<Role, string> = {
  buyer: 'News that you have not read within a minute is mailed to you. A mail never holds a price.',
  supplier:
    'Invitations are mailed to you, as is news that you have not read within a minute. A mail never holds a price.',
};

const alertHints: Partial<Record<AlertPermission, CalloutProps>> = {
  refused: {
    tone: 'amber',
    text: "Permission for alerts was refused. Allow them in your device's or browser's settings. Notifications still appear in the app.",
  },
  unsupported: { tone: 'grey', text: 'This browser cannot show alerts. Notifications still appear in the app.' },
};

/** What the user is told of, and how. */
export function NewsSettings({ role }: { role: Role }) {
  const [alerts, mail, newTenders] = [useAlertSetting(), useWish('wantsMail'), useWish('wantsNewTenders')];
  const hint = alerts.permission && alertHints[alerts.permission];
  const hasMail = useServerInfo()?.mail;
  return (
    <>
      <SwitchPanel
        title="Push alerts"
        text="Alerts need the app running. Whatever you miss waits under Notifications."
        setting={alerts}
      >
        {hint && <Callout {...hint} />}
      </SwitchPanel>
      {role === 'supplier' && (
        <SwitchPanel title="New tenders" text="Hear of each new open tender in your categories." setting={newTenders} />
      )}
      {hasMail && (
        <SwitchPanel title="Mail" text={mailed[role]} setting={mail}>
          <ConfirmAddressNote />
        </SwitchPanel>
      )}
    </>
  );
}
