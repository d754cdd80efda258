import { t } from '@lingui/core/macro';
import { MIN_TRANSFER_XOF } from '@tama/functions/domain/fees';
import { useController, useForm } from 'react-hook-form';

import { useIsOnline } from '../hooks/use-runtime';
import { getErrorMessage } from '../utils/error-messages';
import { formatInteger } from '../utils/format-values';
import AmountField from './amount-field';
import ConnectionNotice from './connection-notice';
import ActionButton from './ui/action-button';
import ChoicePills from './ui/choice-pills';
import ScreenLayout from './ui/screen-layout';
import StyledText from './ui/styled-text';

/**
 * A whole screen that asks for an amount, below its `children`.
 * - `presets`: amounts, or `{ value, label }`.
 * - `findError(amountXof)`: a message that blocks the amount, shown as it is typed.
 * - `getNote(amountXof)` and `getSubmitLabel(amountXof)`: text that follows the amount, which can be null.
 */
export default function AmountForm({
  title = t`Amount`,
  headerAction,
  initialAmountXof = null,
  minXof = MIN_TRANSFER_XOF,
  presets = [],
  findError = () => null,
  getNote = () => null,
  getSubmitLabel = () => t`Continue`,
  isDisabled,
  isLoading,
  onSubmit,
  children,
}) {
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm({ defaultValues: { amountXof: initialAmountXof } });
  const minimumMessage = getErrorMessage({ reason: 'AMOUNT_BELOW_MINIMUM', details: { minXof } });
  const { field, fieldState } = useController({
    control,
    name: 'amountXof',
    rules: { min: { value: minXof, message: minimumMessage } },
  });
  const amountXof = field.value;
  const liveError = amountXof ? findError(amountXof) : null;
  const options = presets.map((preset) =>
    preset.label ? preset : { value: preset, label: formatInteger(preset) },
  );

  const footer = (
    <>
      {options.length > 0 && (
        <ChoicePills
          justify="center"
          options={options}
          value={amountXof}
          onChange={field.onChange}
        />
      )}
      <ActionButton
        label={getSubmitLabel(amountXof)}
        isDisabled={!amountXof || Boolean(liveError) || !isOnline || isDisabled}
        isLoading={isLoading}
        onPress={handleSubmit((values) => onSubmit(values.amountXof))}
        style={{ marginTop: 4 }}
      />
    </>
  );
  return (
    <ScreenLayout variant="form" title={title} headerAction={headerAction} footer={footer}>
      <ConnectionNotice />
      {children}
      <AmountField
        value={amountXof}
        onChange={field.onChange}
        errorMessage={liveError ?? fieldState.error?.message}
      >
        <StyledText variant="small" color="textSecondary" align="center">
          {getNote(amountXof)}
        </StyledText>
      </AmountField>
    </ScreenLayout>
  );
}
