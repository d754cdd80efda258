import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import CatalogImage from '../../components/catalog-image';
import IconButton from '../../components/ui/icon-button';
import { SPACE, TOUCH_TARGET } from '../../constants/design-tokens';
import { useThemeTokens } from '../../hooks/use-theme-tokens';

const HEIGHT_RATIO = 0.56;
const MAX_HEIGHT = 320;

/** Artwork with a back button, for ScreenLayout's `hero`. A shade keeps the status bar legible. */
export default function ArtworkHero({ imageUrl, icon }) {
  const navigation = useNavigation();
  const { colors } = useThemeTokens();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const gradientId = useId();
  const height = top + Math.min(width * HEIGHT_RATIO, MAX_HEIGHT);
  return (
    <CatalogImage imageUrl={imageUrl} icon={icon} style={{ height, paddingTop: top }}>
      <Svg width={width} height={top + TOUCH_TARGET} aria-hidden style={styles.shade}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.header} stopOpacity={0.65} />
            <Stop offset="1" stopColor={colors.header} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.backButton}>
        <IconButton
          icon={ChevronLeft}
          label={t`Back`}
          color="onHeader"
          background="header"
          onPress={navigation.goBack}
        />
      </View>
    </CatalogImage>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', top: 0, left: 0 },
  backButton: { paddingTop: SPACE.xs, paddingLeft: SPACE.md },
});
