import { t } from '@lingui/core/macro';
import { MIN_TRANSFER_XOF } from '@tama/functions/domain/fees';
import { useController, useForm } from 'react-hook-form';

import AmountField from '../../components/amount-field';
import ActionButton from '../../components/ui/action-button';
import BottomSheet from '../../components/ui/bottom-sheet';
import StyledText from '../../components/ui/styled-text';
import { getErrorMessage } from '../../utils/error-messages';
import { findExcessError } from './requested-amount';

function validateAmount(amountXof) {
  if (amountXof < MIN_TRANSFER_XOF) return getErrorMessage({ reason: 'AMOUNT_BELOW_MINIMUM' });
  return findExcessError(amountXof) ?? true;
}

/** Edits the amount in the personal code. `onSave` receives null when the user removes it. */
export default function CodeAmountSheet({ amountXof, onSave, onClose }) {
  const { control, handleSubmit } = useForm({ defaultValues: { amountXof } });
  const { field, fieldState } = useController({
    control,
    name: 'amountXof',
    rules: { validate: validateAmount },
  });
  const footer = (
    <>
      {amountXof && (
        <ActionButton variant="link" label={t`Remove the amount`} onPress={() => onSave(null)} />
      )}
      <ActionButton
        label={t`Show the code`}
        isDisabled={!field.value}
        onPress={handleSubmit((values) => onSave(values.amountXof))}
      />
    </>
  );
  return (
    <BottomSheet title={t`Amount to receive`} onClose={onClose} footer={footer}>
      <AmountField
        value={field.value}
        onChange={field.onChange}
        errorMessage={fieldState.error?.message}
      >
        <StyledText variant="small" color="textSecondary" align="center">
          {t`It is filled in for whoever scans your code.`}
        </StyledText>
      </AmountField>
    </BottomSheet>
  );
}
