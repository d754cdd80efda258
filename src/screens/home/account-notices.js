import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';

import ConnectionNotice from '../../components/connection-notice';
import CountdownText from '../../components/countdown-text';
import ErrorNotice from '../../components/error-notice';
import NoticeBanner from '../../components/ui/notice-banner';
import { useCachedBalance } from '../../hooks/use-account';
import { useLockedUntil } from '../../hooks/use-deadline';
import { useSession, useStatus } from '../../hooks/use-runtime';
import { formatTransactionTotal } from '../../utils/transaction-labels';
import PendingResetNotice from '../recovery/pending-reset-notice';

function UnresolvedPaymentNotice({ intent }) {
  const navigation = useNavigation();
  const openReceipt = () =>
    navigation.navigate('Receipt', { requestId: intent.requestId, isNew: true });
  return (
    <NoticeBanner
      tone="warning"
      icon={Clock}
      title={t`Payment not confirmed:`}
      action={{ label: t`Check`, onPress: openReceipt }}
    >
      {`${intent.review.name}, ${formatTransactionTotal(intent)}`}
    </NoticeBanner>
  );
}

/** What needs the user's attention on any tab. `queries` are those that the tab shows. */
export default function AccountNotices({ queries }) {
  const navigation = useNavigation();
  const lockedUntil = useLockedUntil();
  const isFrozen = useCachedBalance()?.isFrozen;
  const intents = useSession((session) => session.intents);
  const promptRequestId = useStatus(({ paymentPrompt }) => paymentPrompt?.intent.requestId);

  return (
    <>
      <ConnectionNotice queries={queries} />
      <PendingResetNotice />
      <ErrorNotice
        error={isFrozen ? { reason: 'WALLET_FROZEN' } : null}
        action={{ label: t`Help`, onPress: () => navigation.navigate('Help') }}
      />
      {lockedUntil && (
        <NoticeBanner
          tone="error"
          icon={Lock}
          action={{ label: t`Details`, onPress: () => navigation.navigate('WalletLocked') }}
        >
          <CountdownText
            variant="smallStrong"
            color="error"
            deadlineMs={lockedUntil}
            formatText={(time) => t`Wallet locked for ${time}`}
          />
        </NoticeBanner>
      )}
      {Object.values(intents)
        .filter(({ dismissedAt, requestId }) => !dismissedAt && requestId !== promptRequestId)
        .map((intent) => (
          <UnresolvedPaymentNotice key={intent.requestId} intent={intent} />
        ))}
    </>
  );
}
