import {
  createSvg,
  drawCircle,
  drawGroup,
  drawLine,
  drawRectangle,
  drawSeries,
  drawShape,
} from '../../../artwork/shapes.mjs';

// The app writes white text over the left and lower parts, so each motif stays in the upper right.
function createPoster(background, elements) {
  return createSvg(720, 500, background, elements);
}

function drawSunset() {
  const barHeights = [90, 150, 120, 220, 170, 260, 145, 205, 110, 165];
  return createPoster('#3b0f6b', [
    drawCircle(530, 210, 228, '#7b2d9b'),
    drawCircle(530, 210, 170, '#ea580c'),
    drawCircle(530, 210, 112, '#fbbf24'),
    barHeights.map((height, index) =>
      drawRectangle(300 + index * 44, 500 - height, 30, height + 20, '#1e0838', 15),
    ),
  ]);
}

function drawDrum() {
  return createPoster('#06352c', [
    ['#08453a', '#0b5a49', '#0f7660'].map((fill, index) =>
      drawCircle(545, 215, 255 - index * 52, fill),
    ),
    drawGroup('translate(550 225) rotate(14)', [
      drawShape(
        'M-92-96C-92-20-40-4-30 24L-56 130Q0 152 56 130L30 24C40-4 92-20 92-96Z',
        '#ea580c',
      ),
      drawLine('M-80-84L-26 20L-42-76L-9 24L0-72L9 24L42-76L26 20L80-84', '#fde68a', 4),
      drawRectangle(-38, 16, 76, 16, '#7c2d12', 8),
      drawLine('M-42 106l14-18 14 18 14-18 14 18 14-18 14 18', '#fbbf24', 6),
      drawShape('M-98-96a98 30 0 1 0 196 0a98 30 0 1 0-196 0', '#7c2d12'),
      drawShape('M-92-102a92 26 0 1 0 184 0a92 26 0 1 0-184 0', '#fef3c7'),
    ]),
  ]);
}

function drawMicrophone() {
  return createPoster('#4a0a1c', [
    drawShape('M500 0H600L740 500H360Z', '#9f1239', 0.4),
    drawCircle(545, 205, 138, '#be123c'),
    drawCircle(545, 205, 106, '#fda4af'),
    drawLine('M483 200v18a62 62 0 0 0 124 0v-18M545 280V500', '#25040e', 13),
    drawRectangle(503, 116, 84, 140, '#25040e', 42),
    drawSeries(4, (index) => drawLine(`M523 ${150 + index * 19}h44`, '#fde68a', 7)),
    drawShape('M396 96l8 22 22 8-22 8-8 22-8-22-22-8 22-8Z', '#fde68a'),
    drawShape('M676 300l6 16 16 6-16 6-6 16-6-16-16-6 16-6Z', '#fde68a'),
  ]);
}

function drawPiano() {
  return createPoster('#0a1c45', [
    drawCircle(560, 190, 215, '#112b66'),
    drawCircle(590, 165, 104, '#38bdf8'),
    drawGroup('translate(410 230) rotate(-16)', [
      drawSeries(9, (index) => drawRectangle(index * 42, 0, 38, 140, '#e0f2fe', 7)),
      [0, 1, 3, 4, 5, 7].map((index) => drawRectangle(index * 42 + 27, -2, 26, 86, '#061230', 5)),
    ]),
    drawLine('M446 164V100l50-14v62', '#fbbf24', 8),
    drawCircle(433, 165, 17, '#fbbf24'),
    drawCircle(483, 149, 17, '#fbbf24'),
  ]);
}

function drawMask() {
  const rayColors = ['#f59e0b', '#c2410c'];
  return createPoster('#2f1608', [
    drawGroup('translate(545 225)', [
      drawCircle(0, 0, 225, '#45200b'),
      drawSeries(20, (index) =>
        drawGroup(`rotate(${index * 18})`, [
          drawShape('M-22-95L0-178L22-95Z', rayColors[index % 2]),
        ]),
      ),
      drawCircle(0, 0, 122, '#0f766e'),
      drawShape('M0-112C92-112 84 50 0 126C-84 50-92-112 0-112Z', '#fde7c0'),
      drawShape('M0-112C92-112 84 50 0 126Z', '#fbbf24'),
      drawShape('M-54-22q20-20 40 0q-20 12-40 0M14-22q20-20 40 0q-20 12-40 0', '#2f1608'),
      drawLine('M-52-48q26-22 52 4q26-26 52-4M0-44V34m-12 0h24M-18-88h36', '#9a3412', 6),
      drawShape('M-18 68q18-16 36 0q-18 18-36 0', '#9a3412'),
    ]),
  ]);
}

function drawRecord() {
  return createPoster('#17112f', [
    drawCircle(490, 160, 135, '#db2777'),
    drawCircle(630, 275, 125, '#06b6d4'),
    drawGroup('translate(555 220)', [
      drawCircle(0, 0, 148, '#090616'),
      [130, 110, 90, 70].map((radius) =>
        drawLine(`M${-radius} 0a${radius} ${radius} 0 1 1 0 1`, '#352a5e', 3),
      ),
      drawShape(
        'M0 0L74-128A148 148 0 0 1 128-74ZM0 0L-74 128A148 148 0 0 1-128 74Z',
        '#ffffff',
        0.14,
      ),
      drawCircle(0, 0, 50, '#a3e635'),
      drawCircle(0, 0, 8, '#090616'),
    ]),
  ]);
}

function drawBeach() {
  const leafAngles = [-70, -25, 20, 160, 205, 250];
  return createPoster('#06384a', [
    drawCircle(530, 235, 205, '#0b4f63'),
    drawCircle(530, 235, 140, '#f97316'),
    drawCircle(530, 235, 96, '#fde047'),
    drawShape('M0 350Q120 320 240 335T480 315T720 305V500H0Z', '#052c3b'),
    drawShape('M0 420Q180 385 360 405T720 385V500H0Z', '#04222e'),
    drawLine('M470 345h110M500 367h56', '#fb923c', 8),
    drawLine('M672 420Q680 270 622 160', '#031820', 16),
    leafAngles.map((angle) =>
      drawGroup(`translate(622 160) rotate(${angle})`, [
        drawShape('M0 0Q55-42 118 8Q55-6 0 0Z', '#031820'),
      ]),
    ),
  ]);
}

/** The SVG document of each sample event, by event id. */
export const EVENT_ARTWORK = {
  'festival-des-lagunes': drawSunset(),
  'nuit-du-zouglou': drawDrum(),
  'abidjan-mort-de-rire': drawMicrophone(),
  'jazz-au-plateau': drawPiano(),
  'masques-et-tambours': drawMask(),
  'decale-all-night': drawRecord(),
  'reggae-sur-le-sable': drawBeach(),
};
