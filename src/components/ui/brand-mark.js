import Svg, { Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS } from '../../constants/design-tokens';

export const DRUM_PATH = 'M13 16h22c0 4-7 5.5-7 8s7 4 7 8H13c0-4 7-5.5 7-8s-7-4-7-8z';
export const STROKES_PATH = 'M13 12.5h22M13 35.5h22M9.5 18.5q-3 5.5 0 11M38.5 18.5q3 5.5 0 11';

/** Tama's mark: a navy talking drum on gold. */
export default function BrandMark({ size = 44 }) {
  const { accent, onAccent } = LIGHT_COLORS;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={13} fill={accent} />
      <Path d={DRUM_PATH} fill={onAccent} />
      <Path
        d={STROKES_PATH}
        fill="none"
        stroke={onAccent}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
