import { plural, t } from '@lingui/core/macro';
import Lightbulb from 'lucide-react-native/icons/lightbulb';

import IconBadge from '../../../components/ui/icon-badge';
import ListRow from '../../../components/ui/list-row';
import { RADIUS, SPACE } from '../../../constants/design-tokens';
import { createThemedStyles } from '../../../hooks/use-theme-tokens';
import { formatXof, localizeText } from '../../../utils/format-values';

/** The result of recommendPass: the pass that would have cost less over the last 30 days. */
export default function RecommendationCard({ recommendation, onPress }) {
  const styles = useStyles();
  const { pass, purchaseCount, costXof, savingXof } = recommendation;
  const name = localizeText(pass.name);
  const saving = formatXof(savingXof);
  const cost = formatXof(costXof);
  const spent = formatXof(costXof + savingXof);

  return (
    <ListRow
      leading={<IconBadge icon={Lightbulb} tone="success" background="surface" />}
      title={t`Save ${saving} with ${name}`}
      subtitle={plural(purchaseCount, {
        one: `Your calls, SMS and data of the last 30 days would have cost ${cost} instead of ${spent}.`,
        other: `With # of these passes, your calls, SMS and data of the last 30 days would have cost ${cost} instead of ${spent}.`,
      })}
      onPress={onPress}
      style={styles.card}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.successSurface,
  },
}));
