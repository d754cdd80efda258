import { randomBytes } from 'node:crypto';

import { z } from 'zod';

import { computeSha256 } from '../runtime/hashes.js';
import { pinSchema } from '../runtime/schemas.js';
import { checkPin } from './authorize-user.js';
import { writeDeviceCredentialHash } from './device-credential.js';

function storeDeviceCredentialHash(context, userId, deviceCredentialHash) {
  const batch = context.db.batch();
  writeDeviceCredentialHash(context, batch, userId, deviceCredentialHash);
  return batch.commit();
}

/** Issues the credential that the phone keeps behind its biometric prompt. */
export const enableBiometrics = {
  schema: z.object({ pin: pinSchema }),

  async handle(context, { userId, input }) {
    await checkPin(context, userId, input.pin);
    const deviceCredential = randomBytes(32).toString('hex');
    await storeDeviceCredentialHash(context, userId, computeSha256(deviceCredential));
    return { deviceCredential };
  },
};

export const disableBiometrics = {
  schema: z.object({}),

  async handle(context, { userId }) {
    await storeDeviceCredentialHash(context, userId, null);
    return {};
  },
};
