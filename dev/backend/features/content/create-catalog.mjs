import { HOUR_MS } from '../../../../functions/src/domain/time.js';
import { getArtworkUrl } from '../../artwork/routes.mjs';
import { ECARD_PRODUCTS } from './samples/ecard-products.mjs';
import { NEWS } from './samples/news.mjs';
import { PLAYLISTS } from './samples/playlists.mjs';
import { RECIPES } from './samples/recipes.mjs';
import { TV_PLANS } from './samples/tv-plans.mjs';

export const ECARD_OFFERING_PREFIX = 'ecard-';
export const TV_OFFERING_PREFIX = 'tvplan-';

const ARTICLES_BY_KIND = { news: NEWS, music: PLAYLISTS, recipe: RECIPES };

function listArticles(nowMs) {
  return Object.entries(ARTICLES_BY_KIND).flatMap(([kind, articles]) =>
    articles.map(({ ageHours, ...article }) => ({
      ...article,
      kind,
      publishedAt: new Date(nowMs - ageHours * HOUR_MS).toISOString(),
    })),
  );
}

function createEcardProduct(product, sortIndex) {
  const denominations = product.denominations.map((denomination) => ({
    ...denomination,
    offeringId: `${ECARD_OFFERING_PREFIX}${product.id}-${denomination.denominationXof}`,
  }));
  return { ...product, denominations, sortIndex };
}

function createTvPlan(plan, sortIndex) {
  return { ...plan, offeringId: TV_OFFERING_PREFIX + plan.id, sortIndex };
}

export function createCatalog({ context, simulator }) {
  const addImageUrl = (record) => ({ ...record, imageUrl: getArtworkUrl(simulator, record.id) });
  return {
    articles: listArticles(context.clock.now()).map(addImageUrl),
    ecardProducts: ECARD_PRODUCTS.map(createEcardProduct).map(addImageUrl),
    tvPlans: TV_PLANS.map(createTvPlan).map(addImageUrl),
  };
}
