import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';

import { DRUM_PATH, STROKES_PATH } from '../../components/ui/brand-mark';
import { LIGHT_COLORS } from '../../constants/design-tokens';
import { formatDate, formatDateTime, formatTime } from '../../utils/format-dates';
import { formatXof } from '../../utils/format-values';
import { buildHtml } from '../../utils/html-template';
import { listStatementRows } from './statement-rows';
import { STATEMENT_STYLESHEET } from './statement-stylesheet';
import { formatMonth, formatSignedXof } from './summary-labels';

function renderHeader({ month }, holder) {
  const { accent, onAccent } = LIGHT_COLORS;
  return buildHtml`<header>
    <svg width="48" height="48" viewBox="0 0 48 48">
      <rect width="48" height="48" rx="13" fill="${accent}" />
      <path d="${DRUM_PATH}" fill="${onAccent}" />
      <path
        d="${STROKES_PATH}"
        fill="none"
        stroke="${onAccent}"
        stroke-width="2.6"
        stroke-linecap="round"
      />
    </svg>
    <div class="title">
      <h1>${t`Tama statement`}</h1>
      <p>${formatMonth(month)}</p>
    </div>
    <div class="holder">
      <strong>${holder.name}</strong>
      <p>${formatMobileNumber(holder.msisdn)}</p>
    </div>
  </header>`;
}

function renderTotals({ openingXof, closingXof, movements }) {
  const creditXof = movements.reduce((sum, { amountXof }) => sum + Math.max(0, amountXof), 0);
  const debitXof = movements.reduce((sum, { amountXof }) => sum + Math.min(0, amountXof), 0);
  const renderTotal = (label, value) =>
    buildHtml`<div><small>${label}</small><strong>${value}</strong></div>`;
  return buildHtml`<section class="totals">
    ${renderTotal(t`Opening balance`, formatXof(openingXof))}
    ${renderTotal(t`Total credited`, formatSignedXof(creditXof))}
    ${renderTotal(t`Total debited`, formatSignedXof(debitXof))}
    ${renderTotal(t`Closing balance`, formatXof(closingXof))}
  </section>`;
}

function renderMovementRow({ postedAt, name, description, reference, ...amounts }) {
  const { amountXof, feeXof, balanceXof } = amounts;
  const fee = formatXof(feeXof);
  return buildHtml`<tr>
    <td class="nowrap">${formatDate(postedAt)}<small>${formatTime(postedAt)}</small></td>
    <td class="name">
      <strong>${name || description}</strong><small>${name && description}</small>
    </td>
    <td class="nowrap">${reference}</td>
    <td class="amount ${amountXof > 0 ? 'credit' : ''}">
      <strong>${formatSignedXof(amountXof)}</strong>
      <small>${feeXof > 0 ? t`including a ${fee} fee` : ''}</small>
    </td>
    <td class="amount">${formatXof(balanceXof)}</td>
  </tr>`;
}

function renderBalanceRow(label, balanceXof) {
  return buildHtml`<tr class="balance">
    <td colspan="4">${label}</td>
    <td class="amount">${formatXof(balanceXof)}</td>
  </tr>`;
}

function renderTable(statement) {
  const rows = listStatementRows(statement);
  const emptyRow = buildHtml`<tr>
    <td colspan="5" class="empty">${t`Nothing this month`}</td>
  </tr>`;
  return buildHtml`<table>
    <thead>
      <tr>
        <th>${t`Date`}</th>
        <th>${t`Transaction`}</th>
        <th>${t`Reference`}</th>
        <th class="amount">${t`Amount`}</th>
        <th class="amount">${t`Balance`}</th>
      </tr>
    </thead>
    <tbody>
      ${renderBalanceRow(t`Opening balance`, statement.openingXof)}
      ${rows.length > 0 ? rows.map(renderMovementRow) : emptyRow}
      ${renderBalanceRow(t`Closing balance`, statement.closingXof)}
    </tbody>
  </table>`;
}

/** Returns the printable page of `statement` in the active language. `holder` is `{ name, msisdn }`. */
export function createStatementHtml(statement, { holder, issuedAt }) {
  const issueTime = formatDateTime(issuedAt);
  return buildHtml`<!doctype html>
    <html lang="${i18n.locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t`Tama statement`}</title>
        <style>
          ${STATEMENT_STYLESHEET}
        </style>
      </head>
      <body>
        ${renderHeader(statement, holder)} ${renderTotals(statement)} ${renderTable(statement)}
        <footer>
          <small
            >${t`Issued by Telecom Money on ${issueTime}. Amounts are in CFA francs (XOF) and times are Abidjan time.`}</small
          >
        </footer>
      </body>
    </html>`.markup;
}
