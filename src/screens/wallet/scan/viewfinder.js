import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { SCANNER_COLORS } from '../../../constants/scanner-colors';
import { useThemeTokens } from '../../../hooks/use-theme-tokens';

const CORNER_RADIUS = 28;
const CORNER_LENGTH = 54;
const CORNER_ANGLES = [0, 90, 180, 270];
// Larger than any screen; the Svg clips it.
const MASK_OUTLINE = 'M-9999 -9999H9999V9999H-9999Z';

/** Dims the camera image outside a square of `size` points at `centerX`, `centerY`. */
export default function Viewfinder({ centerX, centerY, size }) {
  const { colors } = useThemeTokens();
  const edge = size / 2;
  const inner = edge - CORNER_RADIUS;
  const tip = edge - CORNER_LENGTH;
  const arc = `A${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1`;
  const squarePath = [
    `M${-inner} ${-edge}H${inner}${arc} ${edge} ${-inner}`,
    `V${inner}${arc} ${inner} ${edge}`,
    `H${-inner}${arc} ${-edge} ${inner}`,
    `V${-inner}${arc} ${-inner} ${-edge}Z`,
  ].join('');
  const cornerPath = `M${tip} ${-edge}H${inner}${arc} ${edge} ${-inner}V${-tip}`;

  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <G transform={`translate(${centerX} ${centerY})`}>
        <Path d={MASK_OUTLINE + squarePath} fill={SCANNER_COLORS.mask} fillRule="evenodd" />
        {CORNER_ANGLES.map((angle) => (
          <Path
            key={angle}
            d={cornerPath}
            transform={`rotate(${angle})`}
            fill="none"
            stroke={colors.accent}
            strokeWidth={5}
            strokeLinecap="round"
          />
        ))}
      </G>
    </Svg>
  );
}
