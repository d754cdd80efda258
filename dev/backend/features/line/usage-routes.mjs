import { USAGE_API_PATH } from '../../../../functions/src/gateways/operator-usage.js';

function toUsageResource({ id, service, at, ratedAt, costXof, label, ...characteristics }) {
  return {
    id,
    usageType: service,
    usageDate: new Date(at).toISOString(),
    description: label,
    status: 'rated',
    usageCharacteristic: Object.entries(characteristics).map(([name, value]) => ({ name, value })),
    ratedProductUsage: [
      {
        ratingDate: new Date(ratedAt).toISOString(),
        taxIncludedRatingAmount: { unit: 'XOF', value: costXof },
      },
    ],
  };
}

/** Serves the TMF635 usage list, in rating order. */
export function addUsageRoutes({ operator, partnerApp }) {
  partnerApp.get(`/operator${USAGE_API_PATH}/usage`, ({ query }, response) => {
    const usedSince = Date.parse(query['usageDate.gte']);
    const ratedSince = Date.parse(query['ratedProductUsage.ratingDate.gte']);
    const usage = (operator.findLine(query['relatedParty.id'])?.usage ?? [])
      .filter(({ at, ratedAt }) => at >= usedSince && ratedAt >= ratedSince)
      .sort((first, second) => first.ratedAt - second.ratedAt);

    const offset = Number(query.offset);
    const page = usage.slice(offset, offset + Number(query.limit));
    response.set({ 'X-Total-Count': usage.length, 'X-Result-Count': page.length });
    response.json(page.map(toUsageResource));
  });
}
