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

const CLUSTER_IMAGES: Record<number, ImageRequireSource> = {
  2: require('../../../assets/markers/cluster-2.png'),
  3: require('../../../assets/markers/cluster-3.png'),
  4: require('../../../assets/markers/cluster-4.png'),
  5: require('../../../assets/markers/cluster-5.png'),
  6: require('../../../assets/markers/cluster-6.png'),
  7: require('../../../assets/markers/cluster-7.png'),
  8: require('../../../assets/markers/cluster-8.png'),
  9: require('../../../assets/markers/cluster-9.png'),
  10: require('../../../assets/markers/cluster-10.png'),
  100: require('../../../assets/markers/cluster-100.png'),
  1000: require('../../../assets/markers/cluster-1000.png'),
};

/** Returns the image labelled 2 to 9, 10+, 100+ or 1k+. */
export function getClusterImage(objectCount: number): ImageRequireSource {
  return CLUSTER_IMAGES[[1000, 100, 10].find((step) => objectCount >= step) ?? objectCount];
}
