import { randomBytes, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import { computeHmac, isSameSecret } from '../runtime/hashes.js';

const deriveKey = promisify(scrypt);
const KEY_LENGTH = 32;

/** scrypt's cost parameter for new hashes. Each hash stores its own, so a change breaks no PIN. */
export const PIN_HASH_COST = 16_384;

// A PIN has 10,000 values, so the server-side secret is what protects a leaked hash.
async function computePinHash({ settings }, pin, { salt, cost }) {
  const key = await deriveKey(computeHmac(settings.hashSecret, pin), salt, KEY_LENGTH, { cost });
  return key.toString('hex');
}

/** Returns `{ salt, cost, hash }` for a new `pin`. */
export async function createPinHash(context, pin) {
  const parameters = { salt: randomBytes(16).toString('hex'), cost: context.settings.pinHashCost };
  return { ...parameters, hash: await computePinHash(context, pin, parameters) };
}

export async function matchesPinHash(context, pin, pinHash) {
  return isSameSecret(await computePinHash(context, pin, pinHash), pinHash.hash);
}
