import PressableArea from '../../components/ui/pressable-area';
import { RADIUS } from '../../constants/design-tokens';
import { createThemedStyles } from '../../hooks/use-theme-tokens';

/** A bordered card without padding, which clips its artwork. Other props go to PressableArea. */
export default function PressableCard({ style, ...props }) {
  const styles = useStyles();
  return <PressableArea style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
