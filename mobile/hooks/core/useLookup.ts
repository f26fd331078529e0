import { useEffect, useEffectEvent, useState } from 'react';

import { asFailure, Failure } from '@/utils/failure';
import type { Remote } from '@/utils/viewState';

import { useOffline } from './useOffline';

/** Asks once what a link is for, and again when the connection is back. Its token must stay out of the cache. */
export function useLookup<Answer>(token: string, ask: (token: string) => Promise<Answer>): Remote<Answer> {
  const [outcome, setOutcome] = useState<{ data?: Answer; failure?: Failure }>({});
  const offline = useOffline();

  async function lookUp(): Promise<void> {
    setOutcome({});
    try {
      if (!token) throw new Failure('refused', 'This link is incomplete. Check that you copied all of it.');
      setOutcome({ data: await ask(token) });
    } catch (error) {
      setOutcome({ failure: asFailure(error) });
    }
  }

  const start = useEffectEvent(lookUp);
  const recover = useEffectEvent(() => outcome.failure?.isUnanswered && lookUp());
  useEffect(() => void start(), [token]);
  useEffect(() => void (offline || recover()), [offline]);

  return { data: outcome.data, failure: outcome.failure, reloading: false, reload: () => void lookUp() };
}
