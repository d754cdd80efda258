import { t } from '@lingui/core/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline, useRuntime } from '../hooks/use-runtime';
import { formatRecentInstant } from '../utils/format-dates';
import NoticeBanner from './ui/notice-banner';

/** The offline banner, or "Couldn't refresh" if one of `queries` failed. The first dates the data. */
export default function ConnectionNotice({ queries = [] }) {
  const { clock } = useRuntime();
  const isOnline = useIsOnline();
  const failedQueries = queries.filter(({ error }) => error);

  function describeAge(query) {
    if (!query?.fetchedAt) return null;
    const time = formatRecentInstant(query.fetchedAt, clock.now());
    return t`Last updated ${time}.`;
  }

  if (!isOnline) {
    return (
      <NoticeBanner tone="warning" icon={WifiOff} title={t`You are offline.`}>
        {describeAge(queries[0]) ?? t`Your receipts, tickets and codes are still available.`}
      </NoticeBanner>
    );
  }
  if (failedQueries.length === 0) return null;
  const retryQueries = () => failedQueries.forEach((query) => query.refresh());
  return (
    <NoticeBanner
      tone="warning"
      title={t`Couldn't refresh`}
      action={{ label: t`Try again`, onPress: retryQueries }}
    >
      {describeAge(failedQueries[0]) && `\n${describeAge(failedQueries[0])}`}
    </NoticeBanner>
  );
}
