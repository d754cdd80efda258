import { t } from '@lingui/core/macro';
import { parseMobileNumber } from '@tama/functions/domain/mobile-number';
import { useForm } from 'react-hook-form';

import { isConnectionError } from '../../api/errors';
import ErrorNotice from '../../components/error-notice';
import MobileNumberField from '../../components/mobile-number-field';
import SupportButton from '../../components/support-button';
import ActionButton from '../../components/ui/action-button';
import BrandMark from '../../components/ui/brand-mark';
import FlexBox from '../../components/ui/flex-box';
import HeroPanel from '../../components/ui/hero-panel';
import ScreenLayout from '../../components/ui/screen-layout';
import StyledText from '../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../constants/design-tokens';
import { useAction } from '../../hooks/use-action';
import { useRuntime, useSession } from '../../hooks/use-runtime';

// Each language is named in itself, so that its speakers can find it.
const OTHER_LANGUAGES = {
  fr: { language: 'en', label: 'English' },
  en: { language: 'fr', label: 'Français' },
};

function WelcomeHero() {
  const { sessionStore } = useRuntime();
  const { language, label } = OTHER_LANGUAGES[useSession((session) => session.language)];
  return (
    <HeroPanel isRounded>
      <FlexBox isRow gap="md">
        <BrandMark />
        <StyledText variant="display" color="onHeader" style={{ flex: 1 }}>
          Tama
        </StyledText>
        <ActionButton
          isCompact
          variant="onHeader"
          label={label}
          onPress={() => sessionStore.setState({ language })}
          style={{ borderRadius: RADIUS.pill }}
        />
      </FlexBox>
      <StyledText
        variant="display"
        color="onHeader"
        role="heading"
        style={{ marginVertical: SPACE.sm }}
      >
        {t`Your line, your money, your nights out.`}
      </StyledText>
    </HeroPanel>
  );
}

export default function NumberScreen({ navigation }) {
  const { session } = useRuntime();
  const { control, handleSubmit } = useForm({ defaultValues: { number: '' } });
  const request = useAction(async ({ number }) => {
    const { msisdn } = parseMobileNumber(number);
    await session.requestCode(msisdn);
    navigation.navigate('SignInCode', { msisdn });
  });
  const submitForm = handleSubmit(request.run);
  const isRetry = request.error && isConnectionError(request.error);

  return (
    <ScreenLayout
      variant="form"
      hero={<WelcomeHero />}
      footer={
        <ActionButton
          label={isRetry ? t`Try again` : t`Get the code`}
          isLoading={request.isRunning}
          onPress={submitForm}
        />
      }
    >
      <MobileNumberField
        control={control}
        name="number"
        label={t`Your mobile number`}
        hint={t`We will send you a code by SMS.`}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={request.error} />
      <FlexBox align="flex-start">
        <SupportButton variant="link" label={t`Lost your phone? Contact support`} />
      </FlexBox>
    </ScreenLayout>
  );
}
