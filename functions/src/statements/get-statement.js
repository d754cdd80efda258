import { AggregateField, FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getMonthInterval } from '../domain/months.js';
import { getWalletAccount } from '../ledger/accounts.js';
import { toRecord } from '../runtime/documents.js';
import { documentIdSchema } from '../runtime/schemas.js';

const PAGE_SIZE = 100;

async function readBalances({ db }, dbTransaction, userId, month) {
  async function sumNetXof(monthOperator) {
    const query = db
      .collection('monthlySummaries')
      .where('userId', '==', userId)
      .where('month', monthOperator, month)
      .aggregate({ sumXof: AggregateField.sum('netXof') });
    return (await dbTransaction.get(query)).data().sumXof;
  }
  const [openingXof, closingXof] = await Promise.all([sumNetXof('<'), sumNetXof('<=')]);
  return { openingXof, closingXof };
}

async function readPostings({ db }, dbTransaction, userId, { month, cursor }) {
  const { startAt, endAt } = getMonthInterval(month);
  const query = db
    .collection('ledger')
    .where('accounts', 'array-contains', getWalletAccount(userId))
    .where('createdAt', '>=', startAt)
    .where('createdAt', '<', endAt)
    .orderBy('createdAt')
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  const pageQuery = cursor ? query.startAfter(cursor.postedAt, cursor.postingId) : query;
  return (await dbTransaction.get(pageQuery)).docs.map(toRecord);
}

/** Returns the Transaction of each posting, in the same order. An opening balance has null. */
async function readTransactions({ db }, dbTransaction, postings) {
  if (postings.length === 0) return [];
  const references = postings.map(({ transactionId }) => db.doc(`transactions/${transactionId}`));
  return (await dbTransaction.getAll(...references)).map(toRecord);
}

function createMovement(userId, { createdAt, phase, entries }, transaction) {
  const { amountXof } = entries.find(({ account }) => account === getWalletAccount(userId));
  const movement = { postedAt: createdAt, phase, amountXof, feeXof: 0 };
  if (!transaction) return movement;

  const { kind, reference, state } = transaction;
  const payeeName = transaction.purchaseName ?? transaction.counterparty;
  const counterparty = transaction.userId === userId ? payeeName : transaction.userName;
  // A failed payment's fee is part of the amount that its release returns, so it is not a fee paid.
  const feeXof = phase === 'reserve' && state !== 'failed' ? transaction.feeXof : 0;
  return { ...movement, feeXof, kind, counterparty, reference, state };
}

function getNextCursor(postings) {
  if (postings.length < PAGE_SIZE) return null;
  const { createdAt, id } = postings.at(-1);
  return { postedAt: createdAt, postingId: id };
}

/**
 * Returns one page of the wallet's ledger entries in `month`, oldest first. The balances and the page
 * are read at one point in time, so the last page's `closingXof` covers exactly the listed movements.
 */
export const getStatement = {
  schema: z.object({
    month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/),
    cursor: z.object({ postedAt: z.int().min(0), postingId: documentIdSchema }).nullish(),
  }),

  handle(context, { userId, input }) {
    async function readPage(dbTransaction) {
      const postings = await readPostings(context, dbTransaction, userId, input);
      const [balances, transactions] = await Promise.all([
        readBalances(context, dbTransaction, userId, input.month),
        readTransactions(context, dbTransaction, postings),
      ]);
      const movements = postings.map((posting, index) =>
        createMovement(userId, posting, transactions[index]),
      );
      return { month: input.month, ...balances, movements, nextCursor: getNextCursor(postings) };
    }
    return context.db.runTransaction(readPage, { readOnly: true });
  },
};
