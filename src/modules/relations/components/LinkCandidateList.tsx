import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../../config/theme';
import type { FeatureObject, Layer } from '../../../types/domain';
import { Badge, RadioIcon, Touchable } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import ObjectRow from '../../objects/components/ObjectRow';

export interface LinkCandidate extends Pick<FeatureObject, 'localId' | 'layerId' | 'geometry' | 'attributes'> {
  layer: Layer;
  /** From the object that is being linked. */
  distanceMeters: number;
}

interface LinkCandidateListProps {
  candidates: LinkCandidate[];
  linkedObjectIds: string[];
  selectedId: string | undefined;
  onSelect: (candidate: LinkCandidate) => void;
}

export default function LinkCandidateList({
  candidates,
  linkedObjectIds,
  selectedId,
  onSelect,
}: LinkCandidateListProps) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <ScrollView role="radiogroup" contentContainerStyle={styles.list}>
      {candidates.map((candidate) => {
        const isSelected = candidate.localId === selectedId;
        return (
          <Touchable
            key={candidate.localId}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(candidate)}
            style={[styles.row, isSelected && styles.selectedRow]}
          >
            <ObjectRow
              layer={candidate.layer}
              attributes={candidate.attributes}
              detail={t('relations.picker.distance', {
                distance: format.formatLength(Math.round(candidate.distanceMeters)),
              })}
              trailing={
                linkedObjectIds.includes(candidate.localId) ? (
                  <Badge tone="neutral" icon="link" label={t('relations.linked')} />
                ) : (
                  <RadioIcon isSelected={isSelected} />
                )
              }
            />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  row: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.card },
  selectedRow: { backgroundColor: colors.accentSoft },
});
