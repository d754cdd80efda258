import { t } from '@lingui/core/macro';

import { RADIUS } from '../../constants/design-tokens';
import FlexBox from './flex-box';
import SkeletonBlock from './skeleton-block';

/** The loading state of a grid of artwork cards. */
export default function SkeletonCards({ rowCount = 2, columnCount = 2, imageHeight = 120 }) {
  const renderCard = (_, index) => (
    <FlexBox key={index} isFlexible gap="sm">
      <SkeletonBlock height={imageHeight} radius={RADIUS.card} />
      <SkeletonBlock width="75%" />
      <SkeletonBlock width="45%" height={10} />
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
