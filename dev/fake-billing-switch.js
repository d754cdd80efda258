import { Pressable, StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';

import { LIGHT_COLORS, RADIUS, SPACE, TOUCH_TARGET } from '../src/constants/design-tokens';
import { FAKE_BILLING_MODES } from './billing.fake';

/** A tab on the right edge of the screen. Each press selects the next mode of `fakeBilling`. */
export default function FakeBillingSwitch({ fakeBilling }) {
  const { mode } = useStore(fakeBilling.modeStore);
  const nextIndex = (FAKE_BILLING_MODES.indexOf(mode) + 1) % FAKE_BILLING_MODES.length;
  const label = `Billing: ${mode}`;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => fakeBilling.setMode(FAKE_BILLING_MODES[nextIndex])}
      style={styles.tab}
    >
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '20%',
    right: 0,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    borderTopLeftRadius: RADIUS.control,
    borderBottomLeftRadius: RADIUS.control,
    backgroundColor: LIGHT_COLORS.accent,
  },
  label: { color: LIGHT_COLORS.onAccent },
});
