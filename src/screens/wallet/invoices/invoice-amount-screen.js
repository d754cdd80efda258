import { t } from '@lingui/core/macro';

import AmountForm from '../../../components/amount-form';
import PayeeCard from '../../../components/payee-card';
import { useRuntime } from '../../../hooks/use-runtime';
import { getErrorMessage } from '../../../utils/error-messages';
import { formatXof } from '../../../utils/format-values';
import { getTransactionIcon } from '../../../utils/transaction-labels';
import { createInvoiceIntent, getInvoiceTitle } from './invoice-intent';

/** Asks for the amount of a partial payment. Route params: `invoice`. */
export default function InvoiceAmountScreen({ route }) {
  const { payments } = useRuntime();
  const { invoice } = route.params;
  const { invoiceId, dueXof } = invoice;

  function findError(amountXof) {
    if (amountXof <= dueXof) return null;
    return getErrorMessage({ reason: 'AMOUNT_EXCEEDS_DUE', details: { dueXof } });
  }

  function describeRemainder(amountXof) {
    const remainder = formatXof(dueXof - (amountXof ?? 0));
    return t`Left to pay: ${remainder}`;
  }

  return (
    <AmountForm
      minXof={1}
      presets={[
        { value: Math.ceil(dueXof / 2), label: t`Half` },
        { value: dueXof, label: t`Full amount` },
      ]}
      findError={findError}
      getNote={describeRemainder}
      onSubmit={(amountXof) => payments.requestPayment(createInvoiceIntent(invoice, amountXof))}
    >
      <PayeeCard
        icon={getTransactionIcon({ kind: 'bill', details: invoice })}
        name={getInvoiceTitle(invoice)}
        subtitle={invoiceId}
      />
    </AmountForm>
  );
}
