import { getLoanState, getRepaymentXof } from '../domain/lending-policy.js';
import { MINUTE_MS } from '../domain/time.js';
import { createNotification } from '../notifications/create-notification.js';
import { getRecord } from '../runtime/documents.js';
import { processDueRecords, updateIfDue } from '../runtime/jobs.js';
import { formatReminderSms, getCurrentReminder } from './reminders.js';

const SMS_RETRY_DELAY_MS = 10 * MINUTE_MS;

/**
 * Stores the loan's current state and inbox item, and advances `nextCheckAt`, so that one of any
 * concurrent runs sends the SMS. Resolves to the reminder type, or null if there is none to send.
 */
function claimReminder(context, loanId) {
  const target = { path: `loans/${loanId}`, dueField: 'nextCheckAt' };
  return updateIfDue(context, target, (dbTransaction, reference, loan) => {
    if (loan.repaymentId) return null;

    const nowMs = context.clock.now();
    const { type, nextCheckAt } = getCurrentReminder(loan, nowMs);
    const state = getLoanState(loan, nowMs);
    dbTransaction.update(reference, { state, lastReminder: type, nextCheckAt });
    // On an SMS retry the inbox item exists, and writing it again would mark it unread.
    if (loan.lastReminder !== type) {
      const { userId, dueAt } = loan;
      const params = { amountXof: getRepaymentXof(loan), dueAt };
      createNotification(context, dbTransaction, { userId, type, subjectId: loanId, params });
    }
    return type;
  });
}

function scheduleSmsRetry({ db, clock }, loanId) {
  return db.runTransaction(async (dbTransaction) => {
    const snapshot = await dbTransaction.get(db.doc(`loans/${loanId}`));
    if (snapshot.get('state') !== 'active') return;
    dbTransaction.update(snapshot.ref, { nextCheckAt: clock.now() + SMS_RETRY_DELAY_MS });
  });
}

async function remindBorrower(context, loan) {
  const { msisdn, language } = await getRecord(context.db, `users/${loan.userId}`);
  const type = await claimReminder(context, loan.id);
  const text = formatReminderSms(type, loan, language);
  if (!text) return;
  try {
    await context.gateways.sms.sendSms(msisdn, text);
  } catch (error) {
    context.logger.warn(`SMS ${type} was not sent for loan ${loan.id}`, error);
    await scheduleSmsRetry(context, loan.id);
  }
}

/** Sends each due reminder and stores the overdue state. It runs by day, so no SMS arrives at night. */
export const processDueLoans = {
  schedule: '*/30 8-19 * * *',

  run(context) {
    const query = context.db.collection('loans');
    return processDueRecords(context, { query, dueField: 'nextCheckAt' }, remindBorrower);
  },
};
