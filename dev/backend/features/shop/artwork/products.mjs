import {
  createSvg,
  drawCircle,
  drawGroup,
  drawLine,
  drawRectangle,
  drawSeries,
  drawShape,
} from '../../../artwork/shapes.mjs';

const INK = '#111827';
const WHITE = '#ffffff';
const SILVER = '#cbd5e1';
const GREEN = '#34d399';

/** Draws `elements` around the origin, on a disc of colour `halo`. */
function createProductImage(background, halo, elements) {
  return createSvg(480, 480, background, [
    drawCircle(240, 240, 190, halo),
    drawShape('M120 414a120 11 0 1 0 240 0a120 11 0 1 0-240 0', INK, 0.12),
    drawGroup('translate(240 240)', elements),
  ]);
}

/** Draws a display of `width` × `height`, centred on the origin, that shows a landscape. */
function drawDisplay(width, height, [sky, sun, farHill, nearHill]) {
  const [x, y] = [width / 2, height / 2];
  const bottomEdge = `V${y - 14}q0 14-14 14H${14 - x}q-14 0-14-14Z`;
  return [
    drawRectangle(-x - 8, -y - 8, width + 16, height + 16, INK, 22),
    drawRectangle(-x, -y, width, height, sky, 14),
    drawCircle(x / 4, -y / 5, Math.min(x, y) / 2, sun),
    drawShape(`M${-x} ${y / 5}Q${-x / 3} ${-y / 3} ${x} ${y / 3}${bottomEdge}`, farHill),
    drawShape(`M${-x} ${y * 0.7}Q${x / 3} ${y / 8} ${x} ${y / 2}${bottomEdge}`, nearHill),
    drawCircle(0, 13 - y, 5, INK),
  ];
}

function drawSmartphone(bodyColor, lensCount, wallpaper) {
  return [
    drawGroup('translate(-56 -6) rotate(-8)', [
      drawRectangle(-74, -148, 148, 296, bodyColor, 22),
      drawRectangle(-62, -136, 46, 10 + lensCount * 36, INK, 20),
      drawSeries(lensCount, (index) => [
        drawCircle(-39, -113 + index * 36, 14, '#475569'),
        drawCircle(-39, -113 + index * 36, 7, '#0ea5e9'),
      ]),
    ]),
    drawGroup('translate(54 10) rotate(5)', drawDisplay(134, 282, wallpaper)),
  ];
}

function drawKeypad(x, y, columnCount, rowCount, fill) {
  return drawSeries(columnCount * rowCount, (index) => {
    const [column, row] = [index % columnCount, Math.floor(index / columnCount)];
    return drawRectangle(x + column * 28, y + row * 24, 22, 16, fill, 5);
  });
}

function drawKeyboardTablet() {
  return [
    drawGroup(
      'translate(0 -36)',
      drawDisplay(290, 186, ['#0c4a6e', '#fde68a', '#0891b2', '#67e8f9']),
    ),
    drawShape('M-153 70H153L184 156H-184Z', '#334155'),
    drawKeypad(-137, 79, 10, 3, '#94a3b8'),
  ];
}

function drawChildTablet() {
  return [
    drawGroup('translate(0 24) rotate(-6)', [
      drawLine('M-60-104q0-46 60-46t60 46', '#f97316', 24),
      drawRectangle(-160, -114, 320, 228, '#f97316', 48),
      drawDisplay(244, 156, ['#bae6fd', '#facc15', '#4ade80', '#16a34a']),
    ]),
  ];
}

function drawRouter() {
  return [
    drawLine('M-112 60L-136-96M112 60L136-96', '#334155', 16),
    drawLine('M-34-32a48 48 0 0 1 68 0M-62-62a88 88 0 0 1 124 0', '#2563eb', 14),
    drawCircle(0, 2, 12, '#2563eb'),
    [-116, 84].map((x) => drawRectangle(x, 138, 32, 24, '#334155', 6)),
    drawRectangle(-156, 50, 312, 100, SILVER, 26),
    drawRectangle(-156, 44, 312, 88, WHITE, 26),
    drawSeries(5, (index) => drawCircle(-112 + index * 28, 90, 7, GREEN)),
    drawRectangle(62, 84, 60, 12, '#334155', 6),
  ];
}

function drawMeshTower(x, top, width) {
  return [
    drawRectangle(x, top, width, 164 - top, '#1e293b', 36),
    drawRectangle(x + 14, top + 22, 10, 120 - top, '#334155', 5),
    drawCircle(x + width / 2, top + 56, 18, '#a78bfa'),
    drawCircle(x + width / 2, top + 56, 11, '#1e293b'),
    drawSeries(3, (index) =>
      drawLine(`M${x + 40} ${104 + index * 14}h${width - 76}`, '#475569', 5),
    ),
  ];
}

function drawMeshSystem() {
  return [
    drawMeshTower(-134, -140, 140),
    drawMeshTower(26, -10, 112),
    drawLine('M58-50a34 34 0 0 1 48 0M38-76a64 64 0 0 1 88 0', '#7c3aed', 11),
  ];
}

