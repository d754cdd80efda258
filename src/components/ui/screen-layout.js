import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/design-tokens';
import { useThemeTokens } from '../../hooks/use-theme-tokens';
import PullToRefresh from './pull-to-refresh';
import ScreenHeader from './screen-header';

function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

/**
 * The frame of every screen: safe areas, status bar, scrolling, and a `footer` above the keyboard.
 * - `variant`: 'scroll'; 'form', on the surface colour; or 'list', whose child scrolls by itself.
 * - `hero`: a dark element that replaces the title bar, covers the status bar and scrolls away.
 * - `isTab`: the tab bar already covers the bottom inset.
 */
export default function ScreenLayout({
  variant = 'scroll',
  background = variant === 'form' ? 'surface' : 'background',
  title,
  headerAction,
  onBack,
  hero,
  footer,
  isTab,
  onRefresh,
  children,
}) {
  const { colors, isDark } = useThemeTokens();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isScrolled, setIsScrolled] = useState(false);
  const isOnHeader = background === 'header';
  const bottomInset = isTab || isKeyboardVisible ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      {isFocused && <StatusBar style={hero || isOnHeader || isDark ? 'light' : 'dark'} />}
      {!hero && (
        <ScreenHeader
          title={title}
          action={headerAction}
          onBack={onBack}
          color={isOnHeader ? 'onHeader' : 'text'}
        />
      )}
      {variant === 'list' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          onScroll={hero && (({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0))}
          scrollEventThrottle={50}
        >
          {hero}
          <View style={[styles.content, hero && styles.contentBelowHero]}>{children}</View>
        </ScrollView>
      )}
      {isScrolled && (
        <View
          style={[styles.statusBarCover, { height: insets.top, backgroundColor: colors.header }]}
        />
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
      <View style={{ height: bottomInset }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.xs },
  contentBelowHero: { paddingTop: SPACE.lg },
  statusBarCover: { position: 'absolute', top: 0, left: 0, right: 0 },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
});
