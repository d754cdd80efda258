import { t } from '@lingui/core/macro';

import FlexBox from '../../components/ui/flex-box';
import HeroCard from '../../components/ui/hero-card';
import StyledText from '../../components/ui/styled-text';
import { formatXof } from '../../utils/format-values';

/** Returns the three totals of `summary`, each `{ label, value, color }`. */
export function listSummaryTotals({ moneyInXof, moneyOutXof, feesXof }) {
  return [
    { label: t`Money in`, value: formatXof(moneyInXof), color: 'successOnHeader' },
    { label: t`Money out`, value: formatXof(moneyOutXof), color: 'onHeader' },
    { label: t`Fees`, value: formatXof(feesXof), color: 'accent' },
  ];
}

/** A navy card with `children` above the month's money in, money out and fees. */
export default function SummaryCard({ summary, children }) {
  return (
    <HeroCard>
      {children}
      <FlexBox isRow gap="sm" justify="space-between" style={{ flexWrap: 'wrap' }}>
        {listSummaryTotals(summary).map(({ label, value, color }) => (
          <FlexBox key={label} accessible aria-label={`${label}: ${value}`}>
            <StyledText variant="small" color="onHeaderSecondary">
              {label}
            </StyledText>
            <StyledText variant="title" color={color}>
              {value}
            </StyledText>
          </FlexBox>
        ))}
      </FlexBox>
    </HeroCard>
  );
}
