import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { roomyStorage } from '@/services/device/storage';

export interface Write {
  /** What the user would call it, as the start of a sentence: "Your bid". */
  name: string;
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  data?: object;
  /** Of two writes with one subject, the later stands. Without one, the method and the address are the subject. */
  subject?: string;
  /** Another body is another thing, as a second question is: it neither replaces nor is replaced. */
  adds?: boolean;
  /** The version that the user was looking at. */
  replaces?: number;
  /** Ties the calls of one Save together. */
  saveId?: string;
  /** The tender whose deadline ends this write's chance. */
  until?: { id: string; deadline: string };
  /** Holds a password, a token or a file, so it is never stored and never shares its key with another body. */
  secret?: boolean;
}

/** A write that has left the device, and whose outcome is not known yet. */
export interface Attempt extends Write {
  id: string;
  /** Its Idempotency-Key. */
  key: string;
  subject: string;
  sentAt: number;
  /** A request for it is on its way. */
  sending: boolean;
  /** A request for it has gone unanswered. */
  doubted: boolean;
  /** It is no longer shown, but its key still guards against a second entity. */
  hidden?: boolean;
  /** No version guards what it makes, so it is remembered after it was taken, for a later write to amend. */
  amendable?: boolean;
  taken?: boolean;
}

/** Oldest first. They outlast a restart, as their requests may. */
export const useAttempts = create<{ attempts: Attempt[] }>()(
  persist((): { attempts: Attempt[] } => ({ attempts: [] }), {
    name: 'attempts',
    storage: roomyStorage(),
    skipHydration: true,
    partialize: ({ attempts }) => ({
      attempts: attempts.filter(({ secret }) => !secret).map((each) => ({ ...each, sending: false, doubted: true })),
    }),
  }),
);

export const allAttempts = (): Attempt[] => useAttempts.getState().attempts;

export function addAttempt(attempt: Attempt): void {
  useAttempts.setState({ attempts: [...allAttempts(), attempt] });
}

export function markAttempt(id: string, change: Partial<Attempt>): void {
  useAttempts.setState({ attempts: allAttempts().map((each) => (each.id === id ? { ...each, ...change } : each)) });
}

export function removeAttempts(isOver: (attempt: Attempt) => boolean): void {
  useAttempts.setState({ attempts: allAttempts().filter((each) => !isOver(each)) });
}

/** What the user is told is not confirmed yet: of each subject, the latest. */
export function unconfirmedAmong(attempts: Attempt[]): Attempt[] {
  return attempts.filter(
    (attempt, index) =>
      attempt.doubted &&
      !attempt.hidden &&
      !attempts.slice(index + 1).some(({ subject }) => subject === attempt.subject),
  );
}
