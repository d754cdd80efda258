import { t } from '@lingui/core/macro';
import { getBankTopupError } from '@tama/functions/domain/bank-topup';

import AmountForm from '../../components/amount-form';
import PayeeCard from '../../components/payee-card';
import { useRuntime } from '../../hooks/use-runtime';
import { getErrorMessage } from '../../utils/error-messages';
import { formatXof } from '../../utils/format-values';
import BankLogo from './bank-logo';

const PRESET_AMOUNTS = [5000, 10_000, 25_000, 50_000];

function createTopupIntent(bank, amountXof) {
  return {
    callable: 'bankTopup',
    payload: { bankId: bank.id, amountXof },
    kind: 'bank_topup',
    amountXof,
    fundingSources: ['bank'],
    review: {
      title: t`Confirm the deposit`,
      name: bank.name,
      subtitle: t`You will authorise it on your bank’s page`,
      rows: [{ label: t`Fee`, value: formatXof(0) }],
      totalLabel: t`Added to your wallet`,
    },
  };
}

function getSubmitLabel(amountXof) {
  if (!amountXof) return t`Continue`;
  const amount = formatXof(amountXof);
  return t`Deposit ${amount}`;
}

/** Route params: `bank`, and optionally `amountXof`, which is raised to the bank's minimum. */
export default function BankTopupScreen({ route }) {
  const { payments } = useRuntime();
  const { bank, amountXof: suggestedXof } = route.params;
  const minimum = formatXof(bank.minXof);
  const maximum = formatXof(bank.maxXof);

  // AmountForm checks the minimum on submit, because every amount is below it while it is typed.
  function findError(amountXof) {
    const reason = getBankTopupError(bank, amountXof);
    return reason === 'AMOUNT_ABOVE_MAXIMUM' ? getErrorMessage({ reason, details: bank }) : null;
  }

  return (
    <AmountForm
      title={t`Top up my wallet`}
      initialAmountXof={suggestedXof && Math.max(suggestedXof, bank.minXof)}
      minXof={bank.minXof}
      presets={PRESET_AMOUNTS.filter((amountXof) => !getBankTopupError(bank, amountXof))}
      findError={findError}
      getNote={() => t`From ${minimum} to ${maximum} · No fee`}
      getSubmitLabel={getSubmitLabel}
      onSubmit={(amountXof) => payments.requestPayment(createTopupIntent(bank, amountXof))}
    >
      <PayeeCard
        name={bank.name}
        subtitle={t`To your Tama wallet`}
        leading={<BankLogo bank={bank} />}
      />
    </AmountForm>
  );
}
