import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { colors, PHOTO_TILE_SIZE, radius, spacing } from '../../../config/theme';
import { AppText, Icon, Touchable } from '../../common/components';
import { usePhotoUri } from '../hooks/usePhotoUri';

interface PhotoThumbnailProps {
  attachmentId: string;
  objectId: string;
  /** The photo's zero-based position, for its accessible name. */
  index: number;
  onPress?: () => void;
}

export default function PhotoThumbnail({ attachmentId, objectId, index, onPress }: PhotoThumbnailProps) {
  const { t } = useTranslation();
  const { uri, isLoading } = usePhotoUri(attachmentId, objectId);
  const isMissing = uri === null && !isLoading;
  const name = t('photos.photoLabel', { number: index + 1 });
  const label = isMissing ? `${name}, ${t('photos.notDownloaded')}` : name;

  const content = (
    <>
      {uri !== null && <Image testID="photo-thumbnail" source={{ uri }} resizeMethod="resize" style={styles.image} />}
      {uri === null && isLoading && <ActivityIndicator color={colors.textSecondary} />}
      {isMissing && (
        <>
          <Icon name="cloud-off" size={20} color={colors.textSecondary} />
          <AppText variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1} style={styles.missingText}>
            {t('photos.notDownloaded')}
          </AppText>
        </>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={styles.tile}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: colors.control,
  },
  image: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE },
  missingText: { paddingHorizontal: spacing.xs, textAlign: 'center' },
});
