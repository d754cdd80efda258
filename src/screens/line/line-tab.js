import { t } from '@lingui/core/macro';
import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import Router from 'lucide-react-native/icons/router';
import Wifi from 'lucide-react-native/icons/wifi';

import ScreenLayout from '../../components/ui/screen-layout';
import SectionTitle from '../../components/ui/section-title';
import SkeletonBlock from '../../components/ui/skeleton-block';
import SurfaceCard from '../../components/ui/surface-card';
import TileGrid from '../../components/ui/tile-grid';
import { RADIUS } from '../../constants/design-tokens';
import { useIsOnline } from '../../hooks/use-runtime';
import AccountNotices from '../home/account-notices';
import HomeHeader from '../home/home-header';
import WalletSummary from '../home/wallet-summary';
import OtherOperatorMessage from './other-operator-message';
import ActivePasses from './overview/active-passes';
import LineBalanceCard from './overview/line-balance-card';
import PromotionCarousel from './overview/promotion-carousel';
import { useLineOverview } from './overview/use-line-overview';
import { usePassPurchase } from './passes/use-pass-purchase';

const PROMOTION_HEIGHT = 128;

export default function LineTab({ navigation }) {
  const isOnline = useIsOnline();
  const { balance, promotions, activePasses, queries, refresh } = useLineOverview();
  const { buyPass, ussdSheet } = usePassPurchase();
  const isOperatorLine = balance?.isOperatorLine !== false;
  const isLoading = isOnline && !activePasses.data && !activePasses.error;
  const openScreen = (name) => () => navigation.navigate(name);

  // Passes stays enabled offline, where it gives the USSD codes.
  const tiles = [
    { icon: Wifi, label: t`Passes`, onPress: openScreen('Passes') },
    { icon: Plus, label: t`Top up`, onPress: openScreen('TopUp'), isDisabled: !isOnline },
    isOperatorLine && {
      icon: Gift,
      label: t({ message: 'Transfer', context: 'verb' }),
      onPress: openScreen('LineTransfer'),
      isDisabled: !isOnline,
    },
    { icon: Router, label: t`Home bills`, onPress: openScreen('Invoice'), isDisabled: !isOnline },
  ].filter(Boolean);
  const hero = (
    <HomeHeader overlap={44}>
      <WalletSummary isCompact />
    </HomeHeader>
  );

  return (
    <ScreenLayout isTab hero={hero} onRefresh={refresh}>
      {isOperatorLine ? (
        <LineBalanceCard balance={balance} activePasses={activePasses} />
      ) : (
        <SurfaceCard>
          <OtherOperatorMessage isCompact />
        </SurfaceCard>
      )}
      <AccountNotices queries={queries} />
      <TileGrid tiles={tiles} columnCount={tiles.length} />
      {isOperatorLine && (
        <>
          {isLoading && <SkeletonBlock height={PROMOTION_HEIGHT} radius={RADIUS.card} />}
          <PromotionCarousel passes={promotions} onSelect={buyPass} />
          <SectionTitle
            title={t`My active passes`}
            action={{ label: t`My usage`, onPress: openScreen('Consumption') }}
          />
          <ActivePasses query={activePasses} onBuyAgain={buyPass} />
        </>
      )}
      {ussdSheet}
    </ScreenLayout>
  );
}
