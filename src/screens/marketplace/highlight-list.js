import Check from 'lucide-react-native/icons/check';

import FlexBox from '../../components/ui/flex-box';
import IconBadge from '../../components/ui/icon-badge';
import StyledText from '../../components/ui/styled-text';
import { localizeText } from '../../utils/format-values';

/** The `highlights` of a product or a TV plan, each after a check mark. */
export default function HighlightList({ highlights }) {
  return (
    <FlexBox gap="sm">
      {highlights.map(localizeText).map((highlight) => (
        <FlexBox key={highlight} isRow gap="sm">
          <IconBadge icon={Check} tone="success" size={24} />
          <StyledText style={{ flex: 1 }}>{highlight}</StyledText>
        </FlexBox>
      ))}
    </FlexBox>
  );
}
