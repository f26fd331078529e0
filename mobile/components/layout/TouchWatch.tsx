import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shared } from '@/styles/shared';

export interface TouchWatchProps {
  /** Called at each sign that a person is at the page. */
  onTouch: () => void;
  children: ReactNode;
}

export function TouchWatch({ onTouch, children }: TouchWatchProps) {
  return (
    <View style={shared.fill} onTouchStart={onTouch}>
      {children}
    </View>
  );
}
