import { RADIUS, SPACE } from '../../constants/design-tokens';
import { createThemedStyles } from '../../hooks/use-theme-tokens';
import FlexBox from './flex-box';
import SoundRings from './sound-rings';

/** A navy card with the brand's rings. `gap` is a key of SPACE. */
export default function HeroCard({ gap = 'md', style, children }) {
  const styles = useStyles();
  return (
    <FlexBox gap={gap} style={[styles.card, style]}>
      <SoundRings style={styles.rings} />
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
  rings: { top: -110, right: -110 },
}));
