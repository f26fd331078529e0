import { useWindowDimensions } from 'react-native';

import { size } from '@/styles/tokens';

/** Let it choose styles, not another tree of components, wherever something can be typed: a resize must lose nothing. */
export const useAtDesk = (): boolean => useWindowDimensions().width >= size.desk;
