import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import ConnectionNotice from '../../components/connection-notice';
import ErrorNotice from '../../components/error-notice';
import ActionButton from '../../components/ui/action-button';
import IconBadge from '../../components/ui/icon-badge';
import ListRow from '../../components/ui/list-row';
import NoticeBanner from '../../components/ui/notice-banner';
import ScreenLayout from '../../components/ui/screen-layout';
import SurfaceCard from '../../components/ui/surface-card';
import { useIsOnline, useRuntime } from '../../hooks/use-runtime';
import { formatRecentInstant, formatTime } from '../../utils/format-dates';
import { getCounterpartyName } from '../../utils/transaction-labels';
import { useCheckoutClosing } from '../checkout/use-checkout-closing';
import OutcomeHero from './outcome-hero';

/** The receipt of a pending bank or card payment whose hosted page is still open. */
export default function AuthorizationReceipt({ transaction }) {
  const navigation = useNavigation();
  const { clock } = useRuntime();
  const isOnline = useIsOnline();
  const closing = useCheckoutClosing(transaction.id);
  const expiryTime = formatTime(transaction.details.checkout.expiresAt);

  const footer = (
    <>
      <ActionButton
        variant="secondary"
        label={t`Cancel the payment`}
        isDisabled={!isOnline}
        isLoading={closing.isRunning}
        onPress={closing.run}
      />
      <ActionButton
        label={t`Continue the payment`}
        isDisabled={!isOnline || closing.isRunning}
        onPress={() => navigation.replace('Checkout', { transaction })}
      />
      <ActionButton variant="link" label={t`Decide later`} onPress={navigation.goBack} />
    </>
  );
  return (
    <ScreenLayout
      hero={<OutcomeHero state="pending" title={t`Authorisation needed`} payment={transaction} />}
      footer={footer}
    >
      <SurfaceCard isList>
        <ListRow
          leading={<IconBadge icon={Check} tone="success" />}
          title={t`Request recorded`}
          subtitle={`${formatRecentInstant(transaction.createdAt, clock.now())} · ${transaction.reference}`}
        />
        <ListRow
          leading={<IconBadge icon={Clock} />}
          title={getCounterpartyName(transaction)}
          subtitle={t`To authorise before ${expiryTime}`}
        />
      </SurfaceCard>
      {isOnline ? <ErrorNotice error={closing.error} /> : <ConnectionNotice />}
      <NoticeBanner icon={ShieldCheck}>
        {t`Nothing is charged without your authorisation. If you already gave it, the result will show here.`}
      </NoticeBanner>
    </ScreenLayout>
  );
}
