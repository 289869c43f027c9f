import { useTranslation } from 'react-i18next';

import type { Layer } from '../../../types/domain';
import { ListRow, SyncStateBadge } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import type { ObjectSummary } from '../../map/types';
import LayerIcon from '../../objects/components/LayerIcon';
import { getObjectTitle } from '../../objects/utils/getObjectTitle';

interface ObjectRowProps {
  object: ObjectSummary;
  layer: Layer;
  distanceMeters?: number;
  /** Omit it when the card around the row takes the tap. */
  onPress?: () => void;
}

export default function ObjectRow({ object, layer, distanceMeters, onPress }: ObjectRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isSynced = object.syncState === 'synced';

  return (
    <ListRow
      title={getObjectTitle(layer, object.attributes, format, t)}
      subtitle={
        distanceMeters === undefined ? layer.name : `${layer.name} · ${format.formatLength(Math.round(distanceMeters))}`
      }
      leading={<LayerIcon layer={layer} size={40} />}
      trailing={!isSynced && <SyncStateBadge syncState={object.syncState} />}
      hasChevron={isSynced}
      onPress={onPress}
    />
  );
}
