/** Returns the address at which `addArtworkRoutes` serves the artwork of the record `id`. */
export function getArtworkUrl({ publicOrigin }, id) {
  return `${publicOrigin}/artwork/${id}.svg`;
}

/** Serves `svgsById`, which maps the ids of sample records to SVG documents. */
export function addArtworkRoutes({ publicApp }, svgsById) {
  for (const [id, svg] of Object.entries(svgsById)) {
    publicApp.get(`/artwork/${id}.svg`, (request, response) => {
      response.type('svg').set('Access-Control-Allow-Origin', '*').send(svg);
    });
  }
}
