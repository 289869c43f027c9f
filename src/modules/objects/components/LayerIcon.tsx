import { layerColors } from '../../../config/theme';
import type { Layer } from '../../../types/domain';
import { IconAvatar } from '../../common/components';
import { GEOMETRY_ICONS } from '../../common/geometryIcons';

interface LayerIconProps {
  layer: Pick<Layer, 'geometryType' | 'color'>;
  size?: number;
}

export default function LayerIcon({ layer, size }: LayerIconProps) {
  return <IconAvatar icon={GEOMETRY_ICONS[layer.geometryType]} color={layerColors[layer.color]} size={size} />;
}
