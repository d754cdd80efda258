import { RADIUS, SPACE } from '../constants/design-tokens';
import { createThemedStyles } from '../hooks/use-theme-tokens';
import ContactAvatar from './ui/contact-avatar';
import IconBadge from './ui/icon-badge';
import ListRow from './ui/list-row';

/** Who is being paid, at the top of a form. Without `icon` it shows the initials of `name`. */
export default function PayeeCard({ name, icon, ...rowProps }) {
  const styles = useStyles();
  const leading = icon ? <IconBadge icon={icon} /> : <ContactAvatar name={name} />;
  return <ListRow title={name} leading={leading} style={styles.card} {...rowProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
}));
