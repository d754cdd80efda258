import { DAY_MS } from '../../../../functions/src/domain/time.js';
import * as actions from './actions.mjs';
import { createCheckoutApiRouter } from './api-router.mjs';
import { BANKS } from './banks.mjs';
import { createCheckoutPageRouter } from './page-router.mjs';

export default {
  actions,

  extendSimulator(simulator) {
    simulator.partnerApp.use('/checkout', createCheckoutApiRouter(simulator));
    simulator.publicApp.use('/checkout', createCheckoutPageRouter(simulator));
  },

  createCatalog: () => ({ banks: BANKS }),

  async seed(backend, users) {
    await actions.makeApprovedPayment(backend, {
      name: 'bankTopup',
      userId: users.awa.id,
      data: { bankId: 'banque-des-lagunes', amountXof: 50_000, expectedTotalXof: 50_000 },
      ageMs: 21 * DAY_MS,
    });
  },

  consoleForms: [
    {
      title: 'Latest checkout: act on the hosted page',
      action: 'submitCheckoutPage',
      fields: [{ name: 'decision', label: 'Decision', options: ['approve', 'decline', 'cancel'] }],
    },
    { title: 'Latest checkout: repeat the callback', action: 'sendCheckoutCallback', fields: [] },
    { title: 'Latest checkout: charge after it ended', action: 'confirmLateCharge', fields: [] },
    { title: 'Latest checkout: send a chargeback', action: 'sendChargeback', fields: [] },
  ],
};
