import { createPaymentCallable } from '../payments/execute-payment.js';
import { buyPassKind } from './buy-pass.js';
import { dataVolumeSchema, passSchema } from './catalog-schemas.js';
import { getConsumption } from './get-consumption.js';
import { operatorCallback } from './operator-callback.js';
import { refreshLine } from './refresh-line.js';
import { checkSubscriptions } from './subscriptions.js';
import { topUpLineKind } from './top-up-line.js';
import { transferLineBalanceKind } from './transfer-line-balance.js';

export default {
  callables: {
    buyPass: createPaymentCallable(buyPassKind),
    getConsumption,
    refreshLine,
    topUpLine: createPaymentCallable(topUpLineKind),
    transferLineBalance: createPaymentCallable(transferLineBalanceKind),
  },
  endpoints: { operatorCallback },
  jobs: { checkSubscriptions },
  paymentKinds: {
    buyPass: buyPassKind,
    topUpLine: topUpLineKind,
    transferLineBalance: transferLineBalanceKind,
  },
  catalogCollections: { passes: { schema: passSchema }, dataVolumes: { schema: dataVolumeSchema } },
};
