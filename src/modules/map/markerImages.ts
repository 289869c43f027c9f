import type { ImageRequireSource } from 'react-native';

import type { LayerColor } from '../../types/domain';
import type { BadgeState } from './types';

// `npm run generate:markers` draws these images. Each is centred on the position that it marks.

export const MARKER_IMAGES = {
  gps: require('../../../assets/markers/gps.png'),
  address: require('../../../assets/markers/address.png'),
  vertex: require('../../../assets/markers/vertex.png'),
  vertexSelected: require('../../../assets/markers/vertex-selected.png'),
  vertexInsert: require('../../../assets/markers/vertex-insert.png'),
  snapTarget: require('../../../assets/markers/snap-target.png'),
} satisfies Record<string, ImageRequireSource>;

export const POINT_IMAGES: Record<LayerColor, ImageRequireSource> = {
  red: require('../../../assets/markers/point-red.png'),
  orange: require('../../../assets/markers/point-orange.png'),
  yellow: require('../../../assets/markers/point-yellow.png'),
  green: require('../../../assets/markers/point-green.png'),
  teal: require('../../../assets/markers/point-teal.png'),
  purple: require('../../../assets/markers/point-purple.png'),
  pink: require('../../../assets/markers/point-pink.png'),
  brown: require('../../../assets/markers/point-brown.png'),
};

export const SELECTED_POINT_IMAGES: Record<LayerColor, ImageRequireSource> = {
  red: require('../../../assets/markers/selected-red.png'),
  orange: require('../../../assets/markers/selected-orange.png'),
  yellow: require('../../../assets/markers/selected-yellow.png'),
  green: require('../../../assets/markers/selected-green.png'),
  teal: require('../../../assets/markers/selected-teal.png'),
  purple: require('../../../assets/markers/selected-purple.png'),
  pink: require('../../../assets/markers/selected-pink.png'),
  brown: require('../../../assets/markers/selected-brown.png'),
};

export const BADGE_IMAGES: Record<BadgeState, ImageRequireSource> = {
  pending: require('../../../assets/markers/badge-pending.png'),
  conflict: require('../../../assets/markers/badge-conflict.png'),
  error: require('../../../assets/markers/badge-error.png'),
};

export const CLUSTER_BADGE_IMAGES: Record<BadgeState, ImageRequireSource> = {
  pending: require('../../../assets/markers/cluster-badge-pending.png'),
  conflict: require('../../../assets/markers/cluster-badge-conflict.png'),
  error: require('../../../assets/markers/cluster-badge-error.png'),
};

const PAIR_CLUSTER_IMAGE: ImageRequireSource = require('../../../assets/markers/cluster-2.png');

const LARGER_CLUSTER_IMAGES: { minCount: number; image: ImageRequireSource }[] = [
  { minCount: 1000, image: require('../../../assets/markers/cluster-1000.png') },
  { minCount: 100, image: require('../../../assets/markers/cluster-100.png') },
  { minCount: 10, image: require('../../../assets/markers/cluster-10.png') },
  { minCount: 9, image: require('../../../assets/markers/cluster-9.png') },
  { minCount: 8, image: require('../../../assets/markers/cluster-8.png') },
  { minCount: 7, image: require('../../../assets/markers/cluster-7.png') },
  { minCount: 6, image: require('../../../assets/markers/cluster-6.png') },
  { minCount: 5, image: require('../../../assets/markers/cluster-5.png') },
  { minCount: 4, image: require('../../../assets/markers/cluster-4.png') },
  { minCount: 3, image: require('../../../assets/markers/cluster-3.png') },
];

/** Returns the image labelled 2 to 9, 10+, 100+ or 1k+. */
export function getClusterImage(objectCount: number): ImageRequireSource {
  return LARGER_CLUSTER_IMAGES.find(({ minCount }) => objectCount >= minCount)?.image ?? PAIR_CLUSTER_IMAGE;
}
