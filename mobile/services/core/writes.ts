// The app's own outbox. Every signed-in write goes through `send`.
import { useStore } from 'zustand';

import { recordStorage } from '@/services/device/recordStorage';

import type { Attempt, Write } from './attempts';
import { request } from './http';
import { createOutbox } from './outbox';

/** What a caller may add to any write. */
export type WriteOptions = Pick<Write, 'replaces' | 'saveId' | 'until' | 'drafts' | 'unfinished'>;

export const outbox = createOutbox(recordStorage, request);
export const { drafts, writer } = outbox;
export const { send } = writer;

export const allAttempts = (): Attempt[] => writer.store.getState().attempts;

export function useAttempts<Slice>(select: (attempts: Attempt[]) => Slice): Slice {
  return useStore(writer.store, ({ attempts }) => select(attempts));
}
