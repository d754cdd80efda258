import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import ConnectionNotice from '../../components/connection-notice';
import FormTextField from '../../components/form-text-field';
import ActionButton from '../../components/ui/action-button';
import ScreenLayout from '../../components/ui/screen-layout';
import { useAction } from '../../hooks/use-action';
import { useIsOnline } from '../../hooks/use-runtime';
import { getErrorMessage } from '../../utils/error-messages';

/**
 * A whole screen that asks for one identifier, between `header` and `children`. The result of
 * `parseText(text)`, a domain parser, goes to `fetchRecord`, and what that resolves to goes to
 * `onFound`. A failure shows below the field. `field` holds the props of the TextField.
 */
export default function ReferenceForm({
  title,
  header,
  field,
  parseText,
  fetchRecord,
  onFound,
  children,
}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { reference: '' } });

  function validateText(text) {
    const result = parseText(text);
    return result.ok || getErrorMessage(result);
  }

  const lookup = useAction(({ reference }) =>
    fetchRecord(parseText(reference)).then(
      (record) => navigation.isFocused() && onFound(record),
      (error) => setError('reference', { message: getErrorMessage(error) }),
    ),
  );
  const submitForm = handleSubmit(lookup.run);

  const footer = (
    <ActionButton
      label={t`Continue`}
      isDisabled={!isOnline}
      isLoading={lookup.isRunning}
      onPress={submitForm}
    />
  );
  return (
    <ScreenLayout variant="form" title={title} footer={footer}>
      <ConnectionNotice />
      {header}
      <FormTextField
        control={control}
        name="reference"
        validate={validateText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={64}
        onSubmitEditing={() => isOnline && submitForm()}
        {...field}
      />
      {children}
    </ScreenLayout>
  );
}
