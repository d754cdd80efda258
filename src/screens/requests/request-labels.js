import { t } from '@lingui/core/macro';
import { getMoneyRequestState } from '@tama/functions/domain/money-requests';

const STATES = {
  open: { tone: 'warning', getLabel: () => t({ message: 'Waiting', context: 'request' }) },
  paying: { tone: 'primary', getLabel: () => t`Pending` },
  paid: { tone: 'success', getLabel: () => t({ message: 'Paid', context: 'request' }) },
  returned: { tone: 'success', getLabel: () => t({ message: 'Returned', context: 'request' }) },
  declined: { tone: 'error', getLabel: () => t({ message: 'Declined', context: 'request' }) },
  cancelled: { tone: 'neutral', getLabel: () => t({ message: 'Cancelled', context: 'request' }) },
  expired: { tone: 'neutral', getLabel: () => t({ message: 'Expired', context: 'request' }) },
};

/** Returns `moneyRequest` as `userId` sees it at `nowMs`. `name` and `msisdn` are the other party's. */
export function describeMoneyRequest(moneyRequest, userId, nowMs) {
  const isPayer = moneyRequest.payerUserId === userId;
  const isReturn = moneyRequest.type === 'return';
  const state = getMoneyRequestState(moneyRequest, nowMs);
  const { tone, getLabel } = STATES[isReturn && state === 'paid' ? 'returned' : state];
  return {
    isPayer,
    isReturn,
    state,
    status: { tone, label: getLabel() },
    typeLabel: isReturn ? t`Return request` : t`Money request`,
    name: isPayer ? moneyRequest.requesterName : moneyRequest.payerName,
    msisdn: isPayer ? moneyRequest.requesterMsisdn : moneyRequest.payerMsisdn,
    transactionId: isPayer ? moneyRequest.payerTransactionId : moneyRequest.requesterTransactionId,
  };
}
