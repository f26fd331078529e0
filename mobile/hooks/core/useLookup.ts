import { useEffect, useEffectEvent, useState } from 'react';

import { asFailure, Failure } from '@/utils/failure';
import type { Remote } from '@/utils/viewState';

import { useOffline } from './useOffline';

export const INCOMPLETE_LINK = new Failure('refused', 'This link is incomplete. Check that you copied all of it.');

/** Asks once what a link is for, and again when the connection is back. Its token must stay out of the cache. */
export function useLookup<Answer>(token: string, ask: (token: string) => Promise<Answer>): Remote<Answer> {
  const [outcomes, setOutcomes] = useState(new Map<string, Answer | Failure | undefined>());
  const outcome = token ? outcomes.get(token) : INCOMPLETE_LINK;
  const failure = outcome instanceof Failure ? outcome : undefined;
  const offline = useOffline();

  const keep = (found?: Answer | Failure): void => setOutcomes((all) => new Map(all).set(token, found));
  const lookUp = (): void => void ask(token).catch(asFailure).then(keep);
  const lookUpIfNeeded = useEffectEvent(() => (!outcome || (failure?.isUnanswered && !offline)) && lookUp());
  useEffect(() => void lookUpIfNeeded(), [token, offline]);

  return {
    data: outcome instanceof Failure ? undefined : outcome,
    failure,
    reloading: false,
    reload() {
      keep(undefined);
      lookUp();
    },
  };
}
