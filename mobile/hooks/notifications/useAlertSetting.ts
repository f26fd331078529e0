import { useEffect, useState } from 'react';

import { systemAlerts } from '@/services/device/alerts';
import type { AlertPermission } from '@/services/device/types';
import { pushChannel } from '@/services/push/pushChannel';
import { useAlertsWanted } from '@/stores/inbox';

import { useForeground } from './useForeground';

export function useAlertSetting(): { on: boolean; refused: boolean; set: (wanted: boolean) => Promise<void> } {
  const wanted = useAlertsWanted((state) => state.wanted);
  const [permission, setPermission] = useState<AlertPermission>('unasked');
  const foreground = useForeground();
  // The permission may have been changed in the system's settings meanwhile.
  useEffect(() => void (foreground && systemAlerts.permission().then(setPermission)), [foreground]);

  return {
    on: wanted && permission === 'granted',
    refused: permission === 'refused',
    async set(nowWanted) {
      useAlertsWanted.setState({ wanted: nowWanted });
      if (nowWanted) setPermission((await pushChannel.requestPermission()) ? 'granted' : 'refused');
    },
  };
}
