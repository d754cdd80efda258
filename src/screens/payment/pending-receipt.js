import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import ConnectionNotice from '../../components/connection-notice';
import SupportButton from '../../components/support-button';
import ActionButton from '../../components/ui/action-button';
import IconBadge from '../../components/ui/icon-badge';
import ListRow from '../../components/ui/list-row';
import NoticeBanner from '../../components/ui/notice-banner';
import ScreenLayout from '../../components/ui/screen-layout';
import SurfaceCard from '../../components/ui/surface-card';
import { useRuntime } from '../../hooks/use-runtime';
import { formatRecentInstant } from '../../utils/format-dates';
import { formatTransactionTotal, getCounterpartyName } from '../../utils/transaction-labels';
import OutcomeHero from './outcome-hero';

export default function PendingReceipt({ transaction }) {
  const navigation = useNavigation();
  const { clock } = useRuntime();
  const isReserved = transaction.fundingSource === 'wallet';
  const total = formatTransactionTotal(transaction);

  const footer = (
    <>
      <SupportButton />
      <ActionButton label={t`Back to home`} onPress={navigation.popToTop} />
    </>
  );
  return (
    <ScreenLayout
      hero={<OutcomeHero state="pending" title={t`Processing`} payment={transaction} />}
      footer={footer}
    >
      <SurfaceCard isList>
        <ListRow
          leading={<IconBadge icon={Check} tone="success" />}
          title={isReserved ? t`${total} reserved` : t`Request recorded`}
          subtitle={`${formatRecentInstant(transaction.createdAt, clock.now())} · ${transaction.reference}`}
        />
        <ListRow
          leading={<IconBadge icon={Clock} />}
          title={getCounterpartyName(transaction)}
          subtitle={t`Waiting for confirmation`}
        />
      </SurfaceCard>
      <NoticeBanner tone="warning" icon={ShieldCheck} title={t`No need to start again.`}>
        {isReserved
          ? t`If it fails, the ${total} returns to your wallet.`
          : t`If it fails, you pay nothing.`}
      </NoticeBanner>
      <ConnectionNotice />
    </ScreenLayout>
  );
}
