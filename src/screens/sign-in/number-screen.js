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
import NoticeBanner from '../../components/ui/notice-banner';
import ScreenLayout from '../../components/ui/screen-layout';
import StyledText from '../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../constants/design-tokens';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { useAction } from '../../hooks/use-action';
import { useRuntime, useSession } from '../../hooks/use-runtime';

function WelcomeHero() {
  const { session } = useRuntime();
  const otherLanguage = useSession(({ language }) => (language === 'fr' ? 'en' : 'fr'));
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
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => session.setLanguage(otherLanguage)}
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
  const wasRevoked = useSession((state) => state.wasRevoked);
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
      {wasRevoked && <NoticeBanner>{t`Your session has ended. Sign in again.`}</NoticeBanner>}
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
