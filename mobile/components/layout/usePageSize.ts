import { useWindowDimensions, type ScaledSize } from 'react-native';

import { size } from '@/styles/tokens';

import { useAtDesk } from './useAtDesk';

/** What a signed-in screen has of the window: at a desk, the side bar takes some of its width. */
export function usePageSize(): ScaledSize {
  const [whole, atDesk] = [useWindowDimensions(), useAtDesk()];
  return atDesk ? { ...whole, width: whole.width - size.sideBar } : whole;
}
