import { plural, t } from '@lingui/core/macro';

export default {
  PIN_UNCHANGED: () => t`Choose a PIN that differs from your current one.`,
  PIN_NOT_SET: () => t`This account has no PIN yet. Sign in again to create one.`,
  INVALID_IDENTITY_NUMBER: () => t`Enter the letters and digits printed on your document.`,
  IDENTITY_MISMATCH({ remainingAttempts }) {
    if (remainingAttempts === 0) {
      return t`Three wrong document numbers were entered. Try again in 24 hours.`;
    }
    return plural(remainingAttempts, {
      one: 'This is not the document registered to your SIM card. # attempt left.',
      other: 'This is not the document registered to your SIM card. # attempts left.',
    });
  },
  SIM_HOLDER_CHANGED: () => t`This SIM card is no longer in the name of the wallet’s owner.`,
};
