import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { read, type Source } from '@/services/core/calls';
import { forget, refreshAll, remember, useCache } from '@/stores/cache';
import { Failure } from '@/utils/failure';
import type { Remote } from '@/utils/viewState';

import { keepFresh } from './keepFresh';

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
      return keepFresh(
        () => load(source),
        (outcome) => {
          if (!(outcome instanceof Failure)) remember(source, outcome.answer);
          else if (GONE.includes(outcome.problem?.code ?? '')) forget(source);
          setFailed(outcome instanceof Failure ? { source, failure: outcome } : undefined);
          setReloading(false);
        },
      );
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
