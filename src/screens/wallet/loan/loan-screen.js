import { t } from '@lingui/core/macro';

import { getLoanEligibilityQuery, getLoansQuery } from '../../../api/queries/wallet';
import ConnectionNotice from '../../../components/connection-notice';
import QueryContent from '../../../components/query-content';
import ActionButton from '../../../components/ui/action-button';
import ScreenLayout from '../../../components/ui/screen-layout';
import SkeletonBlock from '../../../components/ui/skeleton-block';
import SkeletonRows from '../../../components/ui/skeleton-rows';
import { RADIUS } from '../../../constants/design-tokens';
import { useQuery } from '../../../hooks/use-query';
import { useIsOnline, useUserId } from '../../../hooks/use-runtime';
import LoanEligibility from './loan-eligibility';
import PastLoans from './past-loans';
import RepayButton from './repay-button';
import UnpaidLoan from './unpaid-loan';
import { useUnpaidLoan } from './use-unpaid-loan';

const SKELETON = (
  <>
    <SkeletonBlock height={136} radius={RADIUS.card} />
    <SkeletonRows rowCount={2} />
  </>
);

/** Reads the eligibility if `isEnabled`. A reply that names an unpaid loan is outdated by then. */
function useEligibility(isEnabled) {
  const query = useQuery(isEnabled ? getLoanEligibilityQuery() : null);
  return query.data?.loan ? { ...query, data: undefined } : query;
}

/** The unpaid loan with its repayment, or else the user's eligibility for a new one. */
export default function LoanScreen({ navigation }) {
  const isOnline = useIsOnline();
  const unpaidLoan = useUnpaidLoan();
  const loan = unpaidLoan.data;
  const eligibility = useEligibility(loan === null);
  const loans = useQuery(getLoansQuery(useUserId()));
  const mainQuery = loan === null ? eligibility : unpaidLoan;

  function renderFooter() {
    if (loan) return <RepayButton loan={loan} />;
    if (!eligibility.data?.isEligible) return null;
    return (
      <ActionButton
        label={t`Apply for a loan`}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('LoanAmount', { offers: eligibility.data.offers })}
      />
    );
  }

  return (
    <ScreenLayout
      title={loan ? t`My loan` : t`Loan`}
      footer={renderFooter()}
      onRefresh={() => Promise.all([unpaidLoan.refresh(), eligibility.refresh(), loans.refresh()])}
    >
      {mainQuery.data && <ConnectionNotice queries={[mainQuery, loans]} />}
      <QueryContent query={mainQuery} skeleton={SKELETON}>
        {(data) => (loan ? <UnpaidLoan loan={data} /> : <LoanEligibility eligibility={data} />)}
      </QueryContent>
      <PastLoans loans={loans.data} />
    </ScreenLayout>
  );
}
