import { useState } from 'react';
import { RefreshControl as NativeRefreshControl } from 'react-native';

import { useTheme } from '../../theme/useTheme';

// A restarted listener has no completion event, so the indicator shows for a fixed time.
const INDICATOR_MS = 600;

export function RefreshControl({ onRefresh, ...props }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    onRefresh();
    setTimeout(() => setIsRefreshing(false), INDICATOR_MS);
  }

  return (
    <NativeRefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
