import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawRectangle,
  drawSeries,
  drawShape,
} from '../../../artwork/shapes.mjs';
import { createCover, drawPlayIcon, drawRings, drawSparkle } from './motifs.mjs';

const BAOBAB_PIXELS = [
  '..111.111.111..',
  '.1122111221111.',
  '112111211112211',
  '.11.3.131.3.11.',
  '.....33333.....',
  '......333......',
  '.....33343.....',
  '.....33343.....',
  '....3333343....',
];
const PIXEL_COLORS = { 1: '#15803d', 2: '#4ade80', 3: '#92400e', 4: '#c2702a' };

function drawGem(transform) {
  return drawGroup(transform, [
    drawShape('M-60 -70 H60 L104 -16 L0 104 L-104 -16 Z', '#22d3ee'),
    drawShape('M-60 -70 L-40 -16 H-104 Z M0 -70 L40 -16 H-40 Z M60 -70 L104 -16 H40 Z', '#cffafe'),
    drawShape('M40 -16 H104 L0 104 Z', '#0e7490'),
    drawShape('M-40 -16 H40 L0 104 Z', '#06b6d4'),
  ]);
}

function drawSavaneLegends() {
  return createCover('#c2410c', [
    drawSeries(12, (index) =>
      drawGroup(`translate(320 190) rotate(${index * 30})`, [
        drawShape('M0 0 L420 -54 V54 Z', '#dd5a12'),
      ]),
    ),
    drawRings(320, 190, 150, 24, ['#f59e0b', '#fcd34d']),
    drawShape('M0 330 Q150 296 320 344 Q500 300 640 326 V400 H0 Z', '#431407'),
    drawLine('M84 330 V272 L60 246 M84 280 L112 246', '#431407', 9),
    drawEllipse(86, 238, 66, 16, '#431407'),
    drawGem('translate(320 180)'),
    drawGem('translate(530 130) rotate(18) scale(0.4)'),
    [drawSparkle(418, 92, 2.4, '#ffffff'), drawSparkle(150, 100, 1.6, '#fde68a')],
  ]);
}

function drawMaracanaStars() {
  return createCover('#15803d', [
    drawSeries(4, (index) => drawShape(`M${index * 200} 0 h100 l-120 400 h-100 Z`, '#199247')),
    drawLine('M90 300 L230 244 M60 236 L216 196 M130 346 L256 290', '#bef264', 14),
    drawCircle(372, 190, 118, '#ffffff'),
    drawGroup('translate(372 190) rotate(14)', [
      drawShape('M0 -44 L42 -14 L26 36 H-26 L-42 -14 Z', '#0b1f4d'),
      drawSeries(5, (index) =>
        drawGroup(`rotate(${index * 72})`, [
          drawLine('M0 -44 V-80 M34 -102 L66 -92 L86 -64', '#0b1f4d', 5),
          drawShape('M0 -78 L38 -102 L30 -114 Q0 -122 -30 -114 L-38 -102 Z', '#0b1f4d'),
        ]),
      ),
    ]),
    [drawSparkle(540, 84, 3.4, '#fde047'), drawSparkle(548, 306, 2, '#fde047')],
    drawSparkle(176, 84, 2.2, '#fde047'),
  ]);
}

function drawOrbitaPlay() {
  const buttons = [
    [86, -46, '#fbbf24'],
    [110, -22, '#f43f5e'],
    [86, 2, '#10b981'],
    [62, -22, '#3b82f6'],
  ];
  return createCover('#1e1b6b', [
    drawRings(320, 200, 280, 56, ['#26238a', '#312eaa', '#4540d0']),
    drawRings(556, 78, 36, 12, ['#f472b6', '#f9a8d4']),
    [drawSparkle(80, 90, 2, '#ffffff'), drawSparkle(566, 326, 1.5, '#ffffff')],
    drawCircle(88, 316, 16, '#22d3ee'),
    drawGroup('translate(320 194) rotate(-8)', [
      drawShape(
        'M-96 -80 H96 Q146 -80 160 -10 L174 66 Q176 112 130 106 L76 52 H-76 L-130 106 Q-176 112 -174 66 L-160 -10 Q-146 -80 -96 -80 Z',
        '#f8fafc',
      ),
      drawLine('M-112 -22 H-60 M-86 -48 V4', '#1e1b6b', 18),
      buttons.map(([x, y, color]) => drawCircle(x, y, 13, color)),
      [-34, 34].map((x) => drawRings(x, 20, 21, 8, ['#1e1b6b', '#6366f1'])),
      drawRectangle(-26, -60, 52, 12, '#c7d2fe', 6),
    ]),
  ]);
}

