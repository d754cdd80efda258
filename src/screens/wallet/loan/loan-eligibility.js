import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { LOAN_FEE_PERCENT, LOAN_TERM_DAYS } from '@tama/functions/domain/lending-policy';
import Clock from 'lucide-react-native/icons/clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Lock from 'lucide-react-native/icons/lock';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import SupportButton from '../../../components/support-button';
import NoticeBanner from '../../../components/ui/notice-banner';
import StateMessage from '../../../components/ui/state-message';
import { getErrorMessage } from '../../../utils/error-messages';
import { formatXof } from '../../../utils/format-values';
import AmountCard from '../amount-card';
import LoanRequirements from './loan-requirements';

const REQUIREMENT_REASONS = ['WALLET_TOO_RECENT', 'TOO_FEW_PAYMENTS'];

/** Whether a user with no unpaid loan can borrow. `eligibility` is the reply of getLoanEligibility. */
export default function LoanEligibility({ eligibility }) {
  const navigation = useNavigation();
  const { isEligible, reason, limitXof, nextLimitXof, pendingApplicationId } = eligibility;
  const limit = formatXof(limitXof);
  const nextLimit = formatXof(nextLimitXof);

  if (isEligible) {
    return (
      <>
        <AmountCard
          label={t`You can borrow up to`}
          amountXof={limitXof}
          status={{ tone: 'success', label: t`Eligible` }}
          note={t`Repay within ${LOAN_TERM_DAYS} days`}
          emphasis={t`${LOAN_FEE_PERCENT}% fee`}
        />
        <LoanRequirements eligibility={eligibility} />
        {nextLimitXof > limitXof && (
          <NoticeBanner icon={TrendingUp}>
            {t`Repay on time and your limit rises to ${nextLimit}.`}
          </NoticeBanner>
        )}
      </>
    );
  }

  if (pendingApplicationId) {
    return (
      <StateMessage
        icon={Clock}
        tone="warning"
        title={t`Request in progress`}
        message={t`The money reaches your wallet as soon as the loan is confirmed.`}
        action={{
          label: t`Track the request`,
          onPress: () => navigation.navigate('Receipt', { transactionId: pendingApplicationId }),
        }}
      />
    );
  }

  const isRequirementUnmet = REQUIREMENT_REASONS.includes(reason);
  return (
    <>
      <StateMessage
        isCompact
        icon={isRequirementUnmet ? HandCoins : Lock}
        tone={isRequirementUnmet ? 'primary' : 'error'}
        title={t`You cannot borrow yet`}
        message={getErrorMessage({ reason })}
      />
      {isRequirementUnmet ? (
        <>
          <LoanRequirements eligibility={eligibility} />
          <NoticeBanner>
            {t`You will then be able to borrow up to ${limit} for ${LOAN_TERM_DAYS} days, with a ${LOAN_FEE_PERCENT}% fee.`}
          </NoticeBanner>
        </>
      ) : (
        <SupportButton />
      )}
    </>
  );
}
