import { t } from '@lingui/core/macro';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';

import { formatDataVolume, localizeText } from '../../utils/format-values';
import { getCounterpartyName, isMeasuredInData } from '../../utils/transaction-labels';
import { listPassRows } from './passes/pass-labels';
import SavedContactRow from './saved-contact-row';

const isOwnLine = ({ counterpartyMsisdn, userMsisdn }) => counterpartyMsisdn === userMsisdn;

function listPartyRows(transaction) {
  const number = formatMobileNumber(transaction.counterpartyMsisdn);
  const numberRow = { label: isOwnLine(transaction) ? t`My number` : t`Number`, value: number };
  if (transaction.direction === 'out') return [numberRow];
  return [{ label: t`From`, value: getCounterpartyName(transaction) }, numberRow];
}

const BALANCE_PRESENTER = {
  getTitle(transaction) {
    const isData = transaction.kind === 'data';
    if (transaction.direction === 'in') {
      const name = getCounterpartyName(transaction);
      return isData ? t`Data received from ${name}` : t`Airtime received from ${name}`;
    }
    if (isOwnLine(transaction)) return isData ? t`Data topped up` : t`Airtime topped up`;
    return isData ? t`Data sent` : t`Airtime sent`;
  },

  getRows(transaction) {
    const rows = listPartyRows(transaction);
    // The card itself shows the volume of a Transaction that has no price.
    if (!transaction.dataMb || isMeasuredInData(transaction)) return rows;
    return [...rows, { label: t`Volume`, value: formatDataVolume(transaction.dataMb) }];
  },

  Highlight: SavedContactRow,
};

export default {
  buyPass: {
    getTitle(transaction) {
      if (transaction.direction === 'in') {
        const name = getCounterpartyName(transaction);
        return t`Pass received from ${name}`;
      }
      return transaction.details.isGift ? t`Pass gifted` : t`Pass activated`;
    },

    getRows(transaction) {
      const { pass } = transaction.details;
      return [
        ...listPartyRows(transaction),
        { label: t`Pass`, value: localizeText(pass.name) },
        ...listPassRows(pass),
      ];
    },

    Highlight: SavedContactRow,
  },
  topUpLine: BALANCE_PRESENTER,
  transferLineBalance: BALANCE_PRESENTER,
};
