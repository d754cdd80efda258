import { View } from 'react-native';

import { useThemeTokens } from '../../hooks/use-theme-tokens';

const RING_SCALES = [1, 0.77, 0.54, 0.31];

/** The brand's concentric rings, `size` points wide, placed by the absolute offsets in `style`. */
export default function SoundRings({ size = 280, color, style }) {
  const { colors } = useThemeTokens();
  const frame = { position: 'absolute', width: size, height: size, pointerEvents: 'none' };
  return (
    <View aria-hidden style={[frame, style]}>
      {RING_SCALES.map((scale) => (
        <View
          key={scale}
          style={{
            position: 'absolute',
            inset: (size * (1 - scale)) / 2,
            borderRadius: size,
            borderWidth: size * 0.052,
            borderColor: color ?? colors.headerRing,
          }}
        />
      ))}
    </View>
  );
}
