import { useWindowDimensions } from 'react-native';

import { COMPACT_HEIGHT } from '@/constants/theme';

export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
