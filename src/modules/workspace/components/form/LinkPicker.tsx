import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, shadows } from '../../../../config/theme';
import type { Geometry, Layer } from '../../../../types/domain';
import { computeBounds, getOutline } from '../../../../utils/bounds';
import { Button, Screen } from '../../../common/components';
import GeometryShape from '../../../map/components/GeometryShape';
import MapControls from '../../../map/components/MapControls';
import ProjectMap from '../../../map/components/ProjectMap';
import SelectionHighlight from '../../../map/components/SelectionHighlight';
import type { MapCamera, ObjectSummary, Viewport } from '../../../map/types';
import { findNearestPosition, getGeometryCenter } from '../../../map/utils/geometryDistance';
import LinkCandidateList, { type LinkCandidate } from '../../../relations/components/LinkCandidateList';
import { getLinkRejection } from '../../../objects/utils/linkRules';
import { useLinkCandidates } from '../../hooks/useLinkCandidates';
import LinkPickerMessage from './LinkPickerMessage';

interface LinkPickerProps {
  objectId: string;
  layer: Layer;
  geometry: Geometry;
  linkedObjectIds: string[];
  onPick: (objectId: string) => void;
  onCancel: () => void;
}

export default function LinkPicker({ objectId, layer, geometry, linkedObjectIds, onPick, onCancel }: LinkPickerProps) {
  const { t } = useTranslation();
  const cameraRef = useRef<MapCamera>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [tappedCandidates, setTappedCandidates] = useState<LinkCandidate[]>([]);
  const [selected, setSelected] = useState<LinkCandidate | null>(null);
  const { filter, nearbyCandidates, toCandidates } = useLinkCandidates(layer, objectId, geometry);
  const candidates = tappedCandidates.length > 0 ? tappedCandidates : nearbyCandidates;
  const instruction = tappedCandidates.length > 1 ? t('relations.picker.underTap') : t('relations.picker.instruction');
  const rejection = selected && getLinkRejection({ objectId, layer, linkedObjectIds }, selected);
  const rejectionMessage = rejection && t(`relations.rejection.${rejection}`);

  const handleObjectsPress = (objects: ObjectSummary[]): void => {
    const hits = toCandidates(objects);
    setTappedCandidates(hits);
    setSelected(hits.length > 1 ? null : (hits[0] ?? null));
  };

  const handleSelect = (candidate: LinkCandidate): void => {
    setSelected(candidate);
    cameraRef.current?.centerOn(
      findNearestPosition(candidate.geometry, viewport?.center ?? getGeometryCenter(geometry)),
    );
  };

  return (
    <Screen
      title={t('relations.link')}
      subtitle={filter.layers.map(({ name }) => name).join(', ')}
      onBack={onCancel}
      isScrollable={false}
      footer={
        <Button
          icon="link"
          label={t('relations.picker.confirm')}
          disabled={!selected || rejection !== null}
          disabledHint={rejectionMessage ?? instruction}
          onPress={() => selected && onPick(selected.localId)}
        />
      }
    >
      <View style={styles.map}>
        <ProjectMap
          ref={cameraRef}
          projectId={layer.projectId}
          filter={filter}
          initialBounds={computeBounds(getOutline(geometry))}
          onObjectsPress={handleObjectsPress}
          onViewportSettle={setViewport}
        >
          <GeometryShape geometry={geometry} color={layer.color} isDashed />
          {selected && <SelectionHighlight geometry={selected.geometry} color={selected.layer.color} />}
        </ProjectMap>
        <View style={styles.mapControls}>
          <MapControls
            projectId={layer.projectId}
            filter={filter}
            viewport={viewport}
            onLocate={(position) => cameraRef.current?.centerOn(position)}
          />
        </View>
      </View>
      <View style={styles.panel}>
        <LinkPickerMessage
          instruction={instruction}
          rejectionMessage={rejectionMessage}
          hasNoCandidates={candidates?.length === 0}
        />
        <LinkCandidateList
          candidates={candidates ?? []}
          linkedObjectIds={linkedObjectIds}
          selectedId={selected?.localId}
          onSelect={handleSelect}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 3 },
  mapControls: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  // A fixed share of the screen, so that the map does not resize under the user's finger.
  panel: { flex: 2, backgroundColor: colors.card, ...shadows.sheet },
});
