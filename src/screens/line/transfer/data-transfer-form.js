import { t } from '@lingui/core/macro';
import { MIN_DATA_TRANSFER_MB } from '@tama/functions/domain/line-amounts';
import { useController, useForm } from 'react-hook-form';

import AmountField from '../../../components/amount-field';
import ConnectionNotice from '../../../components/connection-notice';
import ActionButton from '../../../components/ui/action-button';
import ChoicePills from '../../../components/ui/choice-pills';
import ScreenLayout from '../../../components/ui/screen-layout';
import StyledText from '../../../components/ui/styled-text';
import { SPACE } from '../../../constants/design-tokens';
import { useIsOnline } from '../../../hooks/use-runtime';
import { getErrorMessage } from '../../../utils/error-messages';
import { formatDataVolume } from '../../../utils/format-values';

const PRESET_VOLUMES_MB = [100, 500, 1000, 2000];

function findShortfallMessage(dataMb, availableMb) {
  if (availableMb === null || dataMb <= availableMb) return null;
  const details = { missingMb: dataMb - availableMb };
  return getErrorMessage({ reason: 'INSUFFICIENT_DATA', details });
}

function describeAvailableData(availableMb) {
  if (availableMb === null) return null;
  const volume = formatDataVolume(availableMb);
  return t`Your data: ${volume}`;
}

/**
 * A whole screen that asks for megabytes, below its `children`. `availableMb` is null if it is
 * unknown. Other props go to ScreenLayout.
 */
export default function DataTransferForm({ availableMb, onSubmit, children, ...layoutProps }) {
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm({ defaultValues: { dataMb: null } });
  const minimumMessage = getErrorMessage({ reason: 'DATA_BELOW_MINIMUM' });
  const { field, fieldState } = useController({
    control,
    name: 'dataMb',
    rules: { min: { value: MIN_DATA_TRANSFER_MB, message: minimumMessage } },
  });
  const shortfallMessage = findShortfallMessage(field.value, availableMb);
  const presets = PRESET_VOLUMES_MB.map((value) => ({ value, label: formatDataVolume(value) }));
  const unit = {
    symbol: t`MB`,
    label: t`Volume in megabytes`,
    invalidMessage: t`Enter whole megabytes, such as 500.`,
  };

  const footer = (
    <>
      <ChoicePills
        justify="center"
        options={presets}
        value={field.value}
        onChange={field.onChange}
      />
      <ActionButton
        label={t`Continue`}
        isDisabled={!field.value || Boolean(shortfallMessage) || !isOnline}
        onPress={handleSubmit(({ dataMb }) => onSubmit(dataMb))}
        style={{ marginTop: SPACE.xs }}
      />
    </>
  );
  return (
    <ScreenLayout variant="form" footer={footer} {...layoutProps}>
      <ConnectionNotice />
      {children}
      <AmountField
        unit={unit}
        value={field.value}
        onChange={field.onChange}
        errorMessage={shortfallMessage ?? fieldState.error?.message}
      >
        <StyledText variant="small" color="textSecondary" align="center">
          {describeAvailableData(availableMb)}
        </StyledText>
      </AmountField>
    </ScreenLayout>
  );
}
