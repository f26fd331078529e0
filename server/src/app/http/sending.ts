import { fieldMessages, writeHeaders } from '@tender/models';
import type { FastifyRequest } from 'fastify';

import { invalid } from '../../platform/refusal';
import type { Context, Sending } from '../../purchase/context';

export interface Arrival {
  at: () => number | undefined;
  /** Lets the openings that wait for this request go on. */
  answered: () => void;
}

/** Some seconds of a fast line. */
const UPLOAD_AHEAD_BYTES = 4 * 1024 * 1024;
/** In milliseconds. */
const UPLOAD_WATCH = 5;

/** Reads the clock when the request's last byte has come, before it waits for anything. */
export function watchArrival({ now, arrivals }: Context, { raw }: FastifyRequest, isUpload: boolean): Arrival {
  let at: number | undefined;
  let release: (() => void) | undefined;
  // An upload is not read until its turn, and no event tells that an unread request is whole.
  const watch = isUpload ? setInterval(stamp, UPLOAD_WATCH) : undefined;
  function stamp(): void {
    if (raw.complete || raw.destroyed) stopWatching();
    if (raw.complete) release = arrivals.note((at = now()));
  }
  function stopWatching(): void {
    clearInterval(watch);
    raw.off('end', stamp);
  }
  raw.on('end', stamp);
  // Asking for more than has come takes nothing, and lets that much come in while the request waits.
  if (isUpload) raw.read(UPLOAD_AHEAD_BYTES);

  return {
    at: () => at,
    answered() {
      stopWatching();
      release?.();
    },
  };
}

export function sendingOf({ headers }: FastifyRequest, senderId: string, arrival: Arrival): Sending {
  const { data, error } = writeHeaders.safeParse({
    'Replaces-Version': headers['replaces-version'],
    'Save-Id': headers['save-id'],
  });
  if (!data) throw invalid(fieldMessages(error.issues));
  return { senderId, arrivedAt: arrival.at, replaces: data['Replaces-Version'], saveId: data['Save-Id'] };
}
