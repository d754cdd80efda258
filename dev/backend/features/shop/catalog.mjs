import { DAY_MS, getDayStart, HOUR_MS } from '../../../../functions/src/domain/time.js';
import { getArtworkPath } from './artwork/router.mjs';
import { SAMPLE_EVENTS } from './sample-events.mjs';
import { SAMPLE_PRODUCTS } from './sample-products.mjs';

export function createShopCatalog({ simulator: { clock, publicOrigin } }) {
  const todayMs = getDayStart(clock.now());
  return {
    events: SAMPLE_EVENTS.map(({ dayOffset, startHour, ...event }) => ({
      ...event,
      startsAt: new Date(todayMs + dayOffset * DAY_MS + startHour * HOUR_MS).toISOString(),
      imageUrl: publicOrigin + getArtworkPath('events', event.id),
    })),
    products: SAMPLE_PRODUCTS.map((product, sortIndex) => ({
      ...product,
      sortIndex,
      imageUrl: publicOrigin + getArtworkPath('products', product.id),
    })),
  };
}
