import { t } from '@lingui/core/macro';
import { useEffect } from 'react';

import { useRuntime } from '../../../hooks/use-runtime';
import CodeCard from './code-card';
import { saveCodes } from './use-my-codes';

function createCodeRecord({ id, counterparty, amountXof, createdAt, details }) {
  return {
    ...details,
    id,
    product: counterparty,
    denominationXof: amountXof,
    purchasedAt: createdAt,
  };
}

/** The code on the receipt of a succeeded e-card purchase. Showing it also adds it to My codes. */
export default function ReceiptCode({ transaction }) {
  const { cache } = useRuntime();
  useEffect(() => saveCodes(cache, [createCodeRecord(transaction)]), [cache, transaction]);
  return (
    <CodeCard
      ecard={transaction.details}
      title={transaction.counterparty}
      subtitle={t`Saved in My codes`}
    />
  );
}
