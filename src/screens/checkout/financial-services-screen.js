import { t } from '@lingui/core/macro';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';

import { BANKS_QUERY } from '../../api/queries/checkout';
import ConnectionNotice from '../../components/connection-notice';
import QueryContent from '../../components/query-content';
import IconBadge from '../../components/ui/icon-badge';
import ListRow from '../../components/ui/list-row';
import NoticeBanner from '../../components/ui/notice-banner';
import ScreenLayout from '../../components/ui/screen-layout';
import SectionTitle from '../../components/ui/section-title';
import SkeletonRows from '../../components/ui/skeleton-rows';
import SurfaceCard from '../../components/ui/surface-card';
import { SPACE } from '../../constants/design-tokens';
import { useQuery } from '../../hooks/use-query';
import { useIsOnline } from '../../hooks/use-runtime';
import { formatXof } from '../../utils/format-values';
import BankLogo from './bank-logo';

function BankList({ banks, onSelect }) {
  const isOnline = useIsOnline();
  const sortedBanks = [...banks].sort((a, b) => a.name.localeCompare(b.name, 'fr'));
  return (
    <SurfaceCard isList>
      {sortedBanks.map((bank) => {
        const maximum = formatXof(bank.maxXof);
        return (
          <ListRow
            key={bank.id}
            leading={<BankLogo bank={bank} />}
            title={bank.name}
            subtitle={t`Up to ${maximum}`}
            isDisabled={!isOnline}
            onPress={() => onSelect(bank)}
          />
        );
      })}
    </SurfaceCard>
  );
}

/** The ways to fund the wallet. Route params: optionally `amountXof`, what a payment is short of. */
export default function FinancialServicesScreen({ navigation, route }) {
  const amountXof = route.params?.amountXof;
  const banksQuery = useQuery(BANKS_QUERY);
  const missing = amountXof && formatXof(amountXof);
  const emptyBanks = {
    icon: Landmark,
    title: t`No bank is available`,
    message: t`You can deposit cash at an agent in the meantime.`,
  };
  return (
    <ScreenLayout title={t`Financial services`} onRefresh={banksQuery.refresh}>
      {banksQuery.data && <ConnectionNotice queries={[banksQuery]} />}
      {missing ? (
        <NoticeBanner title={t`Add ${missing} to finish your payment.`}>
          {t`You will come back to it right after.`}
        </NoticeBanner>
      ) : null}
      <SurfaceCard isList>
        <ListRow
          leading={<IconBadge icon={Banknote} tone="success" radius={SPACE.md} />}
          title={t`Deposit cash`}
          subtitle={t`At an agent, with no bank account`}
          onPress={() => navigation.navigate('CashDeposit')}
        />
      </SurfaceCard>
      <SectionTitle title={t`From my bank, with no fee`} />
      <QueryContent
        isCompact
        query={banksQuery}
        skeleton={<SkeletonRows rowCount={6} />}
        empty={emptyBanks}
      >
        {(banks) => (
          <BankList
            banks={banks}
            onSelect={(bank) => navigation.navigate('BankTopup', { bank, amountXof })}
          />
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
