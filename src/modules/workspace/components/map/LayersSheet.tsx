import { useTranslation } from 'react-i18next';

import { colors } from '../../../../config/theme';
import { useAccountQuery } from '../../../../store/hooks';
import { AppText, Divider, IconAvatar, ListRow, SectionTitle, SheetFrame, SwitchRow } from '../../../common/components';
import { useLayerVisibility } from '../../../map/hooks/useVisibleLayers';
import LayerIcon from '../../../objects/components/LayerIcon';

interface LayersSheetProps {
  projectId: string;
  onMeasure: () => void;
  onShowProject: () => void;
  onClose: () => void;
}

export default function LayersSheet({ projectId, onMeasure, onShowProject, onClose }: LayersSheetProps) {
  const { t } = useTranslation();
  const { layers = [], visibleLayers, setLayerVisible } = useLayerVisibility(projectId);
  const { data: objectCounts } = useAccountQuery(['layerObjectCounts', layers.map((layer) => layer.id)], (services) =>
    services.mapQueries.countObjectsByLayer(layers),
  );

  return (
    <SheetFrame title={t('map.layers.title')} onClose={onClose} testID="layers-sheet">
      {layers.length === 0 && <AppText color={colors.textSecondary}>{t('map.layers.none')}</AppText>}
      {layers.map((layer) => (
        <SwitchRow
          key={layer.id}
          title={layer.name}
          subtitle={objectCounts ? t('map.layers.objectCount', { count: objectCounts[layer.id] ?? 0 }) : ' '}
          leading={<LayerIcon layer={layer} size={40} />}
          value={visibleLayers.includes(layer)}
          onChange={(isVisible) => setLayerVisible(layer.id, isVisible)}
        />
      ))}
      <Divider />
      <SectionTitle title={t('tools.title')} />
      <ListRow
        title={t('tools.measure')}
        subtitle={t('tools.measureHint')}
        leading={<IconAvatar icon="straighten" size={40} />}
        onPress={onMeasure}
      />
      <ListRow
        title={t('map.showProject')}
        leading={<IconAvatar icon="zoom-out-map" size={40} />}
        onPress={onShowProject}
      />
    </SheetFrame>
  );
}
