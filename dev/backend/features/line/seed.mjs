import { DAY_MS, HOUR_MS } from '../../../../functions/src/domain/time.js';
import { USAGE_PERIOD_DAYS } from '../../../../functions/src/domain/usage.js';

const AIRTIME_BY_LOGIN = { awa: 3250, koffi: 1000, aya: 150 };

// Quantities repeat with different periods, so that no two days of the chart look alike.
const CALL_SECONDS = [72, 150, 36, 204, 96, 258, 48, 126, 180];
const SMS_COUNTS = [1, 0, 3, 2, 0];
const DATA_MB = [95, 210, 140, 260];

/** Returns Awa's usage on the day `dayIndex` days ago. Her passes cover part of the recent days. */
function createDayUsage(dayIndex) {
  const pickQuantity = (quantities) => quantities[dayIndex % quantities.length];
  const [seconds, smsCount, dataMb] = [CALL_SECONDS, SMS_COUNTS, DATA_MB].map(pickQuantity);
  const callCostXof = Math.round((seconds * 100) / 60);
  const records = [
    { service: 'call', quantity: seconds, costXof: callCostXof },
    { service: 'call', quantity: 150, costXof: dayIndex < 6 ? 0 : 250 },
    { service: 'sms', quantity: smsCount, costXof: smsCount * 25 },
    { service: 'data', quantity: dataMb, costXof: dayIndex < 18 ? 0 : dataMb * 2 },
    {
      service: 'vas',
      quantity: dayIndex % 7 === 2 ? 1 : 0,
      costXof: 200,
      label: 'Tonalité Zouglou',
    },
  ];
  return records
    .filter(({ quantity }) => quantity > 0)
    .map((record, index) => ({ ...record, ageDays: dayIndex + 0.02 + (index * seconds) / 4000 }));
}

export async function seedLines({ actions, simulator }, users) {
  const { awa } = users;
  await actions.activatePass({ user: awa, passId: 'internet-month', ageMs: 17.5 * DAY_MS });
  await actions.activatePass({ user: awa, passId: 'mix-week', ageMs: 7 * DAY_MS - 22 * HOUR_MS });
  const line = simulator.operator.findLine(awa.msisdn);
  line.debitAllowances('data', 3800);
  line.debitAllowances('call', 15 * 60);

  const days = Array.from({ length: USAGE_PERIOD_DAYS }, (_, dayIndex) => createDayUsage(dayIndex));
  await actions.addUsageRecords({ msisdn: awa.msisdn, records: days.flat() });
  for (const [loginName, airtimeXof] of Object.entries(AIRTIME_BY_LOGIN)) {
    await actions.setLineBalances({ msisdn: users[loginName].msisdn, airtimeXof });
  }
  await Promise.all([
    ...Object.values(users).map(({ id }) =>
      actions.callFunction({ name: 'refreshLine', userId: id }),
    ),
    actions.runJobs({ name: 'checkSubscriptions' }),
  ]);
}
