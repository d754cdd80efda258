import { t } from '@lingui/core/macro';

import {
  getCounterpartyName,
  TRANSACTION_KINDS,
  TRANSACTION_STATES,
} from '../../utils/transaction-labels';

function describeMovement({ phase, kind, state, amountXof }) {
  if (phase === 'opening') return t`Opening credit`;
  if (phase === 'release') return t`Refund of a failed payment`;
  if (phase === 'reverse') return t`Reversal`;

  const transferLabel = amountXof > 0 ? t`Received` : t`Sent`;
  const label = kind === 'send' ? transferLabel : TRANSACTION_KINDS[kind].getLabel();
  return state === 'succeeded' ? label : `${label} (${TRANSACTION_STATES[state].getLabel()})`;
}

/** Returns the movements of `statement` with their text in the active language, not yet escaped. */
export function listStatementRows(statement) {
  return statement.movements.map((movement) => ({
    ...movement,
    description: describeMovement(movement),
    name: movement.counterparty ? getCounterpartyName(movement) : '',
    reference: movement.reference ?? '',
  }));
}
