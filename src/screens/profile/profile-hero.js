import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import ContactAvatar from '../../components/ui/contact-avatar';
import FlexBox from '../../components/ui/flex-box';
import HeroPanel from '../../components/ui/hero-panel';
import IconButton from '../../components/ui/icon-button';
import StyledText from '../../components/ui/styled-text';
import { SPACE } from '../../constants/design-tokens';

export default function ProfileHero({ user }) {
  const navigation = useNavigation();
  return (
    <HeroPanel isRounded>
      <FlexBox isRow style={{ marginLeft: -SPACE.md, marginVertical: -SPACE.xs }}>
        <IconButton
          icon={ChevronLeft}
          label={t`Back`}
          color="onHeader"
          onPress={navigation.goBack}
        />
        <StyledText variant="title" color="onHeader" role="heading">{t`Profile`}</StyledText>
      </FlexBox>
      {user && (
        <FlexBox isRow gap="lg" style={{ marginBottom: SPACE.xs }}>
          <ContactAvatar name={user.displayName} size={60} background="accent" color="onAccent" />
          <FlexBox isFlexible>
            <StyledText variant="heading" color="onHeader" numberOfLines={2}>
              {user.displayName || t`My account`}
            </StyledText>
            <StyledText color="onHeaderSecondary">{formatMobileNumber(user.msisdn)}</StyledText>
          </FlexBox>
        </FlexBox>
      )}
    </HeroPanel>
  );
}
