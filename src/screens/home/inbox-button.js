import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';

import { getUnreadMarkQuery } from '../../api/queries/inbox';
import IconButton from '../../components/ui/icon-button';
import { RADIUS, SPACE } from '../../constants/design-tokens';
import { useQuery } from '../../hooks/use-query';
import { useUserId } from '../../hooks/use-runtime';
import { createThemedStyles } from '../../hooks/use-theme-tokens';

export default function InboxButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasUnread = useQuery(getUnreadMarkQuery(useUserId()), { isLive: true }).data?.length > 0;
  return (
    <IconButton
      icon={Bell}
      color="onHeader"
      background="headerControl"
      label={hasUnread ? t`Notifications, some unread` : t`Notifications`}
      onPress={() => navigation.navigate('Inbox')}
    >
      {hasUnread && <View style={styles.mark} />}
    </IconButton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    position: 'absolute',
    top: SPACE.xs,
    right: SPACE.xs,
    width: 14,
    height: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.header,
    backgroundColor: colors.accent,
  },
}));
