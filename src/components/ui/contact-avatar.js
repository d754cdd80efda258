import UserRound from 'lucide-react-native/icons/user-round';

import IconBadge from './icon-badge';
import StyledText from './styled-text';

function extractInitials(name) {
  const words = name.split(/\s+/).filter((word) => /^\p{L}/u.test(word));
  return words
    .slice(0, 2)
    .map((word) => [...word][0].toUpperCase())
    .join('');
}

/** The initials of `name` on a disc, or a person icon if it has no letters. */
export default function ContactAvatar({
  name,
  tone = 'primary',
  color = tone,
  size = 40,
  background,
}) {
  const initials = extractInitials(name);
  const badgeProps = { tone, color, size, background };
  if (!initials) return <IconBadge icon={UserRound} {...badgeProps} />;
  return (
    <IconBadge {...badgeProps}>
      <StyledText
        variant={size > 48 ? 'title' : 'bodyStrong'}
        color={color}
        allowFontScaling={false}
      >
        {initials}
      </StyledText>
    </IconBadge>
  );
}
