import { z } from 'zod';

import { createUnavailableError } from './http-client.js';
import { parseCharacteristics } from './operator-outcome.js';

export const USAGE_API_PATH = '/usageManagement/v4';

const PAGE_SIZE = 1000;

const dateSchema = z.iso.datetime({ offset: true }).transform(Date.parse);
const ratingSchema = z.object({
  ratingDate: dateSchema,
  taxIncludedRatingAmount: z.object({ unit: z.literal('XOF'), value: z.number().min(0) }),
});
const characteristicsSchema = z.object({
  quantity: z.number().min(0),
  isRoaming: z.boolean().default(false),
  passId: z.string().max(100).nullable().default(null),
});
const usageSchema = z.object({
  id: z.string(),
  usageDate: dateSchema,
  usageType: z.enum(['call', 'sms', 'data', 'vas', 'pass']).catch('vas'),
  description: z.string().max(100).nullable().catch(null),
  ratedProductUsage: z.array(ratingSchema).min(1),
  usageCharacteristic: z
    .array(z.object({ name: z.string(), value: z.json() }))
    .transform(parseCharacteristics)
    .pipe(characteristicsSchema),
});

function toUsageEvent(usage) {
  const [rating] = usage.ratedProductUsage;
  return {
    id: usage.id,
    service: usage.usageType,
    at: usage.usageDate,
    ratedAt: rating.ratingDate,
    costXof: Math.round(rating.taxIncludedRatingAmount.value),
    label: usage.description,
    ...usage.usageCharacteristic,
  };
}

/** Creates the TMF635 usage lookup of the operator gateway. */
export function createOperatorUsage(sendRequest) {
  async function fetchPage(filters, offset) {
    const query = new URLSearchParams({ ...filters, offset, limit: PAGE_SIZE });
    const { status, body, headers } = await sendRequest('GET', `${USAGE_API_PATH}/usage?${query}`);
    const { data: usages } = z.array(usageSchema).safeParse(body);
    if (!usages || !headers.has('X-Total-Count')) {
      throw createUnavailableError('operator', `usage list is invalid, status ${status}`);
    }
    return { events: usages.map(toUsageEvent), totalCount: Number(headers.get('X-Total-Count')) };
  }

  return {
    /** Returns the usage of `msisdn` that occurred from `usedSince` and was rated from `ratedSince`. */
    async fetchUsageEvents(msisdn, { usedSince, ratedSince }) {
      const filters = {
        'relatedParty.id': msisdn,
        'usageDate.gte': new Date(usedSince).toISOString(),
        'ratedProductUsage.ratingDate.gte': new Date(ratedSince).toISOString(),
        sort: 'ratedProductUsage.ratingDate',
      };
      const events = [];
      let page;
      do {
        page = await fetchPage(filters, events.length);
        events.push(...page.events);
      } while (page.events.length > 0 && events.length < page.totalCount);
      return events;
    },
  };
}
