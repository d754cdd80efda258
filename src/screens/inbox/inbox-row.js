import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import FlexBox from '../../components/ui/flex-box';
import IconBadge from '../../components/ui/icon-badge';
import ListRow from '../../components/ui/list-row';
import StyledText from '../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../constants/design-tokens';
import { createThemedStyles } from '../../hooks/use-theme-tokens';
import { formatTime } from '../../utils/format-dates';
import { describeInboxItem } from './describe-inbox-item';

/** A notification that opens its subject, and calls `onRead(notification)` if it was unread. */
export default function InboxRow({ notification, onRead }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isRead, createdAt } = notification;
  const { icon, tone, title, text, route } = describeInboxItem(notification);
  const time = formatTime(createdAt);

  function openSubject() {
    if (!isRead) onRead(notification);
    if (route) navigation.navigate(...route);
  }
  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} />}
      title={title}
      subtitle={text}
      label={[!isRead && t`Unread`, title, text, time].filter(Boolean).join(', ')}
      onPress={openSubject}
      style={styles.row}
      trailing={
        <FlexBox align="flex-end" gap="sm" style={styles.trailing}>
          <StyledText
            variant={isRead ? 'caption' : 'captionStrong'}
            color={isRead ? 'textSecondary' : 'primary'}
          >
            {time}
          </StyledText>
          {!isRead && <View style={styles.unreadMark} />}
        </FlexBox>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'flex-start', paddingVertical: SPACE.md },
  trailing: { paddingTop: 3 },
  unreadMark: { width: 10, height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
