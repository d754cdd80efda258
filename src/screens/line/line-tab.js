import { t } from '@lingui/core/macro';

import DetailRow from '../../components/ui/detail-row';
import ScreenLayout from '../../components/ui/screen-layout';
import SurfaceCard from '../../components/ui/surface-card';
import { useBalanceQuery } from '../../hooks/use-account';
import { formatDataVolume, formatXof } from '../../utils/format-values';
import AccountNotices from '../home/account-notices';
import HomeHeader from '../home/home-header';
import WalletSummary from '../home/wallet-summary';

export default function LineTab() {
  const balance = useBalanceQuery();
  const { airtimeXof = null, dataMb = null } = balance.data ?? {};
  const hero = (
    <HomeHeader overlap={44}>
      <WalletSummary isCompact />
    </HomeHeader>
  );
  return (
    <ScreenLayout isTab hero={hero} onRefresh={balance.refresh}>
      <SurfaceCard>
        <DetailRow label={t`Airtime`} value={airtimeXof === null ? '—' : formatXof(airtimeXof)} />
        <DetailRow label={t`Data`} value={dataMb === null ? '—' : formatDataVolume(dataMb)} />
      </SurfaceCard>
      <AccountNotices queries={[balance]} />
    </ScreenLayout>
  );
}
