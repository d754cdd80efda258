import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, useRef } from 'react';

import { getBalanceQuery } from '../../api/queries/account';
import ActionButton from '../../components/ui/action-button';
import NoticeBanner from '../../components/ui/notice-banner';
import ScreenLayout from '../../components/ui/screen-layout';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-query';
import { useIsOnline, useRuntime, useStatus } from '../../hooks/use-runtime';
import OutcomeHero from './outcome-hero';
import ReceiptCard from './receipt-card';
import { getReceiptPresenter } from './receipt-presenters';

// Any other payment may be the suspended one itself, paid in another way.
const TOP_UP_OPERATIONS = ['bankTopup', 'cashDeposit', 'topUpLine'];

/** Reopens the payment that the user left for this top-up, once `refreshBalance` has settled. */
function ResumeButton({ intent, refreshBalance }) {
  const { payments, statusStore } = useRuntime();
  const { name } = intent.review;

  const resumption = useAction(async () => {
    await refreshBalance();
    statusStore.setState(({ suspendedIntents }) => ({
      suspendedIntents: suspendedIntents.slice(0, -1),
    }));
    payments.requestPayment(intent);
  });
  return (
    <ActionButton
      variant="accent"
      label={t`Continue with ${name}`}
      isLoading={resumption.isRunning}
      onPress={resumption.run}
    />
  );
}

/** Opens the review sheet for `intent` again. A failed payment is final, so it gets a new request id. */
function RetryButton({ intent }) {
  const { payments } = useRuntime();
  const isOnline = useIsOnline();
  return (
    <ActionButton
      variant="secondary"
      label={t`Try again`}
      isDisabled={!isOnline}
      onPress={() => payments.requestPayment(intent)}
    />
  );
}

/** The receipt of a succeeded, failed or reversed Transaction. `isNew` is true right after paying. */
export default function SettledReceipt({ transaction, isNew, submittedIntent }) {
  const navigation = useNavigation();
  const { device } = useRuntime();
  const cardRef = useRef(null);
  const suspendedIntent = useStatus(({ suspendedIntents }) => suspendedIntents.at(-1));
  const sharing = useAction(() => device.sharing.shareView(cardRef, t`Tama receipt`));
  const { state } = transaction;
  const isNewSuccess = isNew && state === 'succeeded';
  useEffect(() => {
    if (isNewSuccess) device.haptics.signalSuccess();
  }, [device, isNewSuccess]);

  // The sheet of a resumed payment checks the cached balance, which must include this top-up.
  const isNewTopUp = isNewSuccess && TOP_UP_OPERATIONS.includes(transaction.operation);
  const balance = useQuery(isNewTopUp ? getBalanceQuery(transaction.userId) : null, {
    isLive: true,
  });

  const { getTitle, getFailureTitle, isRetryable, PrivateHighlight, Actions } =
    getReceiptPresenter(transaction);
  const titles = {
    succeeded: getTitle(transaction),
    failed: getFailureTitle(),
    reversed: t`Payment reversed`,
  };

  function renderFirstAction() {
    if (state === 'failed' && isRetryable && submittedIntent) {
      return <RetryButton intent={submittedIntent} />;
    }
    if (isNewTopUp && suspendedIntent) {
      return <ResumeButton intent={suspendedIntent} refreshBalance={balance.refresh} />;
    }
    return (
      <ActionButton
        variant="secondary"
        icon={Share2}
        label={t`Share the receipt`}
        isLoading={sharing.isRunning}
        onPress={sharing.run}
      />
    );
  }
  const footer = (
    <>
      {renderFirstAction()}
      <ActionButton label={t`Done`} onPress={navigation.goBack} />
    </>
  );
  return (
    <ScreenLayout
      hero={<OutcomeHero state={state} title={titles[state]} payment={transaction} />}
      footer={footer}
    >
      {PrivateHighlight && state === 'succeeded' && (
        <PrivateHighlight transaction={transaction} isNew={isNew} />
      )}
      <ReceiptCard ref={cardRef} transaction={transaction} isNew={isNew} />
      {sharing.error && (
        <NoticeBanner tone="error">{t`The receipt could not be shared. Try again.`}</NoticeBanner>
      )}
      {Actions && <Actions transaction={transaction} isNew={isNew} />}
    </ScreenLayout>
  );
}
