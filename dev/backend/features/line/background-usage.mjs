import { MINUTE_MS } from '../../../../functions/src/domain/time.js';
import { TEST_LOGINS } from '../../test-logins.mjs';

const USAGE_INTERVAL_MS = 5 * MINUTE_MS;
const USAGE_CYCLE = [
  ['data', 12],
  ['call', 45],
  ['data', 30],
  ['sms', 1],
];

/**
 * Adds one use to Awa's line if it has been idle for 5 minutes. It draws only on her passes, so no
 * airtime balance changes while someone checks a payment by hand.
 */
export function generateBackgroundUsage({ simulator }) {
  const line = simulator.operator.findLine(TEST_LOGINS.awa.msisdn);
  const lastRatedAt = line.usage.at(-1)?.ratedAt ?? 0;
  if (simulator.clock.now() - lastRatedAt < USAGE_INTERVAL_MS) return;

  const includedUses = USAGE_CYCLE.filter(
    ([service, quantity]) => quantity <= line.getRemaining(service),
  );
  if (includedUses.length === 0) return;
  line.consumeService(...includedUses[line.usage.length % includedUses.length]);
}
