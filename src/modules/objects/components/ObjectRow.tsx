import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attributes, Layer } from '../../../types/domain';
import { ListRow } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import { getObjectTitle } from '../utils/getObjectTitle';
import LayerIcon from './LayerIcon';

interface ObjectRowProps {
  layer: Layer;
  attributes: Attributes;
  /** Follows the layer's name in the subtitle. */
  detail?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export default function ObjectRow({ layer, attributes, detail, ...rowProps }: ObjectRowProps) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <ListRow
      title={getObjectTitle(layer, attributes, format, t)}
      subtitle={detail ? `${layer.name} · ${detail}` : layer.name}
      leading={<LayerIcon layer={layer} size={36} />}
      {...rowProps}
    />
  );
}
