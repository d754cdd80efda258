import { t } from '@lingui/core/macro';

import FlexBox from './flex-box';
import SkeletonBlock from './skeleton-block';
import SurfaceCard from './surface-card';

const VALUE_WIDTHS = ['45%', '35%', '50%', '30%', '25%'];

/** The loading state of one record: a heading above a card of labels and values. */
export default function SkeletonDetails() {
  return (
    <FlexBox gap="md" accessible role="progressbar" aria-label={t`Loading`}>
      <SurfaceCard style={{ alignItems: 'center' }}>
        <SkeletonBlock width={56} height={56} radius={28} />
        <SkeletonBlock width="50%" height={14} />
        <SkeletonBlock width="35%" height={28} />
      </SurfaceCard>
      <SurfaceCard>
        <FlexBox gap="lg">
          {VALUE_WIDTHS.map((width) => (
            <FlexBox key={width} isRow justify="space-between">
              <SkeletonBlock width="25%" />
              <SkeletonBlock width={width} />
            </FlexBox>
          ))}
        </FlexBox>
      </SurfaceCard>
    </FlexBox>
  );
}
