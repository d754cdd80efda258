import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { EMPTY_MONTHLY_SUMMARY } from '@tama/functions/domain/statements';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import FlexBox from '../../components/ui/flex-box';
import PressableArea from '../../components/ui/pressable-area';
import SkeletonBlock from '../../components/ui/skeleton-block';
import StyledText from '../../components/ui/styled-text';
import ThemedIcon from '../../components/ui/themed-icon';
import { RADIUS } from '../../constants/design-tokens';
import { useIsOnline } from '../../hooks/use-runtime';
import SummaryCard, { listSummaryTotals } from './summary-card';
import { formatMonth } from './summary-labels';
import { useMonthlySummary } from './use-monthly-summary';

const CARD_HEIGHT = 106;

/** The totals of `month` at the top of History. It opens the monthly summary. */
export default function SummaryPreview({ month }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data, error } = useMonthlySummary(month);
  if (data === undefined) {
    return isOnline && !error && <SkeletonBlock height={CARD_HEIGHT} radius={RADIUS.card} />;
  }

  const summary = data ?? EMPTY_MONTHLY_SUMMARY;
  const totals = listSummaryTotals(summary).map(({ label, value }) => `${label} ${value}`);
  return (
    <PressableArea
      label={[t`Monthly summary`, ...totals].join(', ')}
      onPress={() => navigation.navigate('MonthlySummary')}
    >
      <SummaryCard summary={summary}>
        <FlexBox isRow gap="xs">
          <StyledText variant="bodyStrong" color="onHeader" style={{ flex: 1 }}>
            {formatMonth(month)}
          </StyledText>
          <StyledText variant="smallStrong" color="onHeader">{t`See the summary`}</StyledText>
          <ThemedIcon icon={ChevronRight} color="onHeader" size={16} />
        </FlexBox>
      </SummaryCard>
    </PressableArea>
  );
}
