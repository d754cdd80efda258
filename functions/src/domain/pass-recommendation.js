import { USAGE_PERIOD_DAYS } from './usage.js';

const PERIOD_HOURS = USAGE_PERIOD_DAYS * 24;
const METERED_SERVICES = ['call', 'sms', 'data'];

/** Returns what one purchase of `pass` includes of `service`, in seconds, messages or megabytes. */
function getAllowance(pass, service) {
  if (pass.unlimitedServices.includes(service)) return Infinity;
  return { call: pass.minutes * 60, sms: pass.smsCount, data: pass.volumeMb }[service] ?? 0;
}

function evaluatePass(pass, profile) {
  let purchaseCount = Math.ceil(PERIOD_HOURS / pass.validityHours);
  let replacedCostXof = profile.pass.costXof;

  for (const service of METERED_SERVICES) {
    const { quantity, includedQuantity, costXof } = profile[service];
    const allowance = getAllowance(pass, service);
    if (allowance > 0) {
      purchaseCount = Math.max(purchaseCount, Math.ceil(quantity / allowance));
      replacedCostXof += costXof;
    } else if (includedQuantity > 0) {
      // The passes that were bought covered this service, so `pass` cannot replace them.
      return null;
    }
  }
  const costXof = purchaseCount * pass.priceXof;
  return { pass, purchaseCount, costXof, savingXof: replacedCostXof - costXof };
}

/**
 * Returns the pass that would have saved the most over the last 30 days, as
 * `{ pass, purchaseCount, costXof, savingXof }`, or null if none would have. A pass is bought at its
 * regular price as often as the period and the usage require. `profile` maps 'call', 'sms', 'data' and
 * 'pass' to `{ quantity, includedQuantity, costXof }`; `includedQuantity` is the part that was free.
 */
export function recommendPass(profile, passes) {
  const recommendations = passes
    .filter((pass) => pass.isOnSale && pass.category !== 'roaming')
    .map((pass) => evaluatePass(pass, profile))
    .filter((recommendation) => recommendation?.savingXof > 0);
  return recommendations.sort((first, second) => second.savingXof - first.savingXof)[0] ?? null;
}
