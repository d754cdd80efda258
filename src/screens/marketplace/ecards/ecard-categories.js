import { t } from '@lingui/core/macro';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gem from 'lucide-react-native/icons/gem';

export const ECARD_CATEGORIES = {
  game_content: { icon: Gem, getLabel: () => t`In-game content` },
  game_card: { icon: Gamepad2, getLabel: () => t`Game cards` },
  streaming: { icon: Clapperboard, getLabel: () => t`Streaming` },
};
