import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { watchSavedValue } from '@/services/device/otherTabs';
import { savedValues } from '@/services/device/savedValues';

export const useUnread = create<{ unreadCount: number }>(() => ({ unreadCount: 0 }));

export const setUnreadCount = (unreadCount: number): void => useUnread.setState({ unreadCount });

const ALERTS_KEY = 'alerts';

/** The push toggle. It belongs to the device, as the permission does. */
export const useAlertsWanted = create<{ wanted: boolean }>()(
  persist((): { wanted: boolean } => ({ wanted: true }), {
    name: ALERTS_KEY,
    storage: createJSONStorage(() => savedValues),
  }),
);

/** Whichever tab is polling raises the alerts, so each follows the toggle. Gives a function that stops. */
export const watchAlertsWanted = (): (() => void) =>
  watchSavedValue(ALERTS_KEY, () => void useAlertsWanted.persist.rehydrate());
