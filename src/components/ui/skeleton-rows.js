import { t } from '@lingui/core/macro';

import FlexBox from './flex-box';
import SkeletonBlock from './skeleton-block';
import SurfaceCard from './surface-card';

/** The loading state of a card of list rows. */
export default function SkeletonRows({ rowCount = 4 }) {
  return (
    <SurfaceCard isList accessible role="progressbar" aria-label={t`Loading`}>
      {Array.from({ length: rowCount }, (_, index) => (
        <FlexBox key={index} isRow gap="md" style={{ height: 62 }}>
          <SkeletonBlock width={40} height={40} radius={20} />
          <FlexBox isFlexible gap="sm">
            <SkeletonBlock width="65%" />
            <SkeletonBlock width="40%" height={10} />
          </FlexBox>
          <SkeletonBlock width={56} />
        </FlexBox>
      ))}
    </SurfaceCard>
  );
}
