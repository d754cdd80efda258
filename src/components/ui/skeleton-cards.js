import { t } from '@lingui/core/macro';

import { SPACE } from '../../constants/design-tokens';
import FlexBox from './flex-box';
import SkeletonBlock from './skeleton-block';
import SurfaceCard from './surface-card';

const CARD_COUNT = 3;

/** The loading state of a list of cards, each a thumbnail beside three lines. */
export default function SkeletonCards() {
  return (
    <FlexBox gap="md" accessible role="progressbar" aria-label={t`Loading`}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <SurfaceCard key={index} style={{ flexDirection: 'row', alignItems: 'center' }}>
          <SkeletonBlock width={80} height={80} radius={SPACE.md} />
          <FlexBox isFlexible gap="md">
            <SkeletonBlock width="80%" height={14} />
            <SkeletonBlock width="55%" height={10} />
            <SkeletonBlock width={64} height={20} radius={10} />
          </FlexBox>
        </SurfaceCard>
      ))}
    </FlexBox>
  );
}
