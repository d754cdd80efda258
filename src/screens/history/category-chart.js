import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import DashedDivider from '../../components/ui/dashed-divider';
import FlexBox from '../../components/ui/flex-box';
import StyledText from '../../components/ui/styled-text';
import SurfaceCard from '../../components/ui/surface-card';
import { CATEGORY_COLORS } from '../../constants/category-colors';
import { SPACE } from '../../constants/design-tokens';
import { useThemeTokens } from '../../hooks/use-theme-tokens';
import { formatXof } from '../../utils/format-values';
import { formatPercentage, getCategoryLabel } from './summary-labels';

const RING_SIZE = 168;
const RING_WIDTH = 18;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const SLICE_GAP = 2;

/** Returns the categories, largest first. `ratio` and `startRatio` are fractions of `totalXof`. */
function listSlices(amountsByKind, totalXof) {
  let precedingXof = 0;
  return Object.entries(amountsByKind)
    .sort(([, firstXof], [, secondXof]) => secondXof - firstXof)
    .map(([kind, amountXof]) => {
      const startRatio = precedingXof / totalXof;
      precedingXof += amountXof;
      return { kind, amountXof, startRatio, ratio: amountXof / totalXof };
    });
}

function useCategoryColor(kind) {
  return CATEGORY_COLORS[kind][useThemeTokens().isDark ? 'dark' : 'light'];
}

function RingSlice({ kind, ratio, startRatio }) {
  const color = useCategoryColor(kind);
  const length = ratio === 1 ? CIRCUMFERENCE : Math.max(1, ratio * CIRCUMFERENCE - SLICE_GAP);
  const center = RING_SIZE / 2;
  return (
    <Circle
      cx={center}
      cy={center}
      r={RING_RADIUS}
      fill="none"
      stroke={color}
      strokeWidth={RING_WIDTH}
      strokeDasharray={[length, CIRCUMFERENCE]}
      transform={`rotate(${startRatio * 360 - 90} ${center} ${center})`}
    />
  );
}

function LegendRow({ kind, amountXof, ratio }) {
  const backgroundColor = useCategoryColor(kind);
  const label = getCategoryLabel(kind);
  const amount = formatXof(amountXof);
  const percentage = formatPercentage(ratio);
  return (
    <FlexBox isRow gap="sm" accessible aria-label={`${label}: ${amount}, ${percentage}`}>
      <View style={[styles.swatch, { backgroundColor }]} />
      <StyledText style={styles.shrinkable}>{label}</StyledText>
      <StyledText variant="small" color="textSecondary" style={styles.percentage}>
        {percentage}
      </StyledText>
      <StyledText variant="bodyStrong">{amount}</StyledText>
    </FlexBox>
  );
}

/** A ring chart and its legend. `amountsByKind` adds up to `totalXof`. A zero total shows nothing. */
export default function CategoryChart({ title, totalXof, amountsByKind }) {
  if (totalXof === 0) return null;
  const slices = listSlices(amountsByKind, totalXof);
  return (
    <SurfaceCard>
      <StyledText variant="title" role="heading">
        {title}
      </StyledText>
      <FlexBox align="center" justify="center" style={styles.ring}>
        <Svg aria-hidden width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
          {slices.map((slice) => (
            <RingSlice key={slice.kind} {...slice} />
          ))}
        </Svg>
        <StyledText variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {formatXof(totalXof)}
        </StyledText>
      </FlexBox>
      <DashedDivider />
      {slices.map((slice) => (
        <LegendRow key={slice.kind} {...slice} />
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    width: RING_SIZE,
    height: RING_SIZE,
    marginBottom: SPACE.xs,
    paddingHorizontal: RING_WIDTH + SPACE.xs,
  },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  shrinkable: { flexShrink: 1 },
  percentage: { flexGrow: 1 },
});
