import { plural, t } from '@lingui/core/macro';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import ErrorNotice from '../../../components/error-notice';
import ActionButton from '../../../components/ui/action-button';
import NoticeBanner from '../../../components/ui/notice-banner';
import { useAction } from '../../../hooks/use-action';
import { useIsOnline, useRuntime } from '../../../hooks/use-runtime';

function describeRestoration(activeCount) {
  if (activeCount === 0) return t`This number has no active subscription.`;
  return plural(activeCount, {
    one: '# active subscription restored.',
    other: '# active subscriptions restored.',
  });
}

/** Runs `onRestore`, then says how many subscriptions are active. */
export default function RestoreButton({ onRestore }) {
  const { billing } = useRuntime();
  const isOnline = useIsOnline();
  const [activeCount, setActiveCount] = useState(null);
  const restoration = useAction(async () => {
    setActiveCount(null);
    await onRestore();
    setActiveCount((await billing.activeSubscriptions()).length);
  });
  return (
    <>
      {activeCount !== null && (
        <NoticeBanner tone={activeCount > 0 ? 'success' : 'primary'}>
          {describeRestoration(activeCount)}
        </NoticeBanner>
      )}
      <ErrorNotice error={restoration.error} />
      <ActionButton
        variant="secondary"
        icon={RefreshCw}
        label={t`Restore my subscriptions`}
        isDisabled={!isOnline}
        isLoading={restoration.isRunning}
        onPress={restoration.run}
      />
    </>
  );
}
