import { PixelRatio, Platform } from 'react-native';
import type { MapPolylineProps } from 'react-native-maps';

// Android reads the pattern in physical pixels, and turns dashes into dots if the cap is round.
const PATTERN_SCALE = Platform.OS === 'android' ? PixelRatio.get() : 1;

export const DASHED_LINE_PROPS: Pick<MapPolylineProps, 'lineCap' | 'lineDashPattern'> = {
  lineCap: 'butt',
  lineDashPattern: [10 * PATTERN_SCALE, 6 * PATTERN_SCALE],
};
