import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { StyleSheet } from 'react-native';

import ActionButton from '../../components/ui/action-button';
import AmountText from '../../components/ui/amount-text';
import FlexBox from '../../components/ui/flex-box';
import PressableArea from '../../components/ui/pressable-area';
import StyledText from '../../components/ui/styled-text';
import ThemedIcon from '../../components/ui/themed-icon';
import { SPACE, TOUCH_TARGET } from '../../constants/design-tokens';
import { useCachedBalance, useUser } from '../../hooks/use-account';
import { useIsOnline, useRuntime, useStatus } from '../../hooks/use-runtime';
import { formatXof } from '../../utils/format-values';

function WalletBalance({ isCompact }) {
  const { statusStore } = useRuntime();
  const walletXof = useCachedBalance()?.walletXof;
  const isVisible = useStatus((status) => status.isBalanceVisible);
  const isKnown = walletXof !== undefined;
  const variant = isCompact ? 'title' : 'hero';
  const balance = isKnown ? formatXof(walletXof) : t`unknown`;

  return (
    <PressableArea
      label={isVisible ? t`Wallet balance: ${balance}. Hide it` : t`Show the wallet balance`}
      onPress={() => statusStore.setState({ isBalanceVisible: !isVisible })}
      style={[styles.balance, isCompact && styles.compactBalance]}
    >
      <StyledText variant="small" color="onHeaderSecondary">
        {isCompact ? t`Wallet` : t`Available balance`}
      </StyledText>
      <FlexBox isRow gap="sm">
        {isVisible && isKnown ? (
          <AmountText amountXof={walletXof} variant={variant} color="onHeader" />
        ) : (
          <StyledText variant={variant} color="onHeader">
            {isVisible ? '—' : '••••••'}
          </StyledText>
        )}
        <ThemedIcon icon={isVisible ? EyeOff : Eye} color="onHeader" size={isCompact ? 18 : 22} />
      </FlexBox>
    </PressableArea>
  );
}

/** The wallet balance, hidden until tapped, with Send and Scan. `isCompact` fits them on one row. */
export default function WalletSummary({ isCompact }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (useUser()?.hasWallet === false) return null;

  const buttonProps = {
    isCompact,
    isDisabled: !isOnline,
    style: isCompact ? styles.fill : styles.wideButton,
  };
  return (
    <FlexBox
      isRow={isCompact}
      gap={isCompact ? 'sm' : 'md'}
      style={isCompact && styles.wrappingRow}
    >
      <WalletBalance isCompact={isCompact} />
      <FlexBox isRow gap="sm" style={styles.fill}>
        <ActionButton
          variant="onHeader"
          icon={SendHorizontal}
          label={t`Send`}
          onPress={() => navigation.navigate('Send')}
          {...buttonProps}
        />
        <ActionButton
          variant={isOnline ? 'accent' : 'onHeader'}
          icon={ScanLine}
          label={t`Scan`}
          onPress={() => navigation.navigate('Scan')}
          {...buttonProps}
        />
      </FlexBox>
    </FlexBox>
  );
}

const styles = StyleSheet.create({
  balance: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  // The balance takes a shared row's free width, so the buttons widen only on a row of their own.
  compactBalance: { flexGrow: 1000 },
  fill: { flexGrow: 1 },
  wrappingRow: { flexWrap: 'wrap' },
  wideButton: { flex: 1, paddingHorizontal: SPACE.sm },
});
