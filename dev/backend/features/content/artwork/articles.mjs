import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawRectangle,
  drawSeries,
  drawShape,
} from '../../../artwork/shapes.mjs';
import { createCover, drawRings, drawScatter, drawSparkle } from './motifs.mjs';

function drawLagoonCommute() {
  const towerHeights = [70, 120, 170, 105, 195, 135, 80];
  return createCover('#ffd9a8', [
    drawRings(170, 210, 170, 45, ['#ffca88', '#ffb25e', '#f97316']),
    towerHeights.map((height, index) => [
      drawRectangle(305 + index * 48, 240 - height, 42, height, index % 2 ? '#31508f' : '#0b1f4d'),
      drawSeries(Math.floor(height / 26), (row) =>
        drawRectangle(314 + index * 48, 252 - height + row * 24, 24, 5, '#ffd9a8'),
      ),
    ]),
    drawRectangle(0, 240, 640, 160, '#0e7490'),
    drawSeries(9, (index) =>
      drawLine(`M${(index * 173) % 600} ${262 + index * 15} h56`, '#5ecfe0', 5),
    ),
    drawRectangle(190, 248, 190, 58, '#ffffff', 16),
    drawRectangle(178, 240, 214, 14, '#fbbf24', 7),
    drawSeries(5, (index) => drawRectangle(204 + index * 34, 266, 26, 22, '#0b1f4d', 6)),
    drawShape('M150 302 L440 294 Q420 348 376 348 L190 348 Q160 340 150 302 Z', '#e11d48'),
    drawLine('M110 350 H400', '#ffffff', 7),
  ]);
}

function drawWovenCloth() {
  const colors = ['#1e2a78', '#f59e0b', '#fdf3dc', '#c2410c', '#0f766e'];
  const drawBlock = (column, row) => {
    const colorIndex = column * 2 + row;
    const threadColor = colors[(colorIndex + 2) % 5];
    const diamond = drawShape('M48 14 L82 48 L48 82 L14 48 Z', threadColor);
    const stripes = drawSeries(4, (index) => drawRectangle(0, 12 + index * 21, 96, 9, threadColor));
    return drawGroup(`translate(${column * 102 - 90} ${row * 96 - 90})`, [
      drawRectangle(0, 0, 96, 97, colors[colorIndex % 5]),
      (column + row) % 2 ? stripes : [diamond, drawCircle(48, 48, 10, colors[colorIndex % 5])],
    ]);
  };
  const blocks = drawSeries(8, (column) => drawSeries(6, (row) => drawBlock(column, row)));
  return createCover('#11163f', [drawGroup('rotate(-10 320 200)', blocks)]);
}

function drawPalmTree(x, y, scale) {
  const frond = drawShape('M0 0 Q50 -46 112 4 Q54 -14 0 0 Z', '#047857');
  return drawGroup(`translate(${x} ${y}) scale(${scale})`, [
    drawLine('M0 0 Q26 110 8 230', '#7c4a21', 13),
    [-10, -52, 34].map((angle) => [
      drawGroup(`rotate(${angle})`, [frond]),
      drawGroup(`scale(-1 1) rotate(${angle})`, [frond]),
    ]),
  ]);
}

function drawBassamWeekend() {
  const drawArch = (x, y) => drawShape(`M${x} ${y} v-36 a18 18 0 0 1 36 0 v36 Z`, '#7c2d12');
  return createCover('#bae6fd', [
    drawRings(520, 90, 76, 26, ['#dff3fe', '#fde047']),
    drawRectangle(0, 220, 640, 80, '#0284c7'),
    drawShape('M0 280 Q320 250 640 296 V400 H0 Z', '#fde7b0'),
    drawRectangle(190, 160, 260, 170, '#f6b042'),
    drawShape('M166 164 L226 104 H414 L474 164 Z', '#c2410c'),
    drawSeries(4, (index) => [drawArch(212 + index * 60, 236), drawArch(212 + index * 60, 328)]),
    drawRectangle(180, 238, 280, 12, '#ffffff', 4),
    drawRectangle(172, 326, 296, 14, '#ffffff', 4),
    drawPalmTree(92, 116, 1),
    drawPalmTree(548, 190, 0.75),
  ]);
}

