import { t } from '@lingui/core/macro';
import { COMMUNES, getDeliveryFee } from '@tama/functions/domain/delivery';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import BottomSheet from '../../../components/ui/bottom-sheet';
import FlexBox from '../../../components/ui/flex-box';
import ListRow from '../../../components/ui/list-row';
import PressableArea from '../../../components/ui/pressable-area';
import StyledText from '../../../components/ui/styled-text';
import SurfaceCard from '../../../components/ui/surface-card';
import ThemedIcon from '../../../components/ui/themed-icon';
import { BUTTON_HEIGHT, RADIUS, SPACE, TOUCH_TARGET } from '../../../constants/design-tokens';
import { createThemedStyles } from '../../../hooks/use-theme-tokens';
import { formatDeliveryFee } from './order-labels';

function CommuneOption({ commune, feeXof, isSelected, onSelect }) {
  const fee = formatDeliveryFee(feeXof);
  return (
    <ListRow
      role="radio"
      title={commune}
      label={`${commune}, ${fee}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={{ minHeight: TOUCH_TARGET }}
      trailing={
        <FlexBox isRow gap="sm">
          {isSelected && <ThemedIcon icon={Check} size={18} />}
          <StyledText color="textSecondary">{fee}</StyledText>
        </FlexBox>
      }
    />
  );
}

/** The `commune` field of a react-hook-form `control`. Its list shows the fees for `subtotalXof`. */
export default function CommuneField({ control, validate, subtotalXof }) {
  const styles = useStyles();
  const [isListShown, setIsListShown] = useState(false);
  const { field, fieldState } = useController({ control, name: 'commune', rules: { validate } });
  const text = field.value || t`Choose a commune`;

  function showList() {
    Keyboard.dismiss();
    setIsListShown(true);
  }
  function selectCommune(commune) {
    field.onChange(commune);
    setIsListShown(false);
  }

  return (
    <FlexBox gap="sm">
      <StyledText variant="bodyStrong">{t`Commune`}</StyledText>
      <PressableArea
        label={`${t`Commune`}, ${text}`}
        onPress={showList}
        style={[styles.field, fieldState.error && styles.invalid]}
      >
        <StyledText
          variant={field.value ? 'title' : 'body'}
          color={field.value ? 'text' : 'textSecondary'}
        >
          {text}
        </StyledText>
        <ThemedIcon icon={ChevronDown} color="textSecondary" />
      </PressableArea>
      {fieldState.error && (
        <StyledText variant="small" color="error" aria-live="polite">
          {fieldState.error.message}
        </StyledText>
      )}
      {isListShown && (
        <BottomSheet title={t`Communes and delivery fees`} onClose={() => setIsListShown(false)}>
          <SurfaceCard isList role="radiogroup">
            {COMMUNES.map((commune) => (
              <CommuneOption
                key={commune}
                commune={commune}
                feeXof={getDeliveryFee(commune, subtotalXof)}
                isSelected={commune === field.value}
                onSelect={() => selectCommune(commune)}
              />
            ))}
          </SurfaceCard>
        </BottomSheet>
      )}
    </FlexBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  invalid: { borderColor: colors.error },
}));
