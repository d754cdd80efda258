import { View } from 'react-native';

import { SPACE } from '../../constants/design-tokens';

/** A column, or with `isRow` a vertically centred row. `gap` is a key of SPACE. */
export default function FlexBox({ isRow, gap, align, justify, isFlexible, style, ...props }) {
  const layout = {
    flexDirection: isRow ? 'row' : 'column',
    alignItems: align ?? (isRow ? 'center' : 'stretch'),
    justifyContent: justify,
    gap: SPACE[gap],
    flex: isFlexible ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}
