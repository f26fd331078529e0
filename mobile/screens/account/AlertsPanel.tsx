import { Switch } from 'react-native';

import { Panel } from '@/components/data/Panel';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useAlertSetting } from '@/hooks/notifications/useAlertSetting';
import { palette } from '@/styles/tokens';

export function AlertsPanel() {
  const { on, refused, set } = useAlertSetting();
  return (
    <Panel
      title="Push alerts"
      aside={
        <Switch
          aria-label="Push alerts"
          value={on}
          onValueChange={set}
          trackColor={{ true: palette.teal, false: palette.outline }}
        />
      }
    >
      <AppText kind="small" tone="secondary">
        Alerts need the app running. Whatever you miss waits under Notifications.
      </AppText>
      {refused && (
        <Callout
          tone="amber"
          text="Permission for alerts was refused. Allow them in your device's or browser's settings. Notifications still appear in the app."
        />
      )}
    </Panel>
  );
}