function drawEarbuds() {
  const earbud = [
    drawCircle(-30, 4, 20, '#334155'),
    drawRectangle(2, 0, 28, 112, WHITE, 14),
    drawCircle(0, 0, 34, WHITE),
    drawRectangle(10, -10, 9, 24, '#94a3b8', 4),
  ];
  return [
    drawGroup('translate(66 -110) rotate(-10)', earbud),
    drawGroup('translate(-66 -110) scale(-1 1) rotate(-10)', earbud),
    drawRectangle(-112, 26, 224, 138, WHITE, 60),
    drawLine('M-108 76H108', SILVER, 4),
    drawRectangle(-32, 68, 64, 16, SILVER, 8),
    drawCircle(0, 116, 7, GREEN),
  ];
}

function drawPowerBank() {
  return [
    drawGroup('rotate(12)', [
      drawRectangle(-88, -152, 184, 300, '#042f2e', 32),
      drawRectangle(-96, -144, 178, 296, '#0f766e', 32),
      drawShape('M12-92L-50 8H-12L-26 76L38-26H0Z', '#fde047'),
      drawSeries(4, (index) => drawCircle(-43 + index * 24, 114, 6, index < 3 ? WHITE : '#042f2e')),
    ]),
  ];
}

function drawCharger() {
  return [
    drawLine('M-52 60V100C-52 180 120 180 120 80V-20', '#e11d48', 13),
    [-88, -28].map((x) => drawRectangle(x, -158, 12, 70, '#64748b', 6)),
    drawRectangle(-106, -112, 108, 40, '#e2e8f0', 10),
    drawRectangle(-68, 44, 32, 44, '#334155', 8),
    drawRectangle(-126, -88, 148, 146, WHITE, 26),
    drawShape('M-42-56L-76-6H-56L-62 28L-28-24H-48Z', '#f59e0b'),
    drawRectangle(109, -84, 22, 30, '#94a3b8', 7),
    drawRectangle(103, -62, 34, 58, '#334155', 9),
  ];
}

function drawCordlessPhone() {
  return [
    drawRectangle(-58, -166, 116, 300, '#1e293b', 36),
    drawRectangle(-18, -146, 36, 6, '#64748b', 3),
    drawRectangle(-42, -124, 84, 72, '#fdba74', 10),
    drawLine('M-26-100h52M-26-80h30', '#9a3412', 7),
    drawCircle(-26, -28, 11, GREEN),
    drawCircle(26, -28, 11, '#f87171'),
    drawKeypad(-39, -4, 3, 4, SILVER),
    drawShape('M-80 104H80L104 152q6 16-12 16H-92q-18 0-12-16Z', '#475569'),
    drawCircle(0, 138, 6, GREEN),
  ];
}

function drawDeskPhone() {
  return [
    drawLine('M-96 110c-76 4-78 56-30 48s50 8 76-6', '#475569', 8),
    drawRectangle(-146, -92, 292, 236, WHITE, 28),
    drawRectangle(-130, -126, 68, 250, '#1e293b', 32),
    drawRectangle(-110, -64, 28, 126, '#334155', 14),
    drawRectangle(-38, -68, 160, 64, '#a7f3d0', 10),
    drawLine('M-20-46h90M-20-26h50', '#047857', 7),
    drawKeypad(-36, 22, 3, 4, '#475569'),
    drawSeries(3, (index) => drawRectangle(70, 22 + index * 24, 50, 16, SILVER, 8)),
    drawRectangle(70, 94, 50, 16, '#f59e0b', 8),
  ];
}

/** The SVG document of each sample product, by product id. */
export const PRODUCT_ARTWORK = {
  'kora-x5': createProductImage(
    '#ede9fe',
    '#ddd6fe',
    drawSmartphone('#7c3aed', 3, ['#4c1d95', '#fbbf24', '#c026d3', '#f472b6']),
  ),
  'kora-a2': createProductImage(
    '#dcfce7',
    '#bbf7d0',
    drawSmartphone('#10b981', 2, ['#ccfbf1', '#fb923c', '#14b8a6', '#115e59']),
  ),
  'sanza-go': createProductImage(
    '#fef3c7',
    '#fde68a',
    drawSmartphone('#f59e0b', 1, ['#fb7185', '#fef9c3', '#c2410c', '#7c2d12']),
  ),
  'kora-tab-11': createProductImage('#e0f2fe', '#bae6fd', drawKeyboardTablet()),
  'sanza-junior': createProductImage('#fef9c3', '#fef08a', drawChildTablet()),
  'box-fibre-6': createProductImage('#dbeafe', '#bfdbfe', drawRouter()),
  'box-fibre-duo': createProductImage('#f3e8ff', '#e9d5ff', drawMeshSystem()),
  'balafon-air': createProductImage('#fce7f3', '#f9a8d4', drawEarbuds()),
  'batterie-20000': createProductImage('#ccfbf1', '#99f6e4', drawPowerBank()),
  'chargeur-33w': createProductImage('#ffe4e6', '#fecdd3', drawCharger()),
  'palabre-sans-fil': createProductImage('#ffedd5', '#fed7aa', drawCordlessPhone()),
  'palabre-bureau': createProductImage('#e2e8f0', '#cbd5e1', drawDeskPhone()),
};
