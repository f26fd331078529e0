import type { Notification } from '@tender/models';
import { EventEmitter } from 'eventemitter3';

import { systemAlerts } from '@/services/device/alerts';

/** How notifications reach the app. A push vendor would be another implementation of this. */
export interface PushChannel {
  requestPermission(): Promise<boolean>;
  getToken(): Promise<string | null>;
  /** Gives a function that stops listening. */
  onMessage(handler: (notification: Notification) => void): () => void;
}

/** The in-app poll emits here, and so can a test. */
export const localMessages = new EventEmitter<{ message: [Notification] }>();

export const pushChannel: PushChannel = {
  requestPermission: async () => (await systemAlerts.request()) === 'granted',
  getToken: () => Promise.resolve(null),
  onMessage(handler) {
    localMessages.on('message', handler);
    return () => localMessages.off('message', handler);
  },
};
