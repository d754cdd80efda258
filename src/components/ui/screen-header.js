import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/design-tokens';
import FlexBox from './flex-box';
import IconButton from './icon-button';
import StyledText from './styled-text';

/** The back button, `title` and an optional `action` element, below the status bar. */
export default function ScreenHeader({ title, action, color = 'text', onBack }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <FlexBox isRow style={[styles.header, { paddingTop: insets.top + SPACE.xs }]}>
      <IconButton
        icon={ChevronLeft}
        label={t`Back`}
        color={color}
        onPress={onBack ?? navigation.goBack}
      />
      <StyledText
        variant="title"
        color={color}
        role={title ? 'heading' : undefined}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </StyledText>
      {action}
    </FlexBox>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACE.xs, paddingRight: SPACE.sm, paddingBottom: SPACE.xs },
  title: { flex: 1 },
});
