import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '../../../config/theme';

interface LogoProps {
  size: number;
}

/** The map symbol of a survey benchmark: a triangle around a dot. */
export default function Logo({ size }: LogoProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={colors.accent} />
      <Path d="M50 21 L80 74 H20 Z" fill="none" stroke={colors.onAccent} strokeWidth={6} strokeLinejoin="round" />
      <Circle cx={50} cy={56} r={6.5} fill={colors.onAccent} />
    </Svg>
  );
}
