import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/design-tokens';
import { useBottomInset } from '../../hooks/use-bottom-inset';
import { useOverflow } from '../../hooks/use-overflow';
import { useThemeTokens } from '../../hooks/use-theme-tokens';
import PullToRefresh from './pull-to-refresh';
import ScreenHeader from './screen-header';

// iOS lets the user pull a hero down. The header colour fills this much of the gap above it.
const OVERSCROLL_HEIGHT = 240;
// At this scroll offset, a hero's own back button has left the screen.
const PINNED_TITLE_OFFSET = 56;

/**
 * The frame of every screen: safe areas, status bar, scrolling, and a `footer` above the keyboard.
 * - `variant`: 'scroll'; 'form', on the surface colour; or 'list', whose child scrolls by itself.
 * - `hero`: a dark element that replaces the title bar, covers the status bar and scrolls away.
 *   With a `title`, a title bar then takes its place.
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
  const bottomInset = useBottomInset();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isPastBackButton, setIsPastBackButton] = useState(false);
  const { isOverflowing, scrollViewProps } = useOverflow(SPACE.lg);
  const isOnHeader = background === 'header';
  const fillStyle = { backgroundColor: colors[background] };
  const headerStyle = { backgroundColor: colors.header };
  const heroRefreshProps = hero && {
    progressViewOffset: insets.top,
    tintColor: colors.onHeaderSecondary,
  };
  const dividerColor = isOnHeader ? colors.headerControl : colors.border;
  const footerStyle = { borderColor: isOverflowing ? dividerColor : colors.transparent };

  function handleHeroScroll({ nativeEvent: { contentOffset } }) {
    setIsScrolled(contentOffset.y > 0);
    setIsPastBackButton(contentOffset.y > PINNED_TITLE_OFFSET);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, fillStyle]}>
      {isFocused && <StatusBar style={hero || isOnHeader || isDark ? 'light' : 'dark'} />}
      {hero ? (
        <View style={[styles.topLayer, headerStyle, { height: OVERSCROLL_HEIGHT }]} />
      ) : (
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
          contentContainerStyle={[styles.scrollContent, fillStyle]}
          refreshControl={
            onRefresh && <PullToRefresh onRefresh={onRefresh} {...heroRefreshProps} />
          }
          onScroll={hero && handleHeroScroll}
          scrollEventThrottle={50}
          {...scrollViewProps}
        >
          {hero}
          <View style={[styles.content, hero && styles.contentBelowHero]}>{children}</View>
        </ScrollView>
      )}
      {isScrolled && <View style={[styles.topLayer, headerStyle, { height: insets.top }]} />}
      {isPastBackButton && title && (
        <View style={[styles.topLayer, headerStyle]}>
          <ScreenHeader title={title} onBack={onBack} color="onHeader" />
        </View>
      )}
      {footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
      {!isTab && <View style={{ height: bottomInset }} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.xs },
  contentBelowHero: { paddingTop: SPACE.lg },
  topLayer: { position: 'absolute', top: 0, left: 0, right: 0 },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
  },
});
