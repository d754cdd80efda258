import { plural, t } from '@lingui/core/macro';
import { recommendPass } from '@tama/functions/domain/pass-recommendation';
import { USAGE_PERIOD_DAYS } from '@tama/functions/domain/usage';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';

import { getPassesQuery } from '../../../api/queries/line';
import DayGroupedList from '../../../components/day-grouped-list';
import ChoicePills from '../../../components/ui/choice-pills';
import ScreenLayout from '../../../components/ui/screen-layout';
import { useIsOperatorLine } from '../../../hooks/use-account';
import { useQuery } from '../../../hooks/use-query';
import OtherOperatorMessage from '../other-operator-message';
import ConsumptionSkeleton from './consumption-skeleton';
import RecommendationCard from './recommendation-card';
import UsageRow from './usage-row';
import UsageSummaryCard from './usage-summary-card';
import { useConsumption } from './use-consumption';

const PERIOD_DAY_COUNTS = [7, USAGE_PERIOD_DAYS];

function listPeriodOptions() {
  return PERIOD_DAY_COUNTS.map((dayCount) => ({
    value: dayCount,
    label: plural(dayCount, { one: '# day', other: '# days' }),
  }));
}

function UsageList({ onOpenPasses }) {
  const [dayCount, setDayCount] = useState(PERIOD_DAY_COUNTS[0]);
  const { summary, profile, records } = useConsumption(dayCount);
  const passes = useQuery(getPassesQuery()).data ?? [];
  const recommendation = profile && recommendPass(profile, passes);

  const header = (
    <>
      <ChoicePills options={listPeriodOptions()} value={dayCount} onChange={setDayCount} />
      {records.data?.length > 0 && <UsageSummaryCard summary={summary} />}
      {recommendation && (
        <RecommendationCard
          recommendation={recommendation}
          onPress={() => onOpenPasses({ passId: recommendation.pass.id })}
        />
      )}
    </>
  );
  return (
    <DayGroupedList
      query={records}
      timeField="at"
      header={header}
      skeleton={<ConsumptionSkeleton />}
      empty={{
        icon: ChartColumn,
        title: t`No usage in this period.`,
        message: t`Your calls, SMS, services and passes will appear here, with their cost.`,
        action: { label: t`See the passes`, onPress: onOpenPasses },
      }}
      renderRow={(record) => (
        <UsageRow record={record} pass={passes.find(({ id }) => id === record.passId)} />
      )}
    />
  );
}

export default function ConsumptionScreen({ navigation }) {
  const isOperatorLine = useIsOperatorLine();
  return (
    <ScreenLayout variant={isOperatorLine ? 'list' : 'scroll'} title={t`My consumption`}>
      {isOperatorLine ? (
        <UsageList onOpenPasses={(params) => navigation.navigate('Passes', params)} />
      ) : (
        <OtherOperatorMessage />
      )}
    </ScreenLayout>
  );
}
