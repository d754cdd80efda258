import { randomBytes, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import { computeHmac, isSameSecret } from '../runtime/hashes.js';

const deriveKey = promisify(scrypt);
const KEY_LENGTH = 32;

// A PIN has 10,000 values, so the server-side secret is what protects a leaked hash.
async function computePinHash({ settings }, pin, salt) {
  const key = await deriveKey(computeHmac(settings.hashSecret, pin), salt, KEY_LENGTH);
  return key.toString('hex');
}

/** Returns `{ salt, hash }` for a new `pin`. */
export async function createPinHash(context, pin) {
  const salt = randomBytes(16).toString('hex');
  return { salt, hash: await computePinHash(context, pin, salt) };
}

export async function matchesPinHash(context, pin, { salt, hash }) {
  return isSameSecret(await computePinHash(context, pin, salt), hash);
}
