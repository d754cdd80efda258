import Tv from 'lucide-react-native/icons/tv';
import { StyleSheet } from 'react-native';

import StyledText from '../../../components/ui/styled-text';
import { SPACE } from '../../../constants/design-tokens';
import { formatXof, localizeText } from '../../../utils/format-values';
import { formatDayCount } from '../../../utils/tv-labels';
import ArtworkCard from '../artwork-card';

export default function PlanCard({ plan, onPress }) {
  const name = localizeText(plan.name);
  const price = formatXof(plan.priceXof);
  const period = formatDayCount(plan.periodDays);
  return (
    <ArtworkCard
      label={`${name}, ${price}, ${period}`}
      imageUrl={plan.imageUrl}
      icon={Tv}
      onPress={onPress}
      style={styles.card}
    >
      <StyledText variant="bodyStrong">{name}</StyledText>
      <StyledText
        variant="small"
        color="textSecondary"
        numberOfLines={2}
        style={styles.description}
      >
        {localizeText(plan.description)}
      </StyledText>
      <StyledText variant="title" color="primary">
        {price}
        <StyledText variant="small" color="textSecondary">{` / ${period}`}</StyledText>
      </StyledText>
    </ArtworkCard>
  );
}

const styles = StyleSheet.create({
  card: { width: 248 },
  description: { flexGrow: 1, marginBottom: SPACE.xs },
});
