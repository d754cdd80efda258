import { Pressable } from 'react-native';

import { DISABLED_OPACITY } from '../../constants/design-tokens';

const PRESSED_OPACITY = 0.65;

/** The base of every control: it has a role, a label, and pressed and disabled states. */
export default function PressableArea({
  label,
  role = 'button',
  isDisabled,
  disabledOpacity = DISABLED_OPACITY,
  onPress,
  style,
  ...props
}) {
  const getOpacity = (isPressed) => (isPressed ? PRESSED_OPACITY : 1);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={Boolean(isDisabled)}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        { opacity: isDisabled ? disabledOpacity : getOpacity(pressed) },
      ]}
      {...props}
    />
  );
}
