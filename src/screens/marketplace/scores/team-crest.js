import Svg, { Path, Text } from 'react-native-svg';

import { CREST_COLORS, CREST_TEXT_COLOR } from '../../../constants/crest-colors';
import { FONTS } from '../../../constants/design-tokens';

const SHIELD_PATH = 'M20 1 37 6v14c0 10-7 16-17 19C10 36 3 30 3 20V6z';
const LEFT_HALF_PATH = 'M20 1v38C10 36 3 30 3 20V6z';

function selectColor(teamName) {
  const checksum = [...teamName].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return CREST_COLORS[checksum % CREST_COLORS.length];
}

/** Returns the first letter of the first word that is not an abbreviation such as "AS". */
function extractInitial(teamName) {
  const word = teamName.split(' ').find((part) => part !== part.toUpperCase()) ?? teamName;
  return [...word][0].toUpperCase();
}

/** A shield that is always the same for `teamName`. The scores feed has no logos. */
export default function TeamCrest({ teamName, size = 24 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40" aria-hidden>
      <Path d={SHIELD_PATH} fill={selectColor(teamName)} />
      <Path d={LEFT_HALF_PATH} fill={CREST_TEXT_COLOR} opacity={0.12} />
      <Text
        x={20}
        y={26}
        textAnchor="middle"
        fontFamily={FONTS.extraBold}
        fontSize={19}
        fill={CREST_TEXT_COLOR}
      >
        {extractInitial(teamName)}
      </Text>
    </Svg>
  );
}
