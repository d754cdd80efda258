import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { getRepaymentXof } from '@tama/functions/domain/lending-policy';

import ActionButton from '../../../components/ui/action-button';
import { useIsOnline, useRuntime } from '../../../hooks/use-runtime';
import { formatXof } from '../../../utils/format-values';
import { createRepaymentIntent } from './loan-intents';

/** Repays the unpaid `loan`, or opens the receipt of its pending repayment. */
export default function RepayButton({ loan }) {
  const navigation = useNavigation();
  const { payments } = useRuntime();
  const isOnline = useIsOnline();
  const amount = formatXof(getRepaymentXof(loan));

  if (loan.repaymentId) {
    return (
      <ActionButton
        variant="secondary"
        label={t`Track the repayment`}
        onPress={() => navigation.navigate('Receipt', { transactionId: loan.repaymentId })}
      />
    );
  }
  return (
    <ActionButton
      label={t`Repay ${amount}`}
      isDisabled={!isOnline}
      onPress={() => payments.requestPayment(createRepaymentIntent(loan))}
    />
  );
}
