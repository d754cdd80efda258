import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import ActionButton from '../../../components/ui/action-button';
import { useUnpaidLoan } from './use-unpaid-loan';

/** Its listener also updates the cached loan, so that the Wallet tab is current on return. */
export default function LoanReceiptActions() {
  const navigation = useNavigation();
  const loan = useUnpaidLoan().data;
  return (
    <ActionButton
      variant="link"
      label={loan ? t`See my loan` : t`See what I can borrow`}
      onPress={() => navigation.popTo('Loan')}
    />
  );
}
