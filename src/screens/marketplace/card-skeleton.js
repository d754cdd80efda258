import { t } from '@lingui/core/macro';

import FlexBox from '../../components/ui/flex-box';
import SkeletonBlock from '../../components/ui/skeleton-block';
import { RADIUS } from '../../constants/design-tokens';

/** The loading state of a grid of cards, each a picture of `imageHeight` above two lines. */
export default function CardSkeleton({ rowCount = 1, columnCount = 1, imageHeight }) {
  const renderCard = (_, index) => (
    <FlexBox key={index} isFlexible gap="sm">
      <SkeletonBlock height={imageHeight} radius={RADIUS.card} />
      <SkeletonBlock width="70%" />
      <SkeletonBlock width="40%" />
    </FlexBox>
  );
  return (
    <FlexBox gap="xl" accessible role="progressbar" aria-label={t`Loading`}>
      {Array.from({ length: rowCount }, (_, index) => (
        <FlexBox key={index} isRow gap="md">
          {Array.from({ length: columnCount }, renderCard)}
        </FlexBox>
      ))}
    </FlexBox>
  );
}
