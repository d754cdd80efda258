import ScreenLayout from '../../components/ui/screen-layout';
import { useUser } from '../../hooks/use-account';
import NoWalletMessage from '../wallet/no-wallet-message';

/** Returns a screen that shows `Screen`, or explains to a user without a wallet how to open one. */
export function requireWallet(Screen, getTitle) {
  return function WalletOnlyScreen(props) {
    if (useUser()?.hasWallet !== false) return <Screen {...props} />;
    return (
      <ScreenLayout title={getTitle()}>
        <NoWalletMessage />
      </ScreenLayout>
    );
  };
}
