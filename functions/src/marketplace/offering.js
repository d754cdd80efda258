import { z } from 'zod';

import { createLocalizedTextSchema, imageUrlSchema } from '../catalog/schemas.js';
import { getPartnerAccount } from '../ledger/accounts.js';
import { documentIdSchema } from '../runtime/schemas.js';

/** The id of a product offering in the operator's TMF622 API. */
export const offeringIdSchema = z.string().trim().min(1).max(100);

/** The catalog fields that e-card products and TV plans share. */
export const OFFERING_FIELDS = {
  id: documentIdSchema,
  description: createLocalizedTextSchema(200),
  imageUrl: imageUrlSchema,
  sortIndex: z.int().min(0).max(100_000).default(0),
  isAvailable: z.boolean().default(true),
};

/** The quote fields of a wallet purchase that the operator fulfils. */
export const OFFERING_QUOTE = {
  kind: 'purchase',
  fundingSource: 'wallet',
  payeeAccount: getPartnerAccount('operator'),
};

export function createOfferingOrderRequest({ details, userMsisdn }) {
  return {
    gateway: 'operator',
    type: 'productOrder',
    offeringId: details.offeringId,
    msisdn: userMsisdn,
  };
}
