import Svg, { Line } from 'react-native-svg';

import { useThemeTokens } from '../../hooks/use-theme-tokens';

/** Drawn in SVG, because iOS does not dash a border that has one side only. */
export default function DashedDivider() {
  const { colors } = useThemeTokens();
  return (
    <Svg width="100%" height={2} aria-hidden>
      <Line x1="0" y1="1" x2="100%" y2="1" stroke={colors.border} strokeDasharray="4 3" />
    </Svg>
  );
}
