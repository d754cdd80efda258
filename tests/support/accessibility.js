import { screen } from '@testing-library/react-native';

const INPUT_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

function isControl({ type, props }) {
  const isInteractive = INPUT_TYPES.includes(type) || Boolean(props.onClick);
  return (
    typeof type === 'string' && isInteractive && props.accessible !== false && !props['aria-hidden']
  );
}

function hasRoleAndLabel({ type, props }) {
  const hasRole = INPUT_TYPES.includes(type) || props.role || props.accessibilityRole;
  return hasRole && (props['aria-label'] || props.accessibilityLabel);
}

/** Describes each mounted native control that lacks a role or a label. */
export function listUnlabeledControls() {
  return screen.UNSAFE_root.findAll((node) => isControl(node) && !hasRoleAndLabel(node)).map(
    ({ type, props }) => `${type} with role ${props.role} and label ${props.accessibilityLabel}`,
  );
}
