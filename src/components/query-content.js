import { t } from '@lingui/core/macro';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '../hooks/use-runtime';
import { getErrorMessage } from '../utils/error-messages';
import SkeletonRows from './ui/skeleton-rows';
import StateMessage from './ui/state-message';

/**
 * Renders the state of a useQuery result: `skeleton`, offline, error, `empty` (StateMessage props,
 * for an empty list or a missing document) or `children(data)`.
 */
export default function QueryContent({
  query,
  skeleton = <SkeletonRows />,
  empty,
  isCompact,
  children,
}) {
  const isOnline = useIsOnline();
  const { data, error, refresh } = query;

  if (data !== undefined) {
    const isEmpty = data === null || data.length === 0;
    return isEmpty && empty ? <StateMessage isCompact={isCompact} {...empty} /> : children(data);
  }
  if (isOnline && !error) return skeleton;
  return (
    <StateMessage
      isCompact={isCompact}
      icon={isOnline ? CloudAlert : WifiOff}
      tone="neutral"
      title={isOnline ? t`Couldn't load` : t`Not available offline`}
      message={isOnline ? getErrorMessage(error) : t`This will load when your connection returns.`}
      action={{ label: t`Try again`, onPress: refresh }}
    />
  );
}
