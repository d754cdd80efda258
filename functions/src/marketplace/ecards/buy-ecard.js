import { z } from 'zod';

import { RequestError } from '../../domain/request-error.js';
import { getRecord } from '../../runtime/documents.js';
import { amountSchema, documentIdSchema } from '../../runtime/schemas.js';
import { createOfferingOrderRequest, OFFERING_QUOTE } from '../offering.js';

const codeSchema = z.string().trim().min(1).max(200);

/** Returns the code of a completed order, or undefined if it has none. */
function parseCode(outcome) {
  return codeSchema.safeParse(outcome.characteristics?.code).data;
}

export const buyEcardKind = {
  operation: 'buyEcard',
  inputFields: { productId: documentIdSchema, denominationXof: amountSchema },

  async createQuote({ db }, { input: { productId, denominationXof } }) {
    const product = await getRecord(db, `ecardProducts/${productId}`);
    const denomination = product?.denominations.find(
      (candidate) => candidate.denominationXof === denominationXof,
    );
    if (!product?.isAvailable || !denomination?.isAvailable) {
      throw new RequestError(
        'ECARD_UNAVAILABLE',
        `product ${productId} is not on sale with denominationXof ${denominationXof}`,
      );
    }
    const { name, category, instructions, imageUrl } = product;
    const { offeringId, label } = denomination;
    return {
      ...OFFERING_QUOTE,
      amountXof: denominationXof,
      counterparty: name,
      details: { productId, offeringId, category, label, instructions, imageUrl },
    };
  },

  createGatewayRequest: createOfferingOrderRequest,

  canFulfill: (transaction, outcome) => parseCode(outcome) !== undefined,

  // The code is first stored here, in the commit that makes the Transaction succeed.
  fulfill({ db, clock }, dbTransaction, transaction, outcome) {
    const code = parseCode(outcome);
    const { offeringId, ...productFields } = transaction.details;
    dbTransaction.create(db.doc(`ecards/${transaction.id}`), {
      ...productFields,
      userId: transaction.userId,
      product: transaction.counterparty,
      denominationXof: transaction.amountXof,
      code,
      purchasedAt: clock.now(),
    });
    return { code };
  },

  revoke(context, dbTransaction, { id, details }) {
    if (details.code) {
      throw new RequestError('CODE_DELIVERED', `the code of transaction ${id} was delivered`);
    }
  },
};
