import { t } from '@lingui/core/macro';
import IdCard from 'lucide-react-native/icons/id-card';

import { getUserQuery } from '../../api/queries/account';
import ErrorNotice from '../../components/error-notice';
import StateMessage from '../../components/ui/state-message';
import { useAction } from '../../hooks/use-action';
import { useIsOnline, useRuntime } from '../../hooks/use-runtime';

export default function NoWalletMessage() {
  const { api, cache } = useRuntime();
  const isOnline = useIsOnline();
  const opening = useAction(async () => {
    const { user } = await api.callFunction('openWallet');
    cache.setData(getUserQuery(user.id), user);
  });
  return (
    <>
      <ErrorNotice error={opening.error} />
      <StateMessage
        icon={IdCard}
        title={t`Register your SIM card`}
        message={t`A wallet needs a SIM card in your name. Take an identity document to your operator’s shop, then come back here.`}
        action={{
          label: t`Open my wallet`,
          isDisabled: !isOnline,
          isLoading: opening.isRunning,
          onPress: opening.run,
        }}
      />
    </>
  );
}