function drawPixelBaobab() {
  const drawCloud = (x, y) => drawShape(`M${x} ${y} h24 v-24 h48 v24 h24 v24 h-96 Z`, '#ffffff');
  return createCover('#7dd3fc', [
    [drawCloud(16, 84), drawCloud(530, 190)],
    drawShape('M546 28 h36 v14 h14 v36 h-14 v14 h-36 v-14 h-14 v-36 h14 Z', '#fde047'),
    BAOBAB_PIXELS.map((row, rowIndex) =>
      [...row].map((pixel, columnIndex) =>
        pixel === '.'
          ? []
          : drawRectangle(110 + columnIndex * 28, 76 + rowIndex * 28, 29, 29, PIXEL_COLORS[pixel]),
      ),
    ),
    drawRectangle(0, 328, 640, 72, '#d97706'),
    drawSeries(23, (index) => drawRectangle(index * 28, 328, 29, index % 2 ? 18 : 32, '#22c55e')),
  ]);
}

function drawCineLagune() {
  const drawStripes = (y) => [
    drawRectangle(0, y, 260, 40, '#111827', 6),
    drawSeries(4, (index) => drawShape(`M${30 + index * 60} ${y} h30 l-20 40 h-30 Z`, '#ffffff')),
  ];
  const wavePath = `q40 -30 80 0 ${'t80 0 '.repeat(8)} V400 H-40 Z`;
  return createCover('#be123c', [
    drawRings(320, 210, 260, 55, ['#d11c48', '#e8385c', '#fb6f84']),
    drawGroup('translate(184 160) rotate(-5)', [
      drawGroup('rotate(-14)', drawStripes(-42)),
      drawRectangle(0, 30, 260, 150, '#1f2937', 12),
      drawStripes(0),
      drawPlayIcon(128, 104, 2.8, '#fbbf24'),
    ]),
    drawShape(`M-40 330 ${wavePath}`, '#881337'),
    drawShape(`M0 366 ${wavePath}`, '#4c0519'),
  ]);
}

function drawKoraSon() {
  const barHeights = [30, 70, 44, 110, 60, 0, 0, 56, 104, 140, 92, 50, 0, 0, 70, 116, 48, 76, 28];
  return createCover('#042f2e', [
    drawRings(320, 210, 250, 50, ['#06403d', '#09544f']),
    barHeights.map((height, index) =>
      drawRectangle(43 + index * 30, 236 - height / 2, 14, height, '#5eead4', 7),
    ),
    drawLine('M196 230 V196 A124 124 0 0 1 444 196 V230', '#fbbf24', 22),
    [
      drawRectangle(194, 178, 44, 132, '#fff7e0', 20),
      drawRectangle(402, 178, 44, 132, '#fff7e0', 20),
    ],
    [
      drawRectangle(168, 196, 44, 96, '#f59e0b', 20),
      drawRectangle(428, 196, 44, 96, '#f59e0b', 20),
    ],
  ]);
}

export const ECARD_ARTWORK = {
  'savane-legends': drawSavaneLegends(),
  'maracana-stars': drawMaracanaStars(),
  'orbita-play': drawOrbitaPlay(),
  'pixel-baobab': drawPixelBaobab(),
  'cine-lagune': drawCineLagune(),
  'kora-son': drawKoraSon(),
};
