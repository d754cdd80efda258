import ScreenLayout from '../../components/ui/screen-layout';
import AccountNotices from '../home/account-notices';
import HomeHeader from '../home/home-header';
import LiveScoresSection from './scores/live-scores-section';

export default function MarketplaceTab() {
  return (
    <ScreenLayout isTab hero={<HomeHeader />}>
      <AccountNotices />
      <LiveScoresSection />
    </ScreenLayout>
  );
}
