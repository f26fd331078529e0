import { useState } from 'react';

import { INCOMPLETE_LINK } from '@/hooks/core/useLookup';
import { useTask } from '@/hooks/core/useTask';
import { mailCalls } from '@/services/entities/mail';
import type { Task } from '@/utils/viewState';

export function useMailStop(token: string): Task & { isDone: boolean } {
  const [stopped, setStopped] = useState<string>();
  const task = useTask(() => (token ? mailCalls.stop(token) : Promise.reject(INCOMPLETE_LINK)), {
    onDone: () => setStopped(token),
    readOnly: true,
  });
  return { ...task, isDone: stopped === token };
}
