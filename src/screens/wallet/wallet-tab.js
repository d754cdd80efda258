import { t } from '@lingui/core/macro';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import QueryContent from '../../components/query-content';
import TransactionRow from '../../components/transaction-row';
import ScreenLayout from '../../components/ui/screen-layout';
import SectionTitle from '../../components/ui/section-title';
import SurfaceCard from '../../components/ui/surface-card';
import TileGrid from '../../components/ui/tile-grid';
import { useBalanceQuery, useUser } from '../../hooks/use-account';
import { useIsOnline } from '../../hooks/use-runtime';
import { useFilteredHistory } from '../history/use-filtered-history';
import AccountNotices from '../home/account-notices';
import HomeHeader from '../home/home-header';
import WalletSummary from '../home/wallet-summary';
import MeterTokensLink from './billers/meter-tokens-link';
import LoanNotice from './loan/loan-notice';
import NoWalletMessage from './no-wallet-message';

const RECENT_ROW_COUNT = 5;

export default function WalletTab({ navigation }) {
  const isOnline = useIsOnline();
  const hasWallet = useUser()?.hasWallet !== false;
  const balance = useBalanceQuery();
  const history = useFilteredHistory();
  const openScreen = (name) => () => navigation.navigate(name);

  const tiles = [
    { icon: ReceiptText, label: t`Bills`, onPress: openScreen('Billers'), isDisabled: !isOnline },
    {
      icon: Landmark,
      label: t`Bank`,
      onPress: openScreen('FinancialServices'),
      isDisabled: !isOnline,
    },
    { icon: HandCoins, label: t`Loan`, onPress: openScreen('Loan'), isDisabled: !isOnline },
    { icon: QrCode, label: t`Receive`, onPress: openScreen('Receive') },
  ];
  const emptyHistory = {
    icon: ReceiptText,
    title: t`No transactions yet`,
    message: t`Your transfers and payments will appear here, with their receipts.`,
    action: hasWallet && {
      label: t`Top up my wallet`,
      isDisabled: !isOnline,
      onPress: openScreen('FinancialServices'),
    },
  };
  const hero = (
    <HomeHeader isRounded>
      <WalletSummary />
    </HomeHeader>
  );

  return (
    <ScreenLayout
      isTab
      hero={hero}
      onRefresh={() => Promise.all([balance.refresh(), history.refresh()])}
    >
      <AccountNotices queries={[balance, history]} />
      {hasWallet ? <TileGrid tiles={tiles} /> : <NoWalletMessage />}
      {hasWallet && <LoanNotice />}
      <MeterTokensLink history={history.data} />
      <SectionTitle
        title={t`History`}
        action={{ label: t`See all`, onPress: openScreen('History') }}
      />
      <QueryContent isCompact query={history} empty={emptyHistory}>
        {(transactions) => (
          <SurfaceCard isList>
            {transactions.slice(0, RECENT_ROW_COUNT).map((transaction) => (
              <TransactionRow key={transaction.id} transaction={transaction} />
            ))}
          </SurfaceCard>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
