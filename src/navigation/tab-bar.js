import { t } from '@lingui/core/macro';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';

import PressableArea from '../components/ui/pressable-area';
import StyledText from '../components/ui/styled-text';
import ThemedIcon from '../components/ui/themed-icon';
import { RADIUS, SPACE } from '../constants/design-tokens';
import { createThemedStyles } from '../hooks/use-theme-tokens';

const TABS = {
  LineTab: { icon: Smartphone, getLabel: () => t({ message: 'Line', context: 'tab' }) },
  WalletTab: { icon: Wallet, getLabel: () => t`Wallet` },
  MarketplaceTab: { icon: Store, getLabel: () => t`Marketplace` },
};

export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, index) => {
        const { icon, getLabel } = TABS[name];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <PressableArea
            key={name}
            role="tab"
            label={getLabel()}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <ThemedIcon icon={icon} color={color} />
            </View>
            <StyledText variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
              {getLabel()}
            </StyledText>
          </PressableArea>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  indicator: {
    paddingHorizontal: 18,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primarySurface },
}));
