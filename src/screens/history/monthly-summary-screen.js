import { t } from '@lingui/core/macro';
import { getMonthKey } from '@tama/functions/domain/months';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Clock from 'lucide-react-native/icons/clock';
import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';

import ConnectionNotice from '../../components/connection-notice';
import QueryContent from '../../components/query-content';
import ActionButton from '../../components/ui/action-button';
import FlexBox from '../../components/ui/flex-box';
import NoticeBanner from '../../components/ui/notice-banner';
import ScreenLayout from '../../components/ui/screen-layout';
import SkeletonBlock from '../../components/ui/skeleton-block';
import StyledText from '../../components/ui/styled-text';
import { RADIUS } from '../../constants/design-tokens';
import { useIsOnline, useRuntime } from '../../hooks/use-runtime';
import { formatXof } from '../../utils/format-values';
import CategoryChart from './category-chart';
import MonthPicker from './month-picker';
import StatementSheet from './statement-sheet';
import SummaryCard from './summary-card';
import { formatSignedXof } from './summary-labels';
import { useMonthlySummary } from './use-monthly-summary';

function SummarySkeleton() {
  return (
    <FlexBox gap="lg" accessible role="progressbar" aria-label={t`Loading`}>
      <SkeletonBlock height={150} radius={RADIUS.card} />
      <SkeletonBlock height={320} radius={RADIUS.card} />
    </FlexBox>
  );
}

function SummaryContent({ summary }) {
  const pending = formatXof(summary.pendingXof);
  return (
    <>
      <SummaryCard summary={summary}>
        <FlexBox>
          <StyledText variant="small" color="onHeaderSecondary">
            {t`Change in your balance`}
          </StyledText>
          <StyledText variant="hero" color="onHeader" numberOfLines={1} adjustsFontSizeToFit>
            {formatSignedXof(summary.netXof)}
          </StyledText>
        </FlexBox>
      </SummaryCard>
      {summary.pendingXof > 0 && (
        <NoticeBanner tone="warning" icon={Clock} title={t`${pending} pending.`}>
          {t`It will count as money out once it is confirmed.`}
        </NoticeBanner>
      )}
      <CategoryChart
        title={t`Where your money went`}
        totalXof={summary.moneyOutXof}
        amountsByKind={summary.outByKind}
      />
      <CategoryChart
        title={t`Where it came from`}
        totalXof={summary.moneyInXof}
        amountsByKind={summary.inByKind}
      />
      <StyledText variant="small" color="textSecondary" align="center">
        {t`Only your wallet is counted, not what you paid with airtime or by card.`}
      </StyledText>
    </>
  );
}

export default function MonthlySummaryScreen() {
  const { clock } = useRuntime();
  const isOnline = useIsOnline();
  const [month, setMonth] = useState(() => getMonthKey(clock.now()));
  const [isStatementOpen, setIsStatementOpen] = useState(false);
  const query = useMonthlySummary(month);

  const emptyMonth = {
    icon: ChartPie,
    title: t`Nothing this month`,
    message: t`No money entered or left your wallet. Choose another month above.`,
  };
  const footer = (
    <ActionButton
      icon={FileDown}
      label={t`Get a statement`}
      isDisabled={!isOnline}
      onPress={() => setIsStatementOpen(true)}
    />
  );
  return (
    <ScreenLayout title={t`Monthly summary`} footer={footer} onRefresh={query.refresh}>
      <MonthPicker month={month} onChange={setMonth} />
      {query.data !== undefined && <ConnectionNotice queries={[query]} />}
      <QueryContent query={query} skeleton={<SummarySkeleton />} empty={emptyMonth}>
        {(summary) => <SummaryContent summary={summary} />}
      </QueryContent>
      {isStatementOpen && (
        <StatementSheet initialMonth={month} onClose={() => setIsStatementOpen(false)} />
      )}
    </ScreenLayout>
  );
}
