import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { artworkColors, colors, layerColors, withOpacity } from '../../../config/theme';

const STREETS = [
  'M-20 150 C60 132 130 138 200 168 S330 214 410 196',
  'M128 -10 C136 60 128 110 112 180 S84 330 104 480',
  'M300 -10 C286 70 290 130 276 196 S262 340 300 480',
  'M-20 52 C50 44 90 50 132 58 S240 84 290 82',
  'M-20 286 C50 268 150 272 270 300 S370 318 410 312',
];

/** Rows of buildings: the first one's corner, the row's rotation in degrees, and each building's width. */
const BUILDING_ROWS = [
  { x: 4, y: 66, rotation: 2, widths: [30, 22, 42] },
  { x: 2, y: 104, rotation: -3, widths: [24, 40, 30] },
  { x: 10, y: 10, rotation: 1, widths: [38, 24, 28] },
  { x: 150, y: 24, rotation: 10, widths: [28, 42, 22, 18] },
  { x: 146, y: 78, rotation: 11, widths: [40, 24, 46] },
  { x: 144, y: 114, rotation: 18, widths: [26, 36, 22, 24] },
  { x: 2, y: 166, rotation: -6, widths: [34, 22, 28] },
  { x: 0, y: 232, rotation: -6, widths: [24, 46] },
  { x: 290, y: 222, rotation: 0, widths: [30, 40, 26] },
  { x: 286, y: 270, rotation: 7, widths: [44, 24, 34] },
  { x: 112, y: 294, rotation: 7, widths: [36, 24, 42, 20] },
];
const BUILDING_DEPTH = 22;
const BUILDING_GAP = 5;

const SURVEYED_POINTS = [
  { x: 46, y: 140, color: layerColors.red },
  { x: 120, y: 144, color: layerColors.purple },
  { x: 200, y: 168, color: layerColors.red },
  { x: 276, y: 196, color: layerColors.purple },
  { x: 352, y: 203, color: layerColors.red },
];

/** A drawn street map with a surveyed pipe, fading into the page. */
export default function SignInBackground() {
  return (
    <View style={styles.background}>
      <Svg width="100%" height="100%" viewBox="0 0 390 460" preserveAspectRatio="xMidYMin slice" aria-hidden>
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.38" stopColor={colors.page} stopOpacity={0} />
            <Stop offset="0.78" stopColor={colors.page} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={460} fill={artworkColors.land} />
        <Path d="M120 150 L200 170 L276 198 L268 298 L96 274 Z M296 0 H390 V200 L278 196 Z" fill={artworkColors.park} />
        <Path
          d="M338 -10 C322 50 372 90 360 130 S380 176 410 170"
          stroke={artworkColors.water}
          strokeWidth={18}
          fill="none"
        />
        {BUILDING_ROWS.map(renderBuildingRow)}
        <Path d={STREETS.join(' ')} stroke={artworkColors.streetCasing} strokeWidth={15} fill="none" />
        <Path d={STREETS.join(' ')} stroke={colors.card} strokeWidth={12} fill="none" />
        <Path d={STREETS[0]} stroke={withOpacity(layerColors.teal, 0.85)} strokeWidth={3} fill="none" />
        {SURVEYED_POINTS.map(({ x, y, color }) => (
          <Circle key={x} cx={x} cy={y} r={8} fill={color} stroke={colors.card} strokeWidth={2.5} />
        ))}
        <Rect width={390} height={460} fill="url(#fade)" />
      </Svg>
    </View>
  );
}

function renderBuildingRow({ x, y, rotation, widths }: (typeof BUILDING_ROWS)[number]) {
  return (
    <G key={`${x},${y}`} transform={`translate(${x} ${y}) rotate(${rotation})`} fill={artworkColors.building}>
      {widths.map((width, index) => {
        const offset = widths.slice(0, index).reduce((sum, previous) => sum + previous + BUILDING_GAP, 0);
        return <Rect key={offset} x={offset} width={width} height={BUILDING_DEPTH} rx={1.5} />;
      })}
    </G>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', top: 0, width: '100%', aspectRatio: 390 / 460, pointerEvents: 'none' },
});
