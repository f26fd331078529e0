import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { read, type Source } from '@/services/core/calls';
import { forget, remember, useCache } from '@/stores/cache';
import { asFailure, type Failure } from '@/utils/failure';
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
  const inView = useIsFocused();
  const revision = useCache((state) => (inView ? state.revision : null));
  const [asked, setAsked] = useState(0);
  const [outcome, setOutcome] = useState<{ source: string | null; asked: number; failure?: Failure }>({
    source,
    asked,
  });

  useEffect(() => {
    if (source === null || revision === null) return;
    let isLatest = true;
    load(source).then(
      (answer) => {
        if (!isLatest) return;
        remember(source, answer);
        setOutcome({ source, asked });
      },
      (error: unknown) => {
        if (!isLatest) return;
        const failure = asFailure(error);
        if (GONE.includes(failure.problem?.code ?? '')) forget(source);
        setOutcome({ source, asked, failure });
      },
    );
    return () => void (isLatest = false);
  }, [source, load, revision, asked]);

  const reloading = outcome.asked !== asked;
  return {
    data,
    failure: outcome.source === source && !reloading ? outcome.failure : undefined,
    reloading,
    reload: () => setAsked(asked + 1),
  };
}
