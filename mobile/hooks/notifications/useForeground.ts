import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const changes = AppState.addEventListener('change', onChange);
  return () => changes.remove();
}

export const useForeground = (): boolean =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
