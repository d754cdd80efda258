import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { DAY_MS, getDayStart } from '@tama/functions/domain/time';
import Wifi from 'lucide-react-native/icons/wifi';

import QueryContent from '../../../components/query-content';
import ActionButton from '../../../components/ui/action-button';
import IconBadge from '../../../components/ui/icon-badge';
import ListRow from '../../../components/ui/list-row';
import SkeletonRows from '../../../components/ui/skeleton-rows';
import SurfaceCard from '../../../components/ui/surface-card';
import { useRuntime } from '../../../hooks/use-runtime';
import { formatTime } from '../../../utils/format-dates';
import { localizeText } from '../../../utils/format-values';
import { CATEGORY_PRESENTATION } from '../passes/pass-labels';

function describeExpiry(endAt, nowMs) {
  const dayCount = (getDayStart(endAt) - getDayStart(nowMs)) / DAY_MS;
  const time = formatTime(endAt);
  if (dayCount === 0) return t`Expires today at ${time}`;
  if (dayCount === 1) return t`Expires tomorrow at ${time}`;
  return plural(dayCount, { one: 'Expires in # day', other: 'Expires in # days' });
}

function ActivePassRow({ subscription, pass, onBuyAgain }) {
  const { clock } = useRuntime();
  const name = localizeText(subscription.name);
  return (
    <ListRow
      leading={<IconBadge icon={CATEGORY_PRESENTATION[subscription.category].icon} />}
      title={name}
      subtitle={describeExpiry(subscription.endAt, clock.now())}
      trailing={
        pass && (
          <ActionButton
            variant="link"
            label={t`Buy again`}
            accessibilityLabel={t`Buy again: ${name}`}
            onPress={() => onBuyAgain(pass)}
          />
        )
      }
    />
  );
}

function NoActivePassRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconBadge icon={Wifi} tone="neutral" />}
      title={t`No active pass`}
      subtitle={t`Call and browse for less`}
      onPress={() => navigation.navigate('Passes')}
    />
  );
}

/** `query` is the `activePasses` of useLineOverview. */
export default function ActivePasses({ query, onBuyAgain }) {
  return (
    <QueryContent isCompact query={query} skeleton={<SkeletonRows rowCount={2} />}>
      {(items) => (
        <SurfaceCard isList>
          {items.length === 0 && <NoActivePassRow />}
          {items.map((item) => (
            <ActivePassRow key={item.subscription.id} {...item} onBuyAgain={onBuyAgain} />
          ))}
        </SurfaceCard>
      )}
    </QueryContent>
  );
}
