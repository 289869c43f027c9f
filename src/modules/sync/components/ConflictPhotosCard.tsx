import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PHOTOS_PER_OBJECT } from '../../../config/limits';
import { colors, spacing } from '../../../config/theme';
import type { ConflictComparison } from '../../../types/domain';
import PhotoThumbnail from '../../attachments/components/PhotoThumbnail';
import { AppText, Banner, Card, Chip } from '../../common/components';

interface ConflictPhotosCardProps {
  objectId: string;
  photos: ConflictComparison['photos'];
  /** Null only shows the photos, for a conflict that is settled as a whole. */
  selectedIds: string[] | null;
  onChange: (selectedIds: string[]) => void;
  onOpenPhoto: (index: number) => void;
}

export default function ConflictPhotosCard({
  objectId,
  photos,
  selectedIds,
  onChange,
  onOpenPhoto,
}: ConflictPhotosCardProps) {
  const { t } = useTranslation();
  const excessCount = (selectedIds?.length ?? 0) - MAX_PHOTOS_PER_OBJECT;

  function renderChoice({ attachmentId, listedBy }: ConflictComparison['photos'][number]) {
    const label = t(`conflicts.side.${listedBy}`);
    if (!selectedIds)
      return (
        <AppText variant="caption" color={colors.textSecondary}>
          {label}
        </AppText>
      );
    const isSelected = selectedIds.includes(attachmentId);
    const toggledIds = isSelected ? selectedIds.filter((id) => id !== attachmentId) : [...selectedIds, attachmentId];
    return <Chip label={label} icon="add" isSelected={isSelected} onPress={() => onChange(toggledIds)} />;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="label">{selectedIds ? t('conflicts.photosToKeep') : t('sync.counts.attachments')}</AppText>
        {selectedIds && (
          <AppText variant="captionStrong" color={colors.textSecondary}>
            {`${selectedIds.length} / ${MAX_PHOTOS_PER_OBJECT}`}
          </AppText>
        )}
      </View>
      {excessCount > 0 && (
        <Banner tone="error" icon="error" message={t('conflicts.tooManyPhotos', { count: excessCount })} />
      )}
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.attachmentId} style={styles.photo}>
            <PhotoThumbnail
              objectId={objectId}
              attachmentId={photo.attachmentId}
              index={index}
              onPress={() => onOpenPhoto(index)}
            />
            {renderChoice(photo)}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: { alignItems: 'center' },
});
