import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/design-tokens';
import ContactAvatar from '../ui/contact-avatar';
import PressableArea from '../ui/pressable-area';
import StyledText from '../ui/styled-text';

const AVATAR_TONES = ['rose', 'primary', 'success', 'warning'];

export default function FavoriteStrip({ contacts, onSelect }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {contacts.map(({ name, msisdn }, index) => (
        <PressableArea
          key={msisdn}
          label={name}
          onPress={() => onSelect({ name, msisdn })}
          style={styles.item}
        >
          <ContactAvatar name={name} size={56} tone={AVATAR_TONES[index % AVATAR_TONES.length]} />
          <StyledText variant="captionStrong" numberOfLines={1}>
            {name}
          </StyledText>
        </PressableArea>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  content: { paddingHorizontal: SPACE.sm },
  item: { width: 80, alignItems: 'center', gap: 6, paddingHorizontal: SPACE.xs },
});
