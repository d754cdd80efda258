/** Returns the address at which `addArtworkRoutes` serves the drawing `name`. */
export function getArtworkUrl({ publicOrigin }, name) {
  return `${publicOrigin}/artwork/${name}.svg`;
}

/** Serves `drawings`, which maps names to functions that return an SVG document. */
export function addArtworkRoutes({ publicApp }, drawings) {
  for (const [name, drawSvg] of Object.entries(drawings)) {
    publicApp.get(`/artwork/${name}.svg`, (request, response) => {
      response.type('svg').set('Access-Control-Allow-Origin', '*').send(drawSvg());
    });
  }
}
