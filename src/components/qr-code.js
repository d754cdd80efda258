import { View } from 'react-native';
// package.json pins 6.3.1: later versions bundle a CSS parser for logos, which Tama does not draw.
import SvgQrCode from 'react-native-qrcode-svg';

import { LIGHT_COLORS, RADIUS } from '../constants/design-tokens';

// Scanners need a margin of four modules, and the smallest code shown here is 29 modules wide.
const QUIET_ZONE_RATIO = 4 / 29;

/**
 * A QR code of `value`, `size` points wide with its quiet zone. It is dark on white in both themes,
 * because many scanners do not read an inverted code. `label` is its accessible name.
 */
export default function QrCode({ value, label, size = 240 }) {
  const frame = { alignSelf: 'center', borderRadius: RADIUS.card, overflow: 'hidden' };
  return (
    <View accessible role="img" aria-label={label} style={frame}>
      <SvgQrCode
        value={value}
        size={size}
        quietZone={size * QUIET_ZONE_RATIO}
        color={LIGHT_COLORS.header}
        backgroundColor={LIGHT_COLORS.surface}
      />
    </View>
  );
}
