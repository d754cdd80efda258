import { View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/design-tokens';
import { createThemedStyles } from '../../hooks/use-theme-tokens';
import FlexBox from './flex-box';
import SoundRings from './sound-rings';

/** A navy card with the brand's rings, in its corner or `isCentered`. Other props go to FlexBox. */
export default function HeroCard({ gap = 'md', isCentered, style, children, ...props }) {
  const styles = useStyles();
  return (
    <FlexBox gap={gap} style={[styles.card, style]} {...props}>
      <View style={styles.backdrop}>
        <SoundRings style={!isCentered && styles.cornerRings} />
      </View>
      {children}
    </FlexBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.header,
  },
  backdrop: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  cornerRings: { top: -110, right: -110 },
}));
