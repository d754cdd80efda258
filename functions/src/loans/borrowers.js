// `borrowers/{userId}` is the lock that keeps a user to one loan, and holds their repayment record.
import { toRecord } from '../runtime/documents.js';

const NEW_BORROWER = { pendingApplicationId: null, unpaidLoanId: null, onTimeRepaymentCount: 0 };

/** Returns the borrower's fields and `unpaidLoan`. `reader` is Firestore or one of its transactions. */
export async function readBorrower({ db }, reader, userId) {
  const [borrowerSnapshot] = await reader.getAll(db.doc(`borrowers/${userId}`));
  const borrower = { ...NEW_BORROWER, ...borrowerSnapshot.data() };
  if (!borrower.unpaidLoanId) return { ...borrower, unpaidLoan: null };

  const [loanSnapshot] = await reader.getAll(db.doc(`loans/${borrower.unpaidLoanId}`));
  return { ...borrower, unpaidLoan: toRecord(loanSnapshot) };
}

export function updateBorrower({ db }, dbTransaction, userId, changes) {
  dbTransaction.set(db.doc(`borrowers/${userId}`), changes, { merge: true });
}
