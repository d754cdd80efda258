import { parseMobileNumber } from '@tama/functions/domain/mobile-number';
import { useController } from 'react-hook-form';

import { getErrorMessage } from '../utils/error-messages';
import { maskMobileNumber } from '../utils/number-mask';
import StyledText from './ui/styled-text';
import TextField from './ui/text-field';

function validateNumber(text) {
  const result = parseMobileNumber(text);
  return result.ok || getErrorMessage(result);
}

/** The masked and validated number field `name` of a react-hook-form `control`. */
export default function MobileNumberField({ control, name, ...fieldProps }) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateNumber },
  });
  return (
    <TextField
      value={field.value}
      onChangeText={(text) => field.onChange(maskMobileNumber(text))}
      errorMessage={fieldState.error?.message}
      keyboardType="phone-pad"
      autoComplete="tel"
      maxLength={64}
      leading={
        <StyledText variant="title" color="textSecondary">
          +225
        </StyledText>
      }
      {...fieldProps}
    />
  );
}
