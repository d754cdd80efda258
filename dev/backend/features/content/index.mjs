import { addArtworkRoutes } from '../../artwork/routes.mjs';
import { ARTICLE_ARTWORK } from './artwork/articles.mjs';
import { ECARD_ARTWORK } from './artwork/ecards.mjs';
import { TV_ARTWORK } from './artwork/tv-plans.mjs';
import { createCatalog } from './create-catalog.mjs';
import { createOrderEffects } from './order-effects.mjs';
import { buyEcard, seedPurchases, subscribeTv } from './purchases.mjs';
import { createScoresProvider } from './scores-provider.mjs';

function playMatches({ simulator }) {
  return simulator.scores.playMatches();
}

/** Sends one update through the feed. Omitted `fields` are those of a match in its 67th minute. */
function publishMatch({ simulator }, fields) {
  const match = {
    id: 'lagune-savane',
    leagueId: 'national',
    league: { fr: 'Championnat national', en: 'National League' },
    home: 'Lagune FC',
    away: 'AS Savane',
    startsAt: new Date(simulator.clock.now()).toISOString(),
    state: 'live',
    scoreHome: 2,
    scoreAway: 1,
    minute: 67,
    ...fields,
  };
  return simulator.scores.publishMatches([match]);
}

/** Ends each live match at its current score. */
async function finishLiveMatches({ context }) {
  const { docs } = await context.db.collection('matches').where('state', '==', 'live').get();
  await Promise.all(docs.map(({ ref }) => ref.update({ state: 'finished', minute: null })));
}

export default {
  actions: { buyEcard, subscribeTv, finishLiveMatches, playMatches, publishMatch },
  createCatalog,
  tick: playMatches,

  extendSimulator(simulator) {
    simulator.scores = createScoresProvider(simulator);
    simulator.content = { ecardCodes: new Map(), tvOrders: new Map() };
    simulator.operator.orderEffects.push(...createOrderEffects(simulator.content));
    addArtworkRoutes(simulator, { ...ARTICLE_ARTWORK, ...ECARD_ARTWORK, ...TV_ARTWORK });
  },

  async seed(backend, users) {
    await Promise.all([playMatches(backend), seedPurchases(backend, users.awa)]);
  },
};
