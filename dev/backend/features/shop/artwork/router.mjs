import express from 'express';

import { EVENT_ARTWORK } from './events.mjs';
import { PRODUCT_ARTWORK } from './products.mjs';

const ARTWORK = { events: EVENT_ARTWORK, products: PRODUCT_ARTWORK };

export function getArtworkPath(collectionName, id) {
  return `/artwork/${collectionName}/${id}.svg`;
}

/** Serves the artwork of each sample event and product. */
export function createArtworkRouter() {
  const router = express.Router();
  for (const [collectionName, svgsById] of Object.entries(ARTWORK)) {
    for (const [id, svg] of Object.entries(svgsById)) {
      router.get(getArtworkPath(collectionName, id), (request, response) => {
        response.type('svg').send(svg);
      });
    }
  }
  return router;
}
