import {
  createSvg,
  drawCircle,
  drawGroup,
  drawLine,
  drawSeries,
  drawShape,
} from '../../../artwork/shapes.mjs';

export function createCover(background, elements) {
  return createSvg(640, 400, background, elements);
}

/** Draws concentric discs, from `radius` inwards by `step`, one for each of `colors`. */
export function drawRings(x, y, radius, step, colors) {
  return colors.map((color, index) => drawCircle(x, y, radius - index * step, color));
}

export function drawSparkle(x, y, scale, fill) {
  const outline = drawShape('M0 -10 Q2 -2 10 0 Q2 2 0 10 Q-2 2 -10 0 Q-2 -2 0 -10 Z', fill);
  return drawGroup(`translate(${x} ${y}) scale(${scale})`, [outline]);
}

export function drawPlayIcon(x, y, scale, fill) {
  const outline = 'M-7 -10 L11 0 L-7 10 Z';
  return drawGroup(`translate(${x} ${y}) scale(${scale})`, [
    drawShape(outline, fill),
    drawLine(outline, fill, 4),
  ]);
}

/** Draws `count` points of a sunflower spiral within `radius`, as `drawPoint(x, y, index)`. */
export function drawScatter(centerX, centerY, radius, count, drawPoint) {
  const goldenAngle = Math.PI * (3 - Math.sqrt(5));
  return drawSeries(count, (index) => {
    const distance = radius * Math.sqrt((index + 0.5) / count);
    const x = Math.round(centerX + distance * Math.cos(index * goldenAngle));
    const y = Math.round(centerY + distance * Math.sin(index * goldenAngle));
    return drawPoint(x, y, index);
  });
}
