import { fieldMessages, writeHeaders } from '@tender/models';
import type { FastifyRequest } from 'fastify';

import type { Context, Sending } from '../core/context';
import { invalid } from '../core/refusal';

export interface Arrival {
  at: () => number | undefined;
  /** Lets the openings that wait for this request go on. */
  answered: () => void;
}

/** Reads the clock when the request's last byte has come, before it waits for anything. */
export function watchArrival({ now, arrivals }: Context, { raw }: FastifyRequest): Arrival {
  let at: number | undefined;
  let release: (() => void) | undefined;
  let isAnswered = false;
  function stamp(): void {
    if (at !== undefined || isAnswered || !raw.complete) return;
    at = now();
    release = arrivals.note(at);
  }
  raw.once('end', stamp);
  // A small upload is whole long before its handler reads it to the end.
  setImmediate(stamp);

  return {
    at: () => at,
    answered() {
      isAnswered = true;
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
