import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/theme';
import type { AttributeValue, ConflictDetails, ConflictSelection, ConflictSide, FieldDef } from '../../../types/domain';
import { computeDistance } from '../../../utils/geodesy';
import { AppText } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import { formatAttributeValue } from '../../objects/utils/formatAttributeValue';
import ConflictChoiceCard from './ConflictChoiceCard';
import ConflictMap from './ConflictMap';
import ConflictPhotosCard from './ConflictPhotosCard';

interface ConflictDifferencesProps {
  details: ConflictDetails;
  title: string;
  /** Null only compares the two sides. */
  selection: ConflictSelection | null;
  onChange: (changes: Partial<ConflictSelection>) => void;
}

/** One card for each differing field, for the geometry and for the photos. */
export default function ConflictDifferences({ details, title, selection, onChange }: ConflictDifferencesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { objectId, fields, geometryChangedBy, photos, equalFieldCount, mine, server } = details;
  const attachmentIds = photos.map((photo) => photo.attachmentId);

  function describeValue(field: FieldDef, value: AttributeValue): string {
    return formatAttributeValue(field, value, format, t) ?? t('conflicts.noValue');
  }

  function describeGeometry(side: ConflictSide): string {
    if (geometryChangedBy !== side && geometryChangedBy !== 'both') return t('conflicts.unchanged');
    if (mine.geometry.type !== 'Point' || server.geometry.type !== 'Point') return t('conflicts.reshaped');
    if (geometryChangedBy === 'both') return t('conflicts.moved');
    const distanceMeters = computeDistance(mine.geometry.coordinates, server.geometry.coordinates);
    return t('conflicts.movedBy', { distance: format.formatLength(distanceMeters) });
  }

  return (
    <>
      {fields.map(({ field, changedBy, ...values }) => (
        <ConflictChoiceCard
          key={field.key}
          label={field.label[format.language]}
          values={{ mine: describeValue(field, values.mine), server: describeValue(field, values.server) }}
          isChangedByBoth={changedBy === 'both'}
          selectedSide={selection?.fields[field.key] ?? null}
          onSelect={(side) => onChange({ fields: { ...selection?.fields, [field.key]: side } })}
        />
      ))}
      {geometryChangedBy && (
        <ConflictChoiceCard
          label={mine.geometry.type === 'Point' ? t('conflicts.position') : t('conflicts.shape')}
          values={{ mine: describeGeometry('mine'), server: describeGeometry('server') }}
          isChangedByBoth={geometryChangedBy === 'both'}
          selectedSide={selection?.geometry ?? null}
          onSelect={(geometry) => onChange({ geometry })}
        >
          <ConflictMap details={details} />
        </ConflictChoiceCard>
      )}
      {photos.length > 0 && (
        <ConflictPhotosCard
          objectId={objectId}
          photos={photos}
          selectedIds={selection?.attachmentIds ?? null}
          onChange={(selectedIds) => onChange({ attachmentIds: selectedIds })}
          onOpenPhoto={(initialIndex) =>
            navigation.navigate('PhotoViewer', { objectId, attachmentIds, initialIndex, title })
          }
        />
      )}
      {equalFieldCount > 0 && (
        <AppText variant="detail" color={colors.textSecondary}>
          {fields.length > 0 ? t('conflicts.equalFields', { count: equalFieldCount }) : t('conflicts.allFieldsEqual')}
        </AppText>
      )}
    </>
  );
}
