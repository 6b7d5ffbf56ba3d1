import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { colors } from './tokens';

/** Props for a `RefreshControl` that spins for a pull only, not for background refetches. */
export function usePullToRefresh(refreshContent?: () => Promise<unknown>): RefreshControlProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refreshContent?.().finally(() => setIsRefreshing(false));
    },
    tintColor: colors.textCaption,
    colors: [colors.text],
    progressBackgroundColor: colors.raised,
  };
}
