import { t } from '@lingui/core/macro';

import FlexBox from '../../../components/ui/flex-box';
import SkeletonBlock from '../../../components/ui/skeleton-block';
import SurfaceCard from '../../../components/ui/surface-card';

const CARD_COUNT = 5;

export default function PassListSkeleton() {
  return (
    <FlexBox gap="md" accessible role="progressbar" aria-label={t`Loading`}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <SurfaceCard key={index}>
          <FlexBox isRow>
            <FlexBox isFlexible gap="md">
              <SkeletonBlock width="30%" height={20} />
              <SkeletonBlock width="60%" height={10} />
            </FlexBox>
            <SkeletonBlock width={60} height={16} />
          </FlexBox>
        </SurfaceCard>
      ))}
    </FlexBox>
  );
}
