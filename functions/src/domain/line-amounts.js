import { MIN_TRANSFER_XOF } from './fees.js';

export const MIN_DATA_TRANSFER_MB = 10;
export const MAX_DATA_MB = 1_000_000;

/** Returns the smallest airtime top-up that covers `missingXof`. */
export function getCoveringTopUpAmount(missingXof) {
  return Math.max(MIN_TRANSFER_XOF, missingXof);
}
