import FlexBox from '../../../components/ui/flex-box';
import SkeletonBlock from '../../../components/ui/skeleton-block';
import SkeletonRows from '../../../components/ui/skeleton-rows';
import SurfaceCard from '../../../components/ui/surface-card';

const BAR_HEIGHTS = [32, 104, 44, 64, 36, 88, 24];

export default function ConsumptionSkeleton() {
  return (
    <FlexBox gap="lg">
      <SurfaceCard>
        <SkeletonBlock width="40%" />
        <SkeletonBlock width="35%" height={26} />
        <FlexBox isRow align="flex-end" justify="space-between">
          {BAR_HEIGHTS.map((height) => (
            <SkeletonBlock key={height} width={26} height={height} />
          ))}
        </FlexBox>
        <SkeletonBlock />
        <SkeletonBlock />
      </SurfaceCard>
      <SkeletonRows rowCount={3} />
    </FlexBox>
  );
}
