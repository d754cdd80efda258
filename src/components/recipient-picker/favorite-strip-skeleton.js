import { t } from '@lingui/core/macro';

import FlexBox from '../ui/flex-box';
import SkeletonBlock from '../ui/skeleton-block';

const AVATAR_COUNT = 4;

export default function FavoriteStripSkeleton() {
  return (
    <FlexBox isRow gap="xl" accessible role="progressbar" aria-label={t`Loading`}>
      {Array.from({ length: AVATAR_COUNT }, (_, index) => (
        <FlexBox key={index} align="center" gap="md">
          <SkeletonBlock width={56} height={56} radius={28} />
          <SkeletonBlock width={40} height={10} />
        </FlexBox>
      ))}
    </FlexBox>
  );
}
