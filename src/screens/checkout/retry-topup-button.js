import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import ActionButton from '../../components/ui/action-button';
import { useIsOnline, useStatus } from '../../hooks/use-runtime';

/** Starts a bank top-up that has just failed again. A payment that waits for it is kept. */
export default function RetryTopupButton({ transaction, isNew }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasSuspendedPayment = useStatus(({ suspendedIntents }) => suspendedIntents.length > 0);
  if (!isNew || transaction.state !== 'failed') return null;

  const params = hasSuspendedPayment ? { amountXof: transaction.amountXof } : undefined;
  return (
    <ActionButton
      variant="secondary"
      label={t`Try again`}
      isDisabled={!isOnline}
      onPress={() => navigation.replace('FinancialServices', params)}
    />
  );
}
