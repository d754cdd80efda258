import { t } from '@lingui/core/macro';
import { getMonthInterval, getMonthKey } from '@tama/functions/domain/months';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import FlexBox from '../../components/ui/flex-box';
import IconButton from '../../components/ui/icon-button';
import StyledText from '../../components/ui/styled-text';
import { RADIUS } from '../../constants/design-tokens';
import { useUser } from '../../hooks/use-account';
import { useRuntime } from '../../hooks/use-runtime';
import { createThemedStyles } from '../../hooks/use-theme-tokens';
import { formatMonth } from './summary-labels';

/** Selects a `YYYY-MM` month between the creation of the account and today. */
export default function MonthPicker({ month, onChange, isDisabled }) {
  const styles = useStyles();
  const { clock } = useRuntime();
  const accountCreatedAt = useUser()?.createdAt;
  const { startAt, endAt } = getMonthInterval(month);
  return (
    <FlexBox isRow style={styles.picker}>
      <IconButton
        icon={ChevronLeft}
        color="primary"
        label={t`Previous month`}
        isDisabled={isDisabled || startAt <= accountCreatedAt}
        onPress={() => onChange(getMonthKey(startAt - 1))}
      />
      <StyledText variant="bodyStrong" align="center" aria-live="polite" style={styles.month}>
        {formatMonth(month)}
      </StyledText>
      <IconButton
        icon={ChevronRight}
        color="primary"
        label={t`Next month`}
        isDisabled={isDisabled || endAt > clock.now()}
        onPress={() => onChange(getMonthKey(endAt))}
      />
    </FlexBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  month: { flex: 1 },
}));
