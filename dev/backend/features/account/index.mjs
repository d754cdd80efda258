import { randomUUID } from 'node:crypto';

import { findUserByMsisdn } from '../../../../functions/src/auth/accounts.js';
import { msisdnSchema, parseInput } from '../../../../functions/src/runtime/schemas.js';
import { setWalletFrozen } from '../../../../functions/src/support/freeze-wallet.js';
import { refundTransaction } from '../../../../functions/src/support/refund-transaction.js';
import { TEST_LOGINS } from '../../test-logins.mjs';
import { createIdentityRouter } from './identity-router.mjs';

const MSISDN_FIELD = { name: 'msisdn', label: 'Mobile number', value: TEST_LOGINS.awa.msisdn };

function getIdentityNumber({ simulator }, { msisdn }) {
  return simulator.simRegistry.getIdentityNumber(parseInput(msisdnSchema, msisdn));
}

/** Returns the most recent sign-in or reset code that `msisdn` received. */
function getLatestSmsCode({ simulator }, { msisdn }) {
  const codeSms = simulator.smsInbox.findLast(
    (sms) => sms.msisdn === msisdn && /^\d{6} /.test(sms.text),
  );
  return codeSms?.text.slice(0, 6) ?? null;
}

/** Requests a PIN reset from a session without the pinVerified claim, `ageMs` ago. */
async function startPinReset(backend, { msisdn, newPin = '1397', ageMs }) {
  const user = await findUserByMsisdn(backend.context, parseInput(msisdnSchema, msisdn));
  const session = { userId: user.id, isPinVerified: false, ageMs };
  await backend.actions.callFunction({ ...session, name: 'requestPinResetCode' });
  const data = {
    requestId: randomUUID(),
    code: getLatestSmsCode(backend, user),
    identityNumber: getIdentityNumber(backend, user),
    newPin,
  };
  return backend.actions.callFunction({ ...session, name: 'requestPinReset', data });
}

export default {
  extendSimulator(simulator) {
    simulator.partnerApp.use('/money', createIdentityRouter(simulator));
  },

  actions: {
    getIdentityNumber,
    getLatestSmsCode,
    startPinReset,
    freezeWallet: ({ context }, params) => setWalletFrozen(context, { ...params, isFrozen: true }),
    unfreezeWallet: ({ context }, params) =>
      setWalletFrozen(context, { ...params, isFrozen: false }),
    refundTransaction: ({ context }, params) => refundTransaction(context, params),
    revokeSessions: ({ context }, { userId }) => context.auth.revokeRefreshTokens(userId),
  },

  consoleForms: [
    {
      title: 'Show the identity document number of a SIM',
      action: 'getIdentityNumber',
      fields: [MSISDN_FIELD],
    },
    {
      title: 'Request a PIN reset from another phone',
      action: 'startPinReset',
      fields: [MSISDN_FIELD, { name: 'newPin', label: 'New PIN', value: '1397' }],
    },
    { title: 'Support: freeze a wallet', action: 'freezeWallet', fields: [MSISDN_FIELD] },
    { title: 'Support: unfreeze a wallet', action: 'unfreezeWallet', fields: [MSISDN_FIELD] },
    {
      title: 'Support: refund a transaction',
      action: 'refundTransaction',
      fields: [{ name: 'idOrReference', label: 'Reference (TM-…) or id' }],
    },
  ],
};
