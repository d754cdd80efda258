import { t } from '@lingui/core/macro';

import AmountForm from '../../../components/amount-form';
import PayeeCard from '../../../components/payee-card';
import { useRuntime } from '../../../hooks/use-runtime';
import { BILL_CATEGORIES } from '../../../utils/bill-categories';
import { formatXof, localizeText } from '../../../utils/format-values';
import { formatReference } from './format-reference';

const ROUND_AMOUNTS = [2000, 5000, 10_000, 25_000, 50_000];
const ROUND_PRESET_COUNT = 3;

/** Returns round amounts that the biller accepts and the account's last amount, smallest first. */
function listPresets({ minXof }, { lastAmountXof }) {
  const roundAmounts = ROUND_AMOUNTS.filter(
    (amountXof) => amountXof >= minXof && amountXof !== lastAmountXof,
  );
  return [lastAmountXof, ...roundAmounts.slice(0, ROUND_PRESET_COUNT)]
    .filter(Boolean)
    .sort((a, b) => a - b);
}

function createBillerIntent(biller, { reference, holderName }, amountXof) {
  const holderRows = holderName ? [{ label: t`Account holder`, value: holderName }] : [];
  return {
    callable: 'payBill',
    payload: { billType: 'biller', billerId: biller.id, reference, amountXof },
    kind: 'bill',
    details: { category: biller.category },
    amountXof,
    review: {
      title: t`Confirm the payment`,
      name: biller.name,
      subtitle: t`No fee`,
      rows: [
        ...holderRows,
        { label: localizeText(biller.referenceLabel), value: formatReference(reference) },
      ],
    },
  };
}

/** Route params: `biller`, and `account`, `{ reference, holderName, lastAmountXof? }`. */
export default function BillerAmountScreen({ route }) {
  const { payments } = useRuntime();
  const { biller, account } = route.params;
  const minimum = formatXof(biller.minXof);
  const reference = formatReference(account.reference);
  const referenceLabel = localizeText(biller.referenceLabel);

  return (
    <AmountForm
      title={biller.name}
      minXof={biller.minXof}
      presets={listPresets(biller, account)}
      getNote={() => t`Minimum ${minimum} · No fee`}
      onSubmit={(amountXof) =>
        payments.requestPayment(createBillerIntent(biller, account, amountXof))
      }
    >
      <PayeeCard
        icon={BILL_CATEGORIES[biller.category].icon}
        name={account.holderName ?? reference}
        subtitle={account.holderName ? `${referenceLabel} · ${reference}` : referenceLabel}
      />
    </AmountForm>
  );
}
