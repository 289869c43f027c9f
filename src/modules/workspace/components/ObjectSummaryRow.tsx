import type { Layer } from '../../../types/domain';
import { SyncStateBadge } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import type { ObjectSummary } from '../../map/types';
import ObjectRow from '../../objects/components/ObjectRow';

interface ObjectSummaryRowProps {
  object: ObjectSummary;
  layer: Layer;
  distanceMeters?: number;
  /** Omit it when the card around the row takes the tap. */
  onPress?: () => void;
}

export default function ObjectSummaryRow({ object, layer, distanceMeters, onPress }: ObjectSummaryRowProps) {
  const format = useFormat();
  const isSynced = object.syncState === 'synced';

  return (
    <ObjectRow
      layer={layer}
      attributes={object.attributes}
      detail={distanceMeters === undefined ? undefined : format.formatLength(Math.round(distanceMeters))}
      trailing={!isSynced && <SyncStateBadge syncState={object.syncState} />}
      hasChevron={isSynced}
      onPress={onPress}
    />
  );
}
