import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { showErrorToast } from '@/lib/ui/toast';
import { usePalette } from '@/theme/ThemeProvider';

/** Returns a pull-to-refresh control that ignores background refetches of `query`. */
export function useRefreshControl(query) {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) showErrorToast(error);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={palette.primaryText}
      colors={[palette.primaryText]}
      progressBackgroundColor={palette.surface}
    />
  );
}
