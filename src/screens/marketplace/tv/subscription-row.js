import { t } from '@lingui/core/macro';
import { getTvSubscriptionState } from '@tama/functions/domain/tv-subscription';
import Tv from 'lucide-react-native/icons/tv';
import { StyleSheet } from 'react-native';

import CatalogImage from '../../../components/catalog-image';
import ActionButton from '../../../components/ui/action-button';
import FlexBox from '../../../components/ui/flex-box';
import ProgressBar from '../../../components/ui/progress-bar';
import StatusPill from '../../../components/ui/status-pill';
import StyledText from '../../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../../constants/design-tokens';
import { useRuntime } from '../../../hooks/use-runtime';
import { formatDate } from '../../../utils/format-dates';
import { localizeText } from '../../../utils/format-values';
import { formatRemainingTime } from '../../../utils/tv-labels';

/** One subscription. `onRenew` is absent when its plan is no longer on sale. */
export default function SubscriptionRow({ subscription, onRenew }) {
  const nowMs = useRuntime().clock.now();
  const { planName, imageUrl, renewsAt, periods } = subscription;
  const isActive = getTvSubscriptionState(subscription, nowMs) === 'active';
  const name = localizeText(planName);
  const date = formatDate(renewsAt);
  const remainingMs = renewsAt - nowMs;
  return (
    <FlexBox gap="sm" style={styles.row}>
      <FlexBox isRow gap="md">
        <CatalogImage imageUrl={imageUrl} icon={Tv} style={styles.artwork} />
        <FlexBox isFlexible>
          <StyledText variant="bodyStrong">{name}</StyledText>
          <StyledText variant="small" color="textSecondary">
            {isActive ? t`Active until ${date}` : t`Ended on ${date}`}
          </StyledText>
        </FlexBox>
      </FlexBox>
      {isActive && <ProgressBar ratio={remainingMs / (renewsAt - periods[0].startAt)} />}
      <FlexBox isRow gap="md" justify="space-between">
        <StatusPill
          tone={isActive ? 'success' : 'neutral'}
          label={isActive ? formatRemainingTime(remainingMs) : t`Lapsed`}
          style={styles.status}
        />
        {onRenew && (
          <ActionButton
            variant="link"
            label={t`Renew`}
            accessibilityLabel={t`Renew ${name}`}
            onPress={onRenew}
            style={styles.renewButton}
          />
        )}
      </FlexBox>
    </FlexBox>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
  artwork: { width: 64, height: 48, borderRadius: RADIUS.control },
  status: { flexShrink: 1 },
  renewButton: { marginVertical: -SPACE.md },
});
