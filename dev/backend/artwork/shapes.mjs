// Only basic shapes and paths with solid colours, which the SVG decoders of both phones support.

export function drawCircle(x, y, radius, fill) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x, y, radiusX, radiusY, fill) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawRectangle(x, y, width, height, fill, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawShape(path, fill, opacity = 1) {
  return `<path d="${path}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawLine(path, stroke, width) {
  const style = `fill="none" stroke-linecap="round" stroke-linejoin="round"`;
  return `<path d="${path}" stroke="${stroke}" stroke-width="${width}" ${style}/>`;
}

export function drawGroup(transform, elements) {
  return `<g transform="${transform}">${elements.flat(Infinity).join('')}</g>`;
}

/** Returns `drawElement(index)` for each index below `count`. */
export function drawSeries(count, drawElement) {
  return Array.from({ length: count }, (value, index) => drawElement(index));
}

/** Returns an SVG document that shows `elements` on `background`. */
export function createSvg(width, height, background, elements) {
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  const content = [drawRectangle(0, 0, width, height, background), ...elements.flat(Infinity)].join(
    '',
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`;
}
