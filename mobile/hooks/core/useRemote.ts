import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { read, type Source } from '@/services/core/calls';
import { forget, refreshAll, remember, useCache } from '@/stores/cache';
import { asFailure, Failure } from '@/utils/failure';
import type { Remote } from '@/utils/viewState';

/** After these, what was read before must not be shown any more. */
const GONE = ['not_found', 'sealed'];

/**
 * Shows the cached answer at once, and reads again whenever the screen comes into view or something has changed.
 * `load` must keep its identity.
 */
export function useRemote<Answer>(
  source: Source<Answer> | null,
  load: (source: Source<Answer>) => Promise<Answer> = read,
): Remote<Answer> {
  const data = useCache((state) => (source === null ? undefined : (state.answers.get(source) as Answer | undefined)));
  const [reloading, setReloading] = useState(false);
  const [failed, setFailed] = useState<{ source: string; failure: Failure }>();

  useFocusEffect(
    useCallback(() => {
      if (source === null) return;
      let latest = 0;
      async function refresh(wanted: Source<Answer>): Promise<void> {
        const turn = ++latest;
        const outcome = await load(wanted).then((answer) => ({ answer }), asFailure);
        // Something has changed since this was asked for, or the screen has been left.
        if (turn !== latest) return;
        if (!(outcome instanceof Failure)) remember(wanted, outcome.answer);
        else if (GONE.includes(outcome.problem?.code ?? '')) forget(wanted);
        setFailed(outcome instanceof Failure ? { source: wanted, failure: outcome } : undefined);
        setReloading(false);
      }

      void refresh(source);
      const stopWatching = useCache.subscribe(({ revision }, earlier) => {
        if (revision !== earlier.revision) void refresh(source);
      });
      return () => {
        latest++;
        stopWatching();
      };
    }, [source, load]),
  );

  return {
    data,
    failure: failed?.source === source && !reloading ? failed.failure : undefined,
    reloading,
    reload() {
      setReloading(true);
      refreshAll();
    },
  };
}
