import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';

import { formatInstant } from '../../utils/format-dates';
import { listStatementRows } from './statement-rows';

// Without a byte order mark, Excel reads UTF-8 as Windows-1252.
const BYTE_ORDER_MARK = '\ufeff';
// Excel splits on the list separator of its locale.
const DELIMITERS = { fr: ';', en: ',' };
// A spreadsheet evaluates a cell that starts with one of these characters, even a quoted one.
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

function formatCell(value) {
  if (typeof value === 'number' || value === '') return String(value);
  const text = FORMULA_PATTERN.test(value) ? `'${value}` : value;
  return `"${text.replace(/"/g, '""')}"`;
}

/** Returns `statement` as CSV in the active language. Amounts are plain integers, so they can be summed. */
export function createStatementCsv(statement) {
  const createBalanceRow = (label, balanceXof) => ['', label, '', '', '', '', balanceXof];
  const rows = [
    [
      t`Date`,
      t`Transaction`,
      t`Name`,
      t`Reference`,
      t`Amount (F)`,
      t`Of which fee (F)`,
      t`Balance (F)`,
    ],
    createBalanceRow(t`Opening balance`, statement.openingXof),
    ...listStatementRows(statement).map((row) => [
      formatInstant(row.postedAt, 'yyyy-MM-dd HH:mm'),
      row.description,
      row.name,
      row.reference,
      row.amountXof,
      row.feeXof,
      row.balanceXof,
    ]),
    createBalanceRow(t`Closing balance`, statement.closingXof),
  ];
  const lines = rows.map((cells) => `${cells.map(formatCell).join(DELIMITERS[i18n.locale])}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
