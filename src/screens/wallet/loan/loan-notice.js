import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { getDaysUntilDue, getRepaymentXof } from '@tama/functions/domain/lending-policy';
import HandCoins from 'lucide-react-native/icons/hand-coins';

import NoticeBanner from '../../../components/ui/notice-banner';
import { useRuntime } from '../../../hooks/use-runtime';
import { formatXof } from '../../../utils/format-values';
import { describeTimeLeft } from './describe-time-left';
import { useUnpaidLoan } from './use-unpaid-loan';

const DUE_SOON_DAYS = 3;

function getTone(daysUntilDue) {
  if (daysUntilDue < 0) return 'error';
  return daysUntilDue <= DUE_SOON_DAYS ? 'warning' : 'primary';
}

/** Points to the unpaid loan, if there is one. It costs one document read. */
export default function LoanNotice() {
  const navigation = useNavigation();
  const { clock } = useRuntime();
  const loan = useUnpaidLoan().data;
  if (!loan) return null;

  const amount = formatXof(getRepaymentXof(loan));
  const isBeingRepaid = Boolean(loan.repaymentId);
  return (
    <NoticeBanner
      icon={HandCoins}
      tone={isBeingRepaid ? 'primary' : getTone(getDaysUntilDue(loan, clock.now()))}
      title={t`Loan: ${amount} to repay`}
      action={{ label: t`My loan`, onPress: () => navigation.navigate('Loan') }}
    >
      {`\n${isBeingRepaid ? t`Repayment in progress` : describeTimeLeft(loan, clock.now())}`}
    </NoticeBanner>
  );
}
