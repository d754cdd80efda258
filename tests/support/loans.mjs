import { actions, context, getDocument } from './backend.mjs';

export function applyLoan(user, principalXof = 10_000) {
  return actions.applyLoan({ userId: user.id, principalXof });
}

export function repayLoan(user, loanId) {
  return actions.repayLoan({ userId: user.id, loanId });
}

export function getLoan(loanId) {
  return getDocument(`loans/${loanId}`);
}

export function freezeClock(isoInstant) {
  context.clock.freeze(Date.parse(isoInstant));
}

/** Creates a user with 30,000 F, of which 10,000 F are a loan due on 28 January 2027. */
export async function createUserWithLoan(profile) {
  freezeClock('2026-12-29T10:00:00Z');
  const user = await actions.createBorrower({ walletXof: 20_000, ...profile });
  const { id: loanId } = await applyLoan(user, 10_000);
  return { user, loanId };
}
