import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/design-tokens';

/** A scrolling row of cards that extends to the edges of the screen. */
export default function CardRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
});
