import { plural, t } from '@lingui/core/macro';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import FlexBox from '../../../components/ui/flex-box';
import IconBadge from '../../../components/ui/icon-badge';
import PressableArea from '../../../components/ui/pressable-area';
import SectionTitle from '../../../components/ui/section-title';
import StyledText from '../../../components/ui/styled-text';
import SurfaceCard from '../../../components/ui/surface-card';
import ThemedIcon from '../../../components/ui/themed-icon';
import { SPACE, TOUCH_TARGET } from '../../../constants/design-tokens';
import { localizeText } from '../../../utils/format-values';

function IngredientRow({ name }) {
  const [isChecked, setIsChecked] = useState(false);
  return (
    <PressableArea
      role="checkbox"
      aria-checked={isChecked}
      label={name}
      onPress={() => setIsChecked(!isChecked)}
      style={styles.ingredient}
    >
      <ThemedIcon
        icon={isChecked ? CircleCheck : Circle}
        color={isChecked ? 'success' : 'inputBorder'}
      />
      <StyledText
        color={isChecked ? 'textSecondary' : 'text'}
        style={[styles.text, isChecked && styles.checkedText]}
      >
        {name}
      </StyledText>
    </PressableArea>
  );
}

/** The ingredients of `recipe`, which can be ticked off, and its numbered steps. */
export default function RecipeGuide({ recipe: { servingCount, ingredients, steps } }) {
  return (
    <>
      <SectionTitle
        title={plural(servingCount, {
          one: 'Ingredients for # person',
          other: 'Ingredients for # people',
        })}
      />
      <SurfaceCard isList>
        {ingredients.map((ingredient, index) => (
          <IngredientRow key={index} name={localizeText(ingredient)} />
        ))}
      </SurfaceCard>
      <SectionTitle title={t`Method`} />
      {steps.map((step, index) => (
        <FlexBox key={index} isRow gap="md" align="flex-start" accessible>
          <IconBadge size={28} background="accent">
            <StyledText variant="smallStrong" color="onAccent" allowFontScaling={false}>
              {index + 1}
            </StyledText>
          </IconBadge>
          <StyledText style={[styles.text, styles.step]}>{localizeText(step)}</StyledText>
        </FlexBox>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  ingredient: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1 },
  checkedText: { textDecorationLine: 'line-through' },
  step: { lineHeight: 24 },
});
