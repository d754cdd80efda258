import { DAY_MS, getDayStart, HOUR_MS } from '../../../../functions/src/domain/time.js';
import { getArtworkUrl } from '../../artwork/routes.mjs';
import { SAMPLE_EVENTS } from './sample-events.mjs';
import { SAMPLE_PRODUCTS } from './sample-products.mjs';

export function createShopCatalog({ simulator }) {
  const todayMs = getDayStart(simulator.clock.now());
  return {
    events: SAMPLE_EVENTS.map(({ dayOffset, startHour, ...event }) => ({
      ...event,
      startsAt: new Date(todayMs + dayOffset * DAY_MS + startHour * HOUR_MS).toISOString(),
      imageUrl: getArtworkUrl(simulator, event.id),
    })),
    products: SAMPLE_PRODUCTS.map((product, sortIndex) => ({
      ...product,
      sortIndex,
      imageUrl: getArtworkUrl(simulator, product.id),
    })),
  };
}
