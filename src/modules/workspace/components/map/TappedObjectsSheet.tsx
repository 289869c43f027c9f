import { useTranslation } from 'react-i18next';

import type { Layer } from '../../../../types/domain';
import { SheetFrame } from '../../../common/components';
import type { ObjectSummary } from '../../../map/types';
import ObjectSummaryRow from '../ObjectSummaryRow';

interface TappedObjectsSheetProps {
  objects: ObjectSummary[];
  layers: Layer[];
  onChoose: (object: ObjectSummary) => void;
  onClose: () => void;
}

/** Asks which of several objects under one tap the user meant. */
export default function TappedObjectsSheet({ objects, layers, onChoose, onClose }: TappedObjectsSheetProps) {
  const { t } = useTranslation();

  return (
    <SheetFrame title={t('map.tappedObjects', { count: objects.length })} onClose={onClose} testID="tapped-objects">
      {objects.map((object) => {
        const layer = layers.find(({ id }) => id === object.layerId);
        return (
          layer && (
            <ObjectSummaryRow key={object.localId} object={object} layer={layer} onPress={() => onChoose(object)} />
          )
        );
      })}
    </SheetFrame>
  );
}
