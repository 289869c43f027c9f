import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';

import { MAX_PHOTO_BYTES, MAX_PHOTOS_PER_OBJECT } from '../../../config/limits';
import { colors, PHOTO_TILE_SIZE, radius, spacing } from '../../../config/theme';
import { AppText, Banner, Button, FieldLabel, Icon, Touchable, type IconName } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import type { PhotoOrigin, PhotoPicker } from '../hooks/usePhotoPicker';
import PhotoGrid from './PhotoGrid';

const ORIGINS: { origin: PhotoOrigin; icon: IconName }[] = [
  { origin: 'camera', icon: 'photo-camera' },
  { origin: 'gallery', icon: 'photo-library' },
];

interface PhotoSectionProps {
  objectId: string;
  attachmentIds: string[];
  title: string;
  picker: PhotoPicker;
  onRemove: (attachmentId: string) => void;
}

/** The photos of a form, after the tiles that add one. */
export default function PhotoSection({ objectId, attachmentIds, title, picker, onRemove }: PhotoSectionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { activeOrigin, errorCode, addPhotos } = picker;
  const isFull = attachmentIds.length >= MAX_PHOTOS_PER_OBJECT;
  const limitMessage = t('photos.limitReached', { max: MAX_PHOTOS_PER_OBJECT });
  const color = isFull ? colors.disabled : colors.accent;

  return (
    <View style={styles.section}>
      <FieldLabel label={t('photos.title')} hint={`${attachmentIds.length} / ${MAX_PHOTOS_PER_OBJECT}`} />
      <PhotoGrid objectId={objectId} attachmentIds={attachmentIds} title={title} onRemove={onRemove}>
        {ORIGINS.map(({ origin, icon }) => (
          <Touchable
            key={origin}
            aria-label={t(`photos.origin.${origin}`)}
            disabled={isFull || activeOrigin !== null}
            disabledHint={isFull ? limitMessage : undefined}
            onPress={() => void addPhotos(origin)}
            style={[styles.tile, isFull && styles.disabledTile]}
          >
            {activeOrigin === origin ? <ActivityIndicator color={color} /> : <Icon name={icon} color={color} />}
            <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
              {t(`photos.origin.${origin}`)}
            </AppText>
          </Touchable>
        ))}
      </PhotoGrid>
      {isFull && (
        <AppText variant="caption" color={colors.textSecondary}>
          {limitMessage}
        </AppText>
      )}
      {errorCode && (
        <Banner
          tone="warning"
          icon="no-photography"
          message={t(`photos.problem.${errorCode}`, { size: format.formatBytes(MAX_PHOTO_BYTES) })}
        >
          {(errorCode === 'cameraDenied' || errorCode === 'galleryDenied') && (
            <Button
              variant="text"
              isCompact
              label={t('photos.openSettings')}
              onPress={() => void Linking.openSettings()}
              style={styles.settingsButton}
            />
          )}
        </Banner>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  tile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.accentSoft,
  },
  disabledTile: { backgroundColor: colors.control },
  settingsButton: { backgroundColor: colors.card },
});
