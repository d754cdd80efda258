export const WIDTH = 640;
export const HEIGHT = 400;

export function drawCircle(x, y, radius, fill) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x, y, radiusX, radiusY, fill) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawRectangle(x, y, width, height, fill, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawPath(pathData, fill) {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function drawStroke(pathData, color, width) {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawGroup(transform, shapes) {
  return `<g transform="${transform}">${shapes.flat(Infinity).join('')}</g>`;
}

/** Draws concentric discs, from `radius` inwards by `step`, one for each of `colors`. */
export function drawRings(x, y, radius, step, colors) {
  return colors.map((color, index) => drawCircle(x, y, radius - index * step, color));
}

export function drawSparkle(x, y, scale, fill) {
  const outline = drawPath('M0 -10 Q2 -2 10 0 Q2 2 0 10 Q-2 2 -10 0 Q-2 -2 0 -10 Z', fill);
  return drawGroup(`translate(${x} ${y}) scale(${scale})`, [outline]);
}

export function drawPlayIcon(x, y, scale, fill) {
  const outline = 'M-7 -10 L11 0 L-7 10 Z';
  return drawGroup(`translate(${x} ${y}) scale(${scale})`, [
    drawPath(outline, fill),
    drawStroke(outline, fill, 4),
  ]);
}

/** Draws `count` points of a sunflower spiral within `radius`, as `drawPoint(x, y, index)`. */
export function drawScatter(centerX, centerY, radius, count, drawPoint) {
  const goldenAngle = Math.PI * (3 - Math.sqrt(5));
  return repeatShape(count, (index) => {
    const distance = radius * Math.sqrt((index + 0.5) / count);
    const x = Math.round(centerX + distance * Math.cos(index * goldenAngle));
    const y = Math.round(centerY + distance * Math.sin(index * goldenAngle));
    return drawPoint(x, y, index);
  });
}

export function repeatShape(count, drawShape) {
  return Array.from({ length: count }, (_, index) => drawShape(index));
}

/** Returns an SVG document of `shapes`, which may be nested arrays, over a `background` colour. */
export function createSvg(background, shapes) {
  const content = [drawRectangle(0, 0, WIDTH, HEIGHT, background), ...shapes.flat(Infinity)];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">${content.join('')}</svg>`;
}
