import { t } from '@lingui/core/macro';
import Wifi from 'lucide-react-native/icons/wifi';
import { View } from 'react-native';

import { getDataVolumesQuery } from '../../../api/queries/line';
import QueryContent from '../../../components/query-content';
import PressableArea from '../../../components/ui/pressable-area';
import SkeletonBlock from '../../../components/ui/skeleton-block';
import SoundRings from '../../../components/ui/sound-rings';
import StyledText from '../../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../../constants/design-tokens';
import { useQuery } from '../../../hooks/use-query';
import { createThemedStyles, useThemeTokens } from '../../../hooks/use-theme-tokens';
import { formatDataVolume, formatXof } from '../../../utils/format-values';

const SKELETON_TILE_COUNT = 6;

function VolumeTile({ volume, isDisabled, onPress }) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const size = formatDataVolume(volume.dataMb);
  const price = formatXof(volume.priceXof);
  return (
    <PressableArea
      label={`${size}, ${price}`}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.tile}
    >
      <SoundRings size={96} color={colors.primarySurface} style={styles.rings} />
      <StyledText variant="heading">{size}</StyledText>
      <StyledText variant="bodyStrong" color="primary">
        {price}
      </StyledText>
    </PressableArea>
  );
}

function VolumeSkeleton() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t`Loading`} style={styles.grid}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} style={styles.tile}>
          <SkeletonBlock width="60%" height={28} />
          <SkeletonBlock width="40%" height={21} />
        </View>
      ))}
    </View>
  );
}

/** The data volumes on sale, smallest first. */
export default function DataVolumeGrid({ isDisabled, onSelect }) {
  const styles = useStyles();
  const query = useQuery(getDataVolumesQuery());
  const empty = {
    icon: Wifi,
    title: t`No data on sale for now`,
    message: t`You can still top up airtime or buy a pass.`,
  };
  return (
    <QueryContent isCompact query={query} skeleton={<VolumeSkeleton />} empty={empty}>
      {(volumes) => (
        <>
          <View style={styles.grid}>
            {[...volumes]
              .sort((a, b) => a.dataMb - b.dataMb)
              .map((volume) => (
                <VolumeTile
                  key={volume.id}
                  volume={volume}
                  isDisabled={isDisabled}
                  onPress={() => onSelect(volume)}
                />
              ))}
          </View>
          <StyledText variant="small" color="textSecondary" align="center">
            {t`Paid from your wallet, with no fee`}
          </StyledText>
        </>
      )}
    </QueryContent>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACE.xs,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  rings: { right: -40, bottom: -40 },
}));
