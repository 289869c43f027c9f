import { layerColors } from '../../../config/theme';
import type { GeometryType, Layer } from '../../../types/domain';
import { IconAvatar, type IconName } from '../../common/components';

const GEOMETRY_ICONS: Record<GeometryType, IconName> = { point: 'place', line: 'timeline', polygon: 'pentagon' };

interface LayerIconProps {
  layer: Pick<Layer, 'geometryType' | 'color'>;
  size?: number;
}

export default function LayerIcon({ layer, size }: LayerIconProps) {
  return <IconAvatar icon={GEOMETRY_ICONS[layer.geometryType]} color={layerColors[layer.color]} size={size} />;
}
