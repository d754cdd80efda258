import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import PressableArea from '../../components/ui/pressable-area';
import StyledText from '../../components/ui/styled-text';
import SurfaceCard from '../../components/ui/surface-card';
import { SPACE, TOUCH_TARGET } from '../../constants/design-tokens';
import { createThemedStyles } from '../../hooks/use-theme-tokens';

/** The links to what the user has bought. `ticketCount` is the number of usable tickets. */
export default function PurchaseShortcuts({ ticketCount }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const labelsByRoute = {
    MyTickets: ticketCount > 0 ? t`My tickets · ${ticketCount}` : t`My tickets`,
    MyCodes: t`My codes`,
    MyOrders: t`My orders`,
  };
  return (
    <SurfaceCard style={styles.card}>
      {Object.entries(labelsByRoute).map(([routeName, label], index) => (
        <PressableArea
          key={routeName}
          label={label}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.link, index > 0 && styles.divider]}
        >
          <StyledText
            variant="smallStrong"
            color="primary"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </StyledText>
        </PressableArea>
      ))}
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
  link: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    padding: SPACE.xs,
  },
  divider: { borderLeftWidth: 1, borderColor: colors.border },
}));
