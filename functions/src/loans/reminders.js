import { getDaysUntilDue, getRepaymentXof } from '../domain/lending-policy.js';
import { DAY_MS, getDayKey, getDayStart } from '../domain/time.js';

const FIRST_REMINDER_DAYS = 3;
const NUMBER_LOCALES = { fr: 'fr-FR', en: 'en-GB' };

// Every character is in the GSM 7-bit alphabet, so that each reminder is one SMS segment.
const SMS_TEXTS = {
  loan_due_soon: {
    fr: (amount, date) =>
      `Tama : votre emprunt est à rembourser au plus tard le ${date}. Montant : ${amount} F.`,
    en: (amount, date) => `Tama: your loan is due on ${date}. Amount to repay: ${amount} F.`,
  },
  loan_due_today: {
    fr: (amount) =>
      `Tama : votre emprunt est à rembourser aujourd'hui avant minuit. Montant : ${amount} F.`,
    en: (amount) => `Tama: your loan is due today, by midnight. Amount to repay: ${amount} F.`,
  },
};

export function getFirstReminderAt(dueAt) {
  return getDayStart(dueAt) - FIRST_REMINDER_DAYS * DAY_MS;
}

/** Returns the notification `type` that applies to `loan` at `nowMs`, and when the next one does. */
export function getCurrentReminder(loan, nowMs) {
  const dayCount = getDaysUntilDue(loan, nowMs);
  if (dayCount > 0) return { type: 'loan_due_soon', nextCheckAt: getDayStart(loan.dueAt) };
  if (dayCount === 0) return { type: 'loan_due_today', nextCheckAt: loan.dueAt + 1 };
  return { type: 'loan_overdue', nextCheckAt: null };
}

/** Returns the SMS for the reminder `type` in `language`, or null if that type has none. */
export function formatReminderSms(type, loan, language) {
  const amount = getRepaymentXof(loan).toLocaleString(NUMBER_LOCALES[language]).replace(/\s/g, ' ');
  const date = getDayKey(loan.dueAt).split('-').reverse().join('/');
  return SMS_TEXTS[type]?.[language](amount, date) ?? null;
}
