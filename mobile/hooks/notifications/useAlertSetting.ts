import { useEffect } from 'react';
import { create } from 'zustand';

import { systemAlerts } from '@/services/device/alerts';
import type { AlertPermission } from '@/services/device/types';
import { pushChannel } from '@/services/push/pushChannel';
import { useAlertsWanted } from '@/stores/inbox';

import { useForeground } from './useForeground';

export type { AlertPermission };

export interface AlertSetting {
  on: boolean;
  /** Unknown until the system has answered. */
  permission?: AlertPermission;
  /** Whether the user has neither been asked nor turned alerts off. */
  isUndecided: boolean;
  /** Call it straight from a tap, or a browser shows no prompt. */
  set: (wanted: boolean) => Promise<void>;
}

/** Shared, as Profile stays mounted under a tender that asks. */
const usePermission = create<{ permission?: AlertPermission }>(() => ({}));

async function readPermission(): Promise<void> {
  usePermission.setState({ permission: await systemAlerts.permission() });
}

async function set(wanted: boolean): Promise<void> {
  useAlertsWanted.setState({ wanted });
  if (!wanted) return;
  await pushChannel.requestPermission();
  await readPermission();
}

export function useAlertSetting(): AlertSetting {
  const [{ wanted }, { permission }, foreground] = [useAlertsWanted(), usePermission(), useForeground()];
  // The permission may have been changed in the system's settings meanwhile.
  useEffect(() => void (foreground && readPermission()), [foreground]);
  return { on: wanted && permission === 'granted', permission, isUndecided: wanted && permission === 'unasked', set };
}
