import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import FlexBox from './ui/flex-box';
import IconBadge from './ui/icon-badge';
import ScreenLayout from './ui/screen-layout';
import StyledText from './ui/styled-text';

/** A whole screen that explains a PIN entry above `pad`, a PinPad or NewPinPad element. */
export default function PinLayout({ heading, message, pad, notice, children, ...layoutProps }) {
  return (
    <ScreenLayout variant="form" footer={pad} {...layoutProps}>
      {notice}
      <FlexBox align="center" justify="center" gap="sm" style={{ flexGrow: 1 }}>
        <IconBadge icon={LockKeyhole} size={64} />
        <StyledText variant="heading" align="center" role="heading">
          {heading}
        </StyledText>
        <StyledText color="textSecondary" align="center">
          {message}
        </StyledText>
        {children}
      </FlexBox>
    </ScreenLayout>
  );
}
