import { z } from 'zod';

import { createUnavailableError } from './http-client.js';
import { BALANCE_API_PATH } from './operator-requests.js';

const UNITS_BY_USAGE_TYPE = { monetary: 'XOF', data: 'MB', voice: 'min' };

const quantitySchema = z.object({ amount: z.number(), units: z.string() });
const bucketSchema = z
  .object({
    usageType: z.string(),
    status: z.string(),
    remainingValue: quantitySchema,
    initialValue: quantitySchema.optional(),
  })
  .refine(({ usageType, remainingValue: { units } }) => {
    return units === (UNITS_BY_USAGE_TYPE[usageType] ?? units);
  });

function sumActiveBuckets(buckets, usageType, fieldName = 'remainingValue') {
  const total = buckets
    .filter((bucket) => bucket.status === 'active' && bucket.usageType === usageType)
    .reduce((sum, bucket) => sum + (bucket[fieldName] ?? bucket.remainingValue).amount, 0);
  return Math.max(0, Math.floor(total));
}

/** Creates the TMF654 balance lookup of the operator gateway. */
export function createOperatorBalances(sendRequest) {
  return {
    /** Returns the balances of the line `msisdn`, or null if the number is not the operator's. */
    async fetchLineBalances(msisdn) {
      const query = new URLSearchParams({ 'logicalResource.id': msisdn });
      const { status, body } = await sendRequest('GET', `${BALANCE_API_PATH}/bucket?${query}`);
      const { data: buckets } = z.array(bucketSchema).safeParse(body);
      if (status !== 200 || !buckets) {
        throw createUnavailableError('operator', `bucket list is invalid, status ${status}`);
      }
      if (buckets.length === 0) return null;
      return {
        airtimeXof: sumActiveBuckets(buckets, 'monetary'),
        dataMb: sumActiveBuckets(buckets, 'data'),
        dataTotalMb: sumActiveBuckets(buckets, 'data', 'initialValue'),
        minutes: sumActiveBuckets(buckets, 'voice'),
      };
    },
  };
}
