import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Returns RefreshControl props whose spinner shows only for a refetch that the user started. */
export function usePullToRefresh(refetch?: () => Promise<unknown>): RefreshControlProps {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    await refetch?.();
    setIsRefreshing(false);
  }

  return {
    // An offline refetch is paused, and does not settle until the connection returns.
    refreshing: isRefreshing && isOnline,
    onRefresh: refreshContent,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
