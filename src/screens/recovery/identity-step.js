import { t } from '@lingui/core/macro';
import {
  isValidIdentityNumber,
  MAX_IDENTITY_TEXT_LENGTH,
} from '@tama/functions/domain/identity-number';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useForm } from 'react-hook-form';

import ConnectionNotice from '../../components/connection-notice';
import ErrorNotice from '../../components/error-notice';
import FormTextField from '../../components/form-text-field';
import ActionButton from '../../components/ui/action-button';
import FlexBox from '../../components/ui/flex-box';
import IconBadge from '../../components/ui/icon-badge';
import ListRow from '../../components/ui/list-row';
import ScreenLayout from '../../components/ui/screen-layout';
import SectionTitle from '../../components/ui/section-title';
import StyledText from '../../components/ui/styled-text';
import SurfaceCard from '../../components/ui/surface-card';
import { useAction } from '../../hooks/use-action';
import { useIsOnline } from '../../hooks/use-runtime';
import { getErrorMessage } from '../../utils/error-messages';

function validateIdentityNumber(text) {
  return isValidIdentityNumber(text) || getErrorMessage({ reason: 'INVALID_IDENTITY_NUMBER' });
}

function NextSteps() {
  return (
    <>
      <SectionTitle title={t`After that`} />
      <SurfaceCard isList>
        <ListRow leading={<IconBadge icon={KeyRound} />} title={t`Choose your new PIN`} />
        <ListRow
          leading={<IconBadge icon={MessageSquareText} />}
          title={t`Confirm with an SMS code`}
        />
        <ListRow
          leading={<IconBadge icon={Hourglass} tone="warning" />}
          title={t`Wait 24 hours`}
          subtitle={t`This delay protects your money if your SIM card is stolen.`}
        />
      </SurfaceCard>
    </>
  );
}

/** Asks for the identity document number. `refusal` is the server's answer to the previous one. */
export default function IdentityStep({ initialNumber, refusal, onSubmit }) {
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm({ defaultValues: { identityNumber: initialNumber } });
  const submission = useAction(({ identityNumber }) => onSubmit(identityNumber));
  const submitForm = handleSubmit(submission.run);

  const footer = (
    <ActionButton
      label={t`Continue`}
      isDisabled={!isOnline}
      isLoading={submission.isRunning}
      onPress={submitForm}
    />
  );
  return (
    <ScreenLayout variant="form" title={t`PIN reset`} footer={footer}>
      <ConnectionNotice />
      <StyledText color="textSecondary">
        {t`To show that it is you, enter the number of the document used to register your SIM card.`}
      </StyledText>
      <FlexBox gap="sm">
        <FormTextField
          control={control}
          name="identityNumber"
          label={t`Identity document number`}
          hint={t`National identity card, passport or residence card.`}
          validate={validateIdentityNumber}
          maxLength={MAX_IDENTITY_TEXT_LENGTH}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={isOnline ? submitForm : undefined}
        />
        <ErrorNotice error={submission.error ?? refusal} />
      </FlexBox>
      <NextSteps />
    </ScreenLayout>
  );
}
