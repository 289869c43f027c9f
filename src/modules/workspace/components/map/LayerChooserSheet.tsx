import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { GeometryType, Layer } from '../../../../types/domain';
import { Banner, ListRow, SectionTitle, SheetFrame } from '../../../common/components';
import LayerIcon from '../../../objects/components/LayerIcon';

const GEOMETRY_TYPES: GeometryType[] = ['point', 'line', 'polygon'];

interface LayerChooserSheetProps {
  layers: Layer[];
  onChoose: (layer: Layer) => void;
  onClose: () => void;
}

/** Lists the layers by geometry type, so that one tap chooses both. */
export default function LayerChooserSheet({ layers, onChoose, onClose }: LayerChooserSheetProps) {
  const { t } = useTranslation();

  return (
    <SheetFrame title={t('map.add.title')} onClose={onClose} testID="layer-chooser">
      {GEOMETRY_TYPES.map((geometryType) => {
        const matchingLayers = layers.filter((layer) => layer.geometryType === geometryType);
        return (
          <Fragment key={geometryType}>
            <SectionTitle title={t(`map.add.types.${geometryType}`)} />
            {matchingLayers.length === 0 && (
              <Banner tone="neutral" icon="info-outline" message={t(`map.add.noLayer.${geometryType}`)} />
            )}
            {matchingLayers.map((layer) => (
              <ListRow
                key={layer.id}
                title={layer.name}
                leading={<LayerIcon layer={layer} size={40} />}
                onPress={() => onChoose(layer)}
              />
            ))}
          </Fragment>
        );
      })}
    </SheetFrame>
  );
}
