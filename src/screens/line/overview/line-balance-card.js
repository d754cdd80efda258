import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import FlexBox from '../../../components/ui/flex-box';
import ProgressBar from '../../../components/ui/progress-bar';
import SkeletonBlock from '../../../components/ui/skeleton-block';
import StyledText from '../../../components/ui/styled-text';
import SurfaceCard from '../../../components/ui/surface-card';
import { SPACE, TEXT_VARIANTS } from '../../../constants/design-tokens';
import { useIsOnline } from '../../../hooks/use-runtime';
import { createThemedStyles } from '../../../hooks/use-theme-tokens';
import { formatDataVolume, formatInteger, formatXof } from '../../../utils/format-values';

const MAX_DISPLAY_LENGTH = 8;

/** One balance. `value` is null if it was never read. */
function BalanceColumn({ label, value, isLoading, children }) {
  const styles = useStyles();
  return (
    <FlexBox isFlexible>
      <View accessible aria-label={`${label}: ${value ?? t`unknown`}`}>
        <StyledText variant="small" color="textSecondary">
          {label}
        </StyledText>
        <View style={styles.value}>
          {value === null && isLoading ? (
            <SkeletonBlock width="70%" height={22} />
          ) : (
            <StyledText
              variant={value?.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value ?? '—'}
            </StyledText>
          )}
        </View>
      </View>
      <View style={styles.detail}>{children}</View>
    </FlexBox>
  );
}

function describeMinutes(minutes) {
  if (minutes === null) return null;
  const minuteCount = formatInteger(minutes);
  return t`${minuteCount} min of calls`;
}

/** The line's airtime, minutes and data. `activePasses` comes from useLineOverview. */
export default function LineBalanceCard({ balance, activePasses }) {
  const styles = useStyles();
  const isLoading = useIsOnline() && !activePasses.error;
  const { airtimeXof = null, dataMb = null, dataTotalMb, minutes = null } = balance ?? {};

  // An unlimited pass adds nothing to the operator's balances.
  const unlimitedServices = (activePasses.data ?? [])
    .filter(({ pass }) => pass && pass.category !== 'roaming')
    .flatMap(({ pass }) => pass.unlimitedServices);
  const hasUnlimitedData = unlimitedServices.includes('data');
  const volume = dataMb === null ? null : formatDataVolume(dataMb);
  const dataRatio = dataTotalMb ? dataMb / dataTotalMb : 0;

  return (
    <SurfaceCard style={styles.card}>
      <BalanceColumn
        label={t`Airtime`}
        value={airtimeXof === null ? null : formatXof(airtimeXof)}
        isLoading={isLoading}
      >
        <StyledText variant="small" color="textSecondary">
          {unlimitedServices.includes('call') ? t`Unlimited calls` : describeMinutes(minutes)}
        </StyledText>
      </BalanceColumn>
      <View style={styles.divider} />
      <BalanceColumn
        label={t`Data`}
        value={hasUnlimitedData ? t`Unlimited` : volume}
        isLoading={isLoading}
      >
        <ProgressBar ratio={hasUnlimitedData ? 1 : dataRatio} />
      </BalanceColumn>
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', gap: SPACE.lg, paddingVertical: 14 },
  divider: { width: 1, backgroundColor: colors.border },
  value: { minHeight: TEXT_VARIANTS.display.lineHeight, justifyContent: 'center' },
  detail: {
    minHeight: TEXT_VARIANTS.small.lineHeight,
    marginTop: 2,
    justifyContent: 'center',
  },
}));
