import { z } from 'zod';

import {
  isValidIdentityNumber,
  MAX_IDENTITY_TEXT_LENGTH,
  normalizeIdentityNumber,
} from '../domain/identity-number.js';
import { RequestError } from '../domain/request-error.js';
import { DAY_MS } from '../domain/time.js';
import { isSameSecret } from '../runtime/hashes.js';
import { consumeRateLimit } from '../runtime/rate-limit.js';

const IDENTITY_LIMIT = { name: 'identity', maxCount: 3, windowMs: DAY_MS };

export const identityNumberSchema = z
  .string()
  .max(MAX_IDENTITY_TEXT_LENGTH)
  .refine(isValidIdentityNumber, 'INVALID_IDENTITY_NUMBER')
  .transform(normalizeIdentityNumber);

/**
 * Resolves if the normalized `identityNumber` is registered to the user's SIM. The attempt is counted
 * after the gateway replies, so an outage costs none, and before the comparison, so concurrent
 * guesses cannot exceed the limit.
 */
export async function checkIdentityNumber(context, user, identityNumber) {
  const { money } = context.gateways;
  const [registeredNumbers, holderName] = await Promise.all([
    money.fetchIdentityNumbers(user.msisdn),
    money.fetchAccountName({ msisdn: user.msisdn }),
  ]);
  if (registeredNumbers.length === 0) {
    throw new RequestError('SIM_NOT_REGISTERED', 'msisdn has no identity document');
  }
  // A reassigned number carries its new holder's document, which must not open this wallet.
  if (user.hasWallet && holderName !== user.registeredName) {
    throw new RequestError('SIM_HOLDER_CHANGED', 'account name differs from user.registeredName');
  }

  const remainingAttempts = await consumeRateLimit(context, IDENTITY_LIMIT, user.id);
  const isRegistered = registeredNumbers.some((registeredNumber) =>
    isSameSecret(identityNumber, normalizeIdentityNumber(registeredNumber)),
  );
  if (!isRegistered) {
    throw new RequestError('IDENTITY_MISMATCH', `remainingAttempts is ${remainingAttempts}`, {
      remainingAttempts,
    });
  }
}
