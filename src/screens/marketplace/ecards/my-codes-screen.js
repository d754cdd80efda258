import { t } from '@lingui/core/macro';
import KeyRound from 'lucide-react-native/icons/key-round';

import QueryList from '../../../components/query-list';
import ScreenLayout from '../../../components/ui/screen-layout';
import SkeletonCards from '../../../components/ui/skeleton-cards';
import StyledText from '../../../components/ui/styled-text';
import { SPACE } from '../../../constants/design-tokens';
import { useRuntime } from '../../../hooks/use-runtime';
import { formatDay } from '../../../utils/format-dates';
import { formatXof, localizeText } from '../../../utils/format-values';
import CodeCard from './code-card';
import { useMyCodes } from './use-my-codes';

function describePurchase({ label, denominationXof, purchasedAt }, nowMs) {
  return [label && localizeText(label), formatXof(denominationXof), formatDay(purchasedAt, nowMs)]
    .filter(Boolean)
    .join(' · ');
}

export default function MyCodesScreen({ navigation }) {
  const { clock } = useRuntime();
  const query = useMyCodes();

  const header = query.data?.length > 0 && (
    <StyledText variant="small" color="textSecondary">
      {t`Your codes stay here, even offline. Keep them secret: anyone who has one can use it.`}
    </StyledText>
  );
  const empty = {
    icon: KeyRound,
    title: t`No codes yet`,
    message: t`The codes of your game and streaming e-cards are saved here.`,
    action: { label: t`Browse e-cards`, onPress: () => navigation.popTo('Ecards') },
  };
  return (
    <ScreenLayout variant="list" title={t`My codes`}>
      <QueryList
        query={query}
        header={header}
        skeleton={<SkeletonCards />}
        empty={empty}
        renderItem={({ item }) => (
          <CodeCard
            ecard={item}
            title={item.product}
            subtitle={describePurchase(item, clock.now())}
            style={{ marginBottom: SPACE.md }}
          />
        )}
      />
    </ScreenLayout>
  );
}
