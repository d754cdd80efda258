import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../hooks/use-theme-tokens';
import SoundRings from './ui/sound-rings';
import ThemedIcon from './ui/themed-icon';

/** Catalog artwork under `children`. The brand's rings and `icon` show until it loads, or if it fails. */
export default function CatalogImage({ imageUrl, icon, contentPosition, style, children }) {
  const styles = useStyles();
  // Left under loaded artwork, the dark fallback shows as a fringe at rounded corners.
  const [loadedUrl, setLoadedUrl] = useState(null);
  const isLoaded = Boolean(imageUrl) && loadedUrl === imageUrl;
  return (
    <View style={[styles.frame, style]}>
      {!isLoaded && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.fallback]}>
          <SoundRings size={220} />
          {icon && <ThemedIcon icon={icon} color="accent" size={28} />}
        </View>
      )}
      <Image
        source={imageUrl}
        recyclingKey={imageUrl}
        contentFit="cover"
        contentPosition={contentPosition}
        alt=""
        onLoad={() => setLoadedUrl(imageUrl)}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden' },
  fallback: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.header },
}));