function drawMaquisNight() {
  const drawSpeaker = (x) => [
    drawRectangle(x, 170, 116, 230, '#16052e', 14),
    drawRings(x + 58, 222, 28, 14, ['#7c3aed', '#fbbf24']),
    drawRings(x + 58, 322, 46, 15, ['#ec4899', '#16052e', '#fbbf24']),
  ];
  return createCover('#3b0f70', [
    drawRings(320, 250, 230, 50, ['#4c1690', '#6521b5']),
    drawRings(320, 250, 128, 14, ['#16052e', '#2c1250', '#16052e', '#2c1250', '#16052e']),
    drawRings(320, 250, 50, 41, ['#ec4899', '#fdf4ff']),
    [drawSpeaker(44), drawSpeaker(480)],
    drawLine('M0 20 Q320 130 640 20', '#16052e', 4),
    drawSeries(9, (index) => {
      const ratio = (index + 1) / 10;
      const color = ['#fbbf24', '#34d399', '#f472b6'][index % 3];
      return drawCircle(ratio * 640, 32 + 220 * ratio * (1 - ratio), 12, color);
    }),
  ]);
}

function drawDrum(transform, color) {
  return drawGroup(transform, [
    drawShape('M-76 -100 Q-80 -10 -26 20 L-50 124 H50 L26 20 Q80 -10 76 -100 Z', color),
    drawLine('M-68 -86 L-42 -12 L-26 -80 L0 -4 L26 -80 L42 -12 L68 -86', '#fff7e0', 5),
    drawRectangle(-34, 12, 68, 16, '#fbbf24', 8),
    drawEllipse(0, -100, 82, 26, '#3b1a08'),
    drawEllipse(0, -104, 72, 19, '#fff7e0'),
  ]);
}

function drawZouglouCourtyard() {
  return createCover('#065f46', [
    drawRings(320, 170, 300, 60, ['#067354', '#0a8a63', '#14a577', '#fbbf24']),
    drawDrum('translate(150 280) rotate(-14) scale(0.8)', '#ea580c'),
    drawDrum('translate(490 280) rotate(14) scale(0.8)', '#0b1f4d'),
    drawDrum('translate(320 246) scale(1.1)', '#9a3412'),
  ]);
}

function drawNorthernEvening() {
  return createCover('#9f1239', [
    drawRings(320, 200, 270, 55, ['#be2a3c', '#e2503a', '#f98538', '#fdc74f']),
    drawShape('M0 210 Q90 130 200 206 Q330 180 440 206 Q550 140 640 200 V400 H0 Z', '#3f0d24'),
    drawSeries(6, (index) =>
      drawCircle(135 + index * 76, 338 - index * 6, 34 - index * 2, '#b45309'),
    ),
    drawLine('M70 240 L570 254 M70 310 L570 292', '#7c2d12', 10),
    drawSeries(11, (index) =>
      drawRectangle(
        92 + index * 42,
        212 + index * 2,
        34,
        122 - index * 4,
        index % 2 ? '#f3b562' : '#fbd99a',
        8,
      ),
    ),
    drawLine('M190 96 L276 196 M456 96 L372 196', '#3f0d24', 8),
    [drawCircle(276, 196, 17, '#fff7e0'), drawCircle(372, 196, 17, '#fff7e0')],
    drawSparkle(70, 60, 1.4, '#fdc74f'),
  ]);
}

function drawTablecloth(color) {
  return [
    drawSeries(8, (index) => drawRectangle(26 + index * 82, 0, 14, 400, color)),
    drawSeries(5, (index) => drawRectangle(0, 28 + index * 82, 640, 14, color)),
  ];
}

function drawChili(transform, color) {
  return drawGroup(transform, [
    drawLine('M0 0 q-4 -14 -16 -18', '#14532d', 6),
    drawShape('M-12 6 Q0 -10 14 2 Q30 44 2 84 Q6 40 -12 6 Z', color),
  ]);
}

