import { t } from '@lingui/core/macro';

import { formatXof } from '../../../utils/format-values';

export function getInvoiceTitle({ service }) {
  if (service === 'fiber') return t`Fiber invoice`;
  return service === 'landline' ? t`Landline invoice` : t`Telecom invoice`;
}

/** `invoice` is the reply of lookUpInvoice. */
export function createInvoiceIntent(invoice, amountXof) {
  const { invoiceId, service, holderName, dueXof } = invoice;
  const rows = [
    holderName && { label: t`Account holder`, value: holderName },
    amountXof < dueXof && {
      label: t`Left to pay afterwards`,
      value: formatXof(dueXof - amountXof),
    },
  ];
  return {
    callable: 'payBill',
    payload: { billType: 'invoice', invoiceId, amountXof },
    kind: 'bill',
    details: { service },
    amountXof,
    review: {
      title: t`Confirm the payment`,
      name: getInvoiceTitle(invoice),
      subtitle: `${invoiceId} · ${t`No fee`}`,
      rows: rows.filter(Boolean),
    },
  };
}
