import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { deviceStorage } from '@/services/device/storage';

export const useUnread = create<{ unreadCount: number }>(() => ({ unreadCount: 0 }));

export const setUnreadCount = (unreadCount: number): void => useUnread.setState({ unreadCount });

/** The push toggle. It belongs to the device, as the permission does. */
export const useAlertsWanted = create<{ wanted: boolean }>()(
  persist((): { wanted: boolean } => ({ wanted: true }), { name: 'alerts', storage: deviceStorage() }),
);
