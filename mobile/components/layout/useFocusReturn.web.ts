import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { ViewProps } from 'react-native';

import { useAtDesk } from './useAtDesk';

/** After Back, the keyboard carries on where it left the screen. On a phone, that could raise the keyboard unasked. */
export function useFocusReturn(): ViewProps {
  const [isShown, atDesk] = [useIsFocused(), useAtDesk()];
  const last = useRef<HTMLElement>(null);
  useEffect(() => {
    if (isShown) last.current?.focus({ preventScroll: true });
  }, [isShown]);
  return {
    onFocus({ target }) {
      last.current = atDesk && target instanceof HTMLElement ? target : null;
    },
  };
}
