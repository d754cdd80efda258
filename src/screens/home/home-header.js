import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';

import ContactAvatar from '../../components/ui/contact-avatar';
import FlexBox from '../../components/ui/flex-box';
import HeroPanel from '../../components/ui/hero-panel';
import IconButton from '../../components/ui/icon-button';
import PressableArea from '../../components/ui/pressable-area';
import StyledText from '../../components/ui/styled-text';
import { SPACE, TOUCH_TARGET } from '../../constants/design-tokens';
import { useUser } from '../../hooks/use-account';
import { useSession } from '../../hooks/use-runtime';
import { getGivenName } from '../../utils/format-values';
import InboxButton from './inbox-button';

/** The navy header of the three tabs. Other props go to HeroPanel. */
export default function HomeHeader({ children, ...panelProps }) {
  const navigation = useNavigation();
  const msisdn = useSession((session) => session.msisdn);
  const displayName = useUser()?.displayName ?? '';
  const givenName = getGivenName(displayName);

  return (
    <HeroPanel {...panelProps}>
      <FlexBox isRow style={styles.row}>
        <PressableArea
          label={t`Profile`}
          onPress={() => navigation.navigate('Profile')}
          style={styles.profile}
        >
          <ContactAvatar name={displayName} background="accent" color="onAccent" />
          <FlexBox isFlexible>
            <StyledText variant="bodyStrong" color="onHeader" numberOfLines={1}>
              {t`Hello ${givenName}`}
            </StyledText>
            <StyledText variant="small" color="onHeaderSecondary">
              {msisdn && formatMobileNumber(msisdn)}
            </StyledText>
          </FlexBox>
        </PressableArea>
        <IconButton
          icon={Search}
          color="onHeader"
          background="headerControl"
          label={t`Search`}
          onPress={() => navigation.navigate('Search')}
        />
        <InboxButton />
      </FlexBox>
      {children}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACE.xs },
  profile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TOUCH_TARGET,
  },
});
