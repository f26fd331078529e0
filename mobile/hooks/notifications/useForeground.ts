import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const changes = AppState.addEventListener('change', onChange);
  return () => changes.remove();
}

export const isForeground = (): boolean => AppState.currentState !== 'background';

export const useForeground = (): boolean => useSyncExternalStore(subscribe, isForeground);
