import { SECOND_MS } from '@tama/functions/domain/time';

export const DURATIONS = {
  requestTimeoutMs: 15 * SECOND_MS,
  paymentTimeoutMs: 60 * SECOND_MS,
  pollIntervalMs: 5 * SECOND_MS,
  resendDelayMs: 30 * SECOND_MS,
  scoreRefreshIntervalMs: 30 * SECOND_MS,
  cacheWriteDelayMs: 300,
};
