import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../hooks/use-theme-tokens';
import SoundRings from './ui/sound-rings';
import ThemedIcon from './ui/themed-icon';

/** Catalog artwork under `children`. The brand's rings and `icon` show until it loads, or if it fails. */
export default function CatalogImage({ imageUrl, icon, contentPosition, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.fallback]}>
        <SoundRings size={220} />
        {icon && <ThemedIcon icon={icon} color="accent" size={28} />}
      </View>
      <Image
        source={imageUrl}
        recyclingKey={imageUrl}
        contentFit="cover"
        contentPosition={contentPosition}
        alt=""
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.header },
  fallback: { alignItems: 'center', justifyContent: 'center' },
}));
