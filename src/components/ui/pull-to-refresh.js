import { RefreshControl } from 'react-native';

import { useAction } from '../../hooks/use-action';
import { useThemeTokens } from '../../hooks/use-theme-tokens';

/** A RefreshControl that spins until `onRefresh` settles. Android passes the list as `children`. */
export default function PullToRefresh({ onRefresh, ...props }) {
  const { colors } = useThemeTokens();
  const refresh = useAction(onRefresh);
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
