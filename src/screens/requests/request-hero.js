import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AmountText from '../../components/ui/amount-text';
import ContactAvatar from '../../components/ui/contact-avatar';
import FlexBox from '../../components/ui/flex-box';
import HeroPanel from '../../components/ui/hero-panel';
import IconButton from '../../components/ui/icon-button';
import StyledText from '../../components/ui/styled-text';
import { SPACE } from '../../constants/design-tokens';

function getHeading({ name, isPayer, isReturn, state }) {
  if (!isPayer) return isReturn ? t`You asked ${name} to return` : t`You asked ${name} for`;
  if (state !== 'open') return t`Request from ${name}`;
  return isReturn ? t`${name} asks you to return` : t`${name} asks you for`;
}

/** Who asks whom for `amountXof`. `description` is a result of describeMoneyRequest. */
export default function RequestHero({ description, amountXof }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <HeroPanel isCentered overlap={36}>
      <View style={{ position: 'absolute', top: top + SPACE.xs, left: SPACE.xs, zIndex: 1 }}>
        <IconButton
          icon={ChevronLeft}
          color="onHeader"
          label={t`Back`}
          onPress={navigation.goBack}
        />
      </View>
      <View style={{ marginTop: SPACE.lg }}>
        <ContactAvatar name={description.name} size={64} background="accent" color="onAccent" />
      </View>
      <FlexBox align="center">
        <StyledText variant="bodyStrong" color="onHeader" align="center" role="heading">
          {getHeading(description)}
        </StyledText>
        <AmountText amountXof={amountXof} color="onHeader" />
      </FlexBox>
    </HeroPanel>
  );
}
