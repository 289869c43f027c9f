import { colors, layerColors, tones } from '../../src/config/theme';

/** An SVG drawing whose origin is the centre of a square of `size` density-independent pixels. */
export interface MarkerDrawing {
  name: string;
  size: number;
  content: string;
}

const WHITE = colors.card;
const CLUSTER_COLOR = '#34495E';
const SHADOW = 'style="filter: drop-shadow(0 0.5px 1px rgba(0, 0, 0, 0.45))"';

const BADGES = {
  pending: { color: tones.info.color, glyph: 'M0 3.6V-3.4M-3 -0.6L0 -3.6L3 -0.6' },
  conflict: { color: tones.warning.color, glyph: 'M0 3.8V0.6L-3 -3M0 0.6L3 -3' },
  error: { color: tones.error.color, glyph: 'M0 -3.8V0.6M0 3.6V3.7' },
};

function drawDisc(radius: number, fill: string, ringWidth: number, ringColor: string = WHITE): string {
  return `<circle r="${radius + ringWidth}" fill="${ringColor}" ${SHADOW}/><circle r="${radius}" fill="${fill}"/>`;
}

function drawStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawCluster(name: string, label: string, radius: number): MarkerDrawing {
  const fontSize = label.length > 2 ? 12 : 14;
  const text = `<text y="${fontSize * 0.36}" text-anchor="middle" font-size="${fontSize}" fill="${WHITE}">${label}</text>`;
  return { name: `cluster-${name}`, size: 2 * radius + 10, content: drawDisc(radius, CLUSTER_COLOR, 2) + text };
}

// A badge is off centre in its image, so that it needs no anchor, which each platform defines differently.
function drawBadge(name: string, badge: { color: string; glyph: string }, offset: number): MarkerDrawing {
  const content = drawDisc(7, badge.color, 1.5) + drawStroke(badge.glyph, WHITE, 1.7);
  return { name, size: 2 * offset + 22, content: `<g transform="translate(${offset} ${-offset})">${content}</g>` };
}

const ADDRESS_PIN = `
  <path d="M0 0C-4 -7 -12 -13 -12 -21A12 12 0 0 1 12 -21C12 -13 4 -7 0 0Z" fill="${colors.text}" stroke="${WHITE}"
    stroke-width="2" stroke-linejoin="round" ${SHADOW}/>
  <circle cy="-21" r="4.5" fill="${WHITE}"/>`;

const SNAP_SQUARE = 'M-11 -11H11V11H-11Z';

export const MARKER_DRAWINGS: MarkerDrawing[] = [
  ...Object.entries(layerColors).flatMap(([name, color]) => [
    { name: `point-${name}`, size: 28, content: drawDisc(8.5, color, 2.5) },
    {
      name: `selected-${name}`,
      size: 52,
      content: `<circle r="24" fill="${color}" fill-opacity="0.25" stroke="${color}" stroke-opacity="0.6"/>${drawDisc(10, color, 3)}`,
    },
  ]),
  ...Object.entries(BADGES).flatMap(([state, badge]) => [
    drawBadge(`badge-${state}`, badge, 10),
    drawBadge(`cluster-badge-${state}`, badge, 15),
  ]),
  ...['2', '3', '4', '5', '6', '7', '8', '9'].map((count) => drawCluster(count, count, 12)),
  drawCluster('10', '10+', 15),
  drawCluster('100', '100+', 18),
  drawCluster('1000', '1k+', 20),
  { name: 'gps', size: 28, content: drawDisc(7, colors.gps, 3) },
  { name: 'address', size: 72, content: ADDRESS_PIN },
  { name: 'vertex', size: 24, content: drawDisc(6, WHITE, 3, colors.accent) },
  { name: 'vertex-selected', size: 32, content: drawDisc(10, colors.accent, 3) },
  {
    name: 'vertex-insert',
    size: 22,
    content: drawDisc(7, WHITE, 1, colors.accent) + drawStroke('M-3.5 0H3.5M0 -3.5V3.5', colors.accent, 1.8),
  },
  {
    name: 'snap-target',
    size: 30,
    content: drawStroke(SNAP_SQUARE, WHITE, 6) + drawStroke(SNAP_SQUARE, colors.snap, 3),
  },
];
