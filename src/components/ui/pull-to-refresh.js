import { RefreshControl } from 'react-native';

import { useAction } from '../../hooks/use-action';
import { useStatus } from '../../hooks/use-runtime';
import { useThemeTokens } from '../../hooks/use-theme-tokens';

/** A RefreshControl that spins until `onRefresh` settles. Android passes the list as `children`. */
export default function PullToRefresh({ onRefresh, ...props }) {
  const { colors } = useThemeTokens();
  const isConnected = useStatus((status) => status.isConnected);
  // With no connection a read can only time out, and the offline banner already explains that.
  const refresh = useAction(() => isConnected && onRefresh());
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
