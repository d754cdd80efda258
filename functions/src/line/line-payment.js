import { findUserByMsisdn } from '../auth/accounts.js';
import { formatMobileNumber } from '../domain/mobile-number.js';
import { RequestError } from '../domain/request-error.js';
import { getPartnerAccount } from '../ledger/accounts.js';
import { isLineFunded } from '../ledger/payment-entries.js';
import { getRecord } from '../runtime/documents.js';
import { refreshBalanceMirror } from './balance-mirror.js';

/** Returns the quote fields that name the receiving line, which need not belong to a Tama user. */
export async function getReceivingLineFields(context, user, msisdn = user.msisdn) {
  const recipient = msisdn === user.msisdn ? null : await findUserByMsisdn(context, msisdn);
  return {
    counterparty: formatMobileNumber(msisdn),
    counterpartyMsisdn: msisdn,
    payeeAccount: getPartnerAccount('operator'),
    ...(recipient && { recipientUserId: recipient.id }),
  };
}

/** Returns the catalog record `id` of `collectionName`, or throws OFFER_NOT_FOUND if it is not on sale. */
export async function getOfferOnSale({ db }, collectionName, id) {
  const offer = await getRecord(db, `${collectionName}/${id}`);
  if (!offer?.isOnSale) {
    throw new RequestError('OFFER_NOT_FOUND', `${collectionName}/${id} is not on sale`);
  }
  return offer;
}

/** Throws INVALID_INPUT unless `input` has exactly one of `fieldNames`. */
export function assertExactlyOneField(input, fieldNames) {
  if (fieldNames.filter((name) => input[name] !== undefined).length !== 1) {
    throw new RequestError('INVALID_INPUT', `input needs exactly one of ${fieldNames.join(', ')}`);
  }
}

function getPayer({ userId, userMsisdn }) {
  return { id: userId, msisdn: userMsisdn };
}

function assertLineCovers({ airtimeXof, dataMb }, transaction) {
  if (transaction.fundingSource === 'airtime' && transaction.amountXof > airtimeXof) {
    throw new RequestError(
      'INSUFFICIENT_AIRTIME',
      `amountXof ${transaction.amountXof} exceeds airtimeXof ${airtimeXof}`,
      { missingXof: transaction.amountXof - airtimeXof },
    );
  }
  if (transaction.fundingSource === 'data' && transaction.dataMb > dataMb) {
    throw new RequestError(
      'INSUFFICIENT_DATA',
      `dataMb ${transaction.dataMb} exceeds the line's ${dataMb}`,
      { missingMb: transaction.dataMb - dataMb },
    );
  }
}

async function checkPayerLine(context, transaction) {
  const balance = await refreshBalanceMirror(context, getPayer(transaction));
  if (!balance.isOperatorLine) {
    throw new RequestError('NOT_OPERATOR_NUMBER', "userMsisdn is not the operator's");
  }
  assertLineCovers(balance, transaction);
}

async function checkRecipientLine({ gateways }, { counterpartyMsisdn }) {
  if (!(await gateways.operator.fetchLineBalances(counterpartyMsisdn))) {
    throw new RequestError(
      'RECIPIENT_NOT_OPERATOR_NUMBER',
      "recipientMsisdn is not the operator's",
    );
  }
}

/** The payment kind steps that every line payment shares. */
export const LINE_PAYMENT_STEPS = {
  /** Refuses what the operator is known to decline, so that no Transaction is stored for it. */
  async precheck(context, transaction) {
    const isOwnLine = transaction.counterpartyMsisdn === transaction.userMsisdn;
    if (!isOwnLine) await checkRecipientLine(context, transaction);
    if (isOwnLine || isLineFunded(transaction)) await checkPayerLine(context, transaction);
  },

  /** Refreshes the mirror of both parties. A failure must not hide that the payment is settled. */
  async afterSettle(context, transaction) {
    const { id, recipientUserId, counterpartyMsisdn } = transaction;
    const users = [getPayer(transaction)];
    if (recipientUserId) users.push({ id: recipientUserId, msisdn: counterpartyMsisdn });

    const logFailure = (error) => context.logger.warn(`mirror is stale after ${id}`, error);
    await Promise.all(users.map((user) => refreshBalanceMirror(context, user).catch(logFailure)));
  },
};
