import { createPaymentCallable } from '../payments/execute-payment.js';
import { buyEcardKind } from './ecards/buy-ecard.js';
import { ecardProductSchema } from './ecards/ecard-product-schema.js';
import { articleSchema } from './lifestyle/article-schema.js';
import { scoresFeed } from './scores/scores-feed.js';
import { lapseTvSubscriptions } from './tv/lapse-tv-subscriptions.js';
import { subscribeTvKind } from './tv/subscribe-tv.js';
import { tvPlanSchema } from './tv/tv-plan-schema.js';

export default {
  callables: {
    buyEcard: createPaymentCallable(buyEcardKind),
    subscribeTv: createPaymentCallable(subscribeTvKind),
  },
  endpoints: { scoresFeed },
  jobs: { lapseTvSubscriptions },
  paymentKinds: { buyEcard: buyEcardKind, subscribeTv: subscribeTvKind },
  catalogCollections: {
    articles: { schema: articleSchema },
    ecardProducts: { schema: ecardProductSchema },
    tvPlans: { schema: tvPlanSchema },
  },
};
