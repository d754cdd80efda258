import {
  drawCircle,
  drawGroup,
  drawLine,
  drawRectangle,
  drawSeries,
  drawShape,
} from '../../../artwork/shapes.mjs';
import { createCover, drawPlayIcon, drawRings, drawScatter, drawSparkle } from './motifs.mjs';

function drawTvEssential() {
  const barColors = ['#fde047', '#22d3ee', '#34d399', '#f472b6', '#f97316', '#3b82f6'];
  return createCover('#0b1f4d', [
    drawRings(320, 110, 330, 66, ['#102a66', '#153582', '#1a42a4', '#1d4ed8']),
    drawLine('M268 52 L320 116 L384 44 M226 330 L210 356 M414 330 L430 356', '#fff7e0', 9),
    drawRectangle(166, 112, 308, 220, '#fbbf24', 32),
    drawRectangle(186, 132, 216, 180, '#0b1f4d', 18),
    barColors.map((color, index) => drawRectangle(198 + index * 32, 144, 32, 156, color)),
    [168, 220].map((y) => drawRings(438, y, 18, 11, ['#0b1f4d', '#fff7e0'])),
    drawLine('M422 266 H454 M422 282 H454 M422 298 H454', '#0b1f4d', 6),
  ]);
}

function drawTvFamily() {
  const viewers = [
    [188, 270, 34],
    [282, 298, 25],
    [358, 302, 23],
    [450, 266, 35],
  ];
  return createCover('#6d28d9', [
    drawRings(320, 150, 320, 60, ['#7a38e3', '#8b4ff0']),
    drawRectangle(140, 40, 360, 216, '#1e0b45', 18),
    drawRectangle(152, 52, 336, 192, '#bae6fd', 10),
    drawCircle(420, 106, 30, '#fbbf24'),
    drawShape('M152 244 V190 Q230 110 320 190 Q410 140 488 196 V244 Z', '#34d399'),
    drawPlayIcon(320, 130, 2.2, '#ffffff'),
    viewers.map(([x, y, radius]) => [
      drawCircle(x, y, radius, '#1e0b45'),
      drawRectangle(x - radius * 1.4, y + radius - 4, radius * 2.8, 110, '#1e0b45', radius),
    ]),
    drawRectangle(90, 346, 460, 90, '#f97316', 34),
  ]);
}

function drawTvSport() {
  return createCover('#052e3b', [
    drawShape('M70 50 L470 400 H130 Z M570 50 L510 400 H170 Z', '#0b4a5c'),
    [38, 538].map((x) => [
      drawRectangle(x, 30, 64, 40, '#164e63', 8),
      drawSeries(3, (index) => drawCircle(x + 14 + index * 18, 50, 7, '#fef9c3')),
    ]),
    drawShape('M0 316 Q320 266 640 316 V400 H0 Z', '#16a34a'),
    drawLine('M0 356 Q320 306 640 356', '#dcfce7', 4),
    drawLine('M250 112 H208 Q204 186 270 194 M390 112 H432 Q436 186 370 194', '#f59e0b', 14),
    drawShape('M244 84 H396 Q400 216 336 240 L348 296 H292 L304 240 Q240 216 244 84 Z', '#fbbf24'),
    drawRectangle(262, 292, 116, 44, '#7c2d12', 8),
    drawSparkle(320, 152, 3.6, '#fffbeb'),
  ]);
}

function drawVodCinema() {
  return createCover('#fbbf24', [
    drawRings(320, 200, 190, 40, ['#fccd4d', '#fddc7c']),
    drawGroup('rotate(-14 320 240)', [
      drawRectangle(-60, 190, 760, 110, '#1c1917'),
      drawSeries(26, (index) =>
        [198, 281].map((y) => drawRectangle(index * 28 - 50, y, 14, 11, '#fde68a', 2)),
      ),
      drawSeries(8, (index) =>
        drawRectangle(index * 94 - 50, 218, 84, 54, index % 2 ? '#0ea5e9' : '#f97316', 5),
      ),
    ]),
    drawScatter(320, 142, 74, 26, (x, y) => drawRings(x, y, 22, 3, ['#e8b04a', '#fffbeb'])),
    drawShape('M222 166 H418 L388 360 H252 Z', '#ffffff'),
    drawShape(
      'M222 166 h39 l18 194 h-27 Z M300 166 h40 l-6 194 h-28 Z M379 166 h39 l-30 194 h-27 Z',
      '#dc2626',
    ),
  ]);
}

function drawVodSeriesNight() {
  const drawEpisode = (transform, color) =>
    drawGroup(transform, [drawRectangle(-130, -84, 260, 168, color, 20)]);
  return createCover('#172554', [
    [drawCircle(540, 84, 48, '#fde68a'), drawCircle(562, 70, 42, '#172554')],
    [
      [70, 70],
      [130, 330],
      [586, 290],
      [52, 210],
      [420, 44],
    ].map(([x, y], index) => drawSparkle(x, y, 1 + (index % 2), '#bfdbfe')),
    drawEpisode('translate(284 176) rotate(-14)', '#2563eb'),
    drawEpisode('translate(304 198) rotate(-6)', '#a855f7'),
    drawEpisode('translate(330 226)', '#f472b6'),
    drawPlayIcon(328, 212, 2.8, '#ffffff'),
    drawLine('M226 284 H434', '#9d174d', 8),
    drawLine('M226 284 H370', '#ffffff', 8),
  ]);
}

export const TV_ARTWORK = {
  'tv-essential': drawTvEssential(),
  'tv-family': drawTvFamily(),
  'tv-sport': drawTvSport(),
  'vod-cinema': drawVodCinema(),
  'vod-series-night': drawVodSeriesNight(),
};
