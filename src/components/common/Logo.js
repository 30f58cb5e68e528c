import Svg, { Path, Rect } from 'react-native-svg';

import { partnerPalette } from '../../theme/palettes';

const BUBBLE_PATH =
  'M31.5 53H66a13.5 13.5 0 0 1 0 27H20a2 2 0 0 1-2-2V66.5A13.5 13.5 0 0 1 31.5 53Z';

/** @param {{size: number}} props */
export function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={partnerPalette.background} />
      <Path d={BUBBLE_PATH} fill={partnerPalette.text} />
      <Path d={BUBBLE_PATH} fill={partnerPalette.accent} transform="rotate(180 50 50)" />
    </Svg>
  );
}
