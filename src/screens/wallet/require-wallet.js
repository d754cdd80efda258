import { t } from '@lingui/core/macro';

import ScreenLayout from '../../components/ui/screen-layout';
import { useUser } from '../../hooks/use-account';
import NoWalletMessage from './no-wallet-message';

/** Returns a screen that renders `Screen`, or tells a user who has no wallet how to open one. */
export function requireWallet(Screen) {
  return function WalletScreen(props) {
    if (useUser()?.hasWallet !== false) return <Screen {...props} />;
    return (
      <ScreenLayout title={t`Wallet`}>
        <NoWalletMessage />
      </ScreenLayout>
    );
  };
}