function drawChickenKedjenou() {
  const drawDrumstick = (angle) =>
    drawGroup(`translate(320 200) rotate(${angle})`, [
      drawLine('M60 20 H104', '#fff3d6', 13),
      [drawCircle(108, 13, 9, '#fff3d6'), drawCircle(108, 27, 9, '#fff3d6')],
      drawEllipse(46, 20, 40, 29, '#e9a23b'),
      drawLine('M28 10 q16 -10 34 -2', '#f8cf7d', 6),
    ]);
  return createCover('#115e59', [
    drawTablecloth('#17706a'),
    drawRectangle(112, 168, 416, 64, '#5b2410', 30),
    drawRings(320, 200, 176, 15, ['#8a3b16', '#5b2410', '#c8381a']),
    drawScatter(320, 200, 132, 34, (x, y, index) =>
      drawCircle(x, y, 6 + (index % 3) * 3, ['#65a30d', '#fde9c0', '#f0642d'][index % 3]),
    ),
    [10, 130, 250].map(drawDrumstick),
    drawChili('translate(66 270) rotate(-20)', '#ef4444'),
    drawChili('translate(576 56) rotate(20)', '#fbbf24'),
  ]);
}

function drawAlloco() {
  return createCover('#be123c', [
    drawTablecloth('#cf2a50'),
    drawRings(280, 200, 178, 18, ['#fffaf0', '#f3e6cd']),
    drawScatter(280, 200, 122, 17, (x, y, index) =>
      drawGroup(`translate(${x} ${y}) rotate(${index * 47})`, [
        drawEllipse(0, 0, 37, 27, '#a8480c'),
        drawEllipse(0, -2, 31, 21, index % 2 ? '#f5a524' : '#fbbf3c'),
        drawLine('M-10 -2 H10', '#c9700f', 4),
      ]),
    ),
    drawRings(532, 110, 64, 13, ['#0b1f4d', '#f04a23']),
    drawScatter(532, 110, 38, 12, (x, y) => drawCircle(x, y, 3, '#fde68a')),
    [
      [510, 286],
      [574, 322],
    ].map(([x, y]) => [drawEllipse(x, y, 33, 42, '#ffffff'), drawCircle(x, y + 6, 19, '#fbbf24')]),
  ]);
}

function drawGarba() {
  const drawTunaSteak = (transform) =>
    drawGroup(transform, [
      drawRectangle(-62, -40, 124, 80, '#7c3410', 30),
      drawRectangle(-54, -35, 108, 64, '#b8621b', 26),
      drawSeries(3, (index) => drawLine(`M${index * 28 - 22} -20 l-12 36`, '#7c3410', 6)),
    ]);
  return createCover('#1d4ed8', [
    drawTablecloth('#3563e0'),
    drawRings(320, 200, 182, 12, ['#ffffff', '#fbbf24', '#ffffff']),
    drawCircle(300, 200, 128, '#f7e3a6'),
    drawScatter(300, 200, 122, 170, (x, y) => drawCircle(x, y, 3, '#dfbd68')),
    drawTunaSteak('translate(376 146) rotate(24)'),
    drawTunaSteak('translate(384 250) rotate(-18)'),
    drawScatter(256, 206, 60, 21, (x, y, index) =>
      drawRectangle(x - 8, y - 8, 17, 17, ['#dc2626', '#fdf4ff', '#16a34a'][index % 3], 4),
    ),
    drawChili('translate(70 70) rotate(-16)', '#4ade80'),
    drawChili('translate(572 250) rotate(18)', '#4ade80'),
  ]);
}

export const ARTICLE_ARTWORK = {
  'lagoon-commute': drawLagoonCommute(),
  'woven-cloth': drawWovenCloth(),
  'bassam-weekend': drawBassamWeekend(),
  'maquis-night': drawMaquisNight(),
  'zouglou-courtyard': drawZouglouCourtyard(),
  'northern-evening': drawNorthernEvening(),
  'chicken-kedjenou': drawChickenKedjenou(),
  alloco: drawAlloco(),
  garba: drawGarba(),
};
