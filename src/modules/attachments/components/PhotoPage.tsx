import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, useImageResolution } from 'react-native-zoom-toolkit';

import { colors, spacing } from '../../../config/theme';
import { useAppStore } from '../../../store/hooks';
import { AppText, Icon } from '../../common/components';
import { usePhotoUri } from '../hooks/usePhotoUri';

interface PhotoPageProps {
  attachmentId: string;
  objectId: string;
  index: number;
}

/** One page of the photo viewer. */
export default function PhotoPage({ attachmentId, objectId, index }: PhotoPageProps) {
  const { t } = useTranslation();
  const { uri, isLoading } = usePhotoUri(attachmentId, objectId);
  const isOnline = useAppStore((state) => state.isOnline);

  if (uri !== null) return <FittedImage uri={uri} label={t('photos.photoLabel', { number: index + 1 })} />;
  if (isLoading) return <ActivityIndicator size="large" color={colors.onAccent} />;
  return (
    <View style={styles.missing}>
      <Icon name="cloud-off" size={48} color={colors.disabled} />
      <AppText variant="subtitle" color={colors.onAccent}>
        {t('photos.notDownloaded')}
      </AppText>
      <AppText color={colors.disabled} style={styles.message}>
        {isOnline ? t('photos.notDownloadedOnline') : t('photos.notDownloadedOffline')}
      </AppText>
    </View>
  );
}

interface FittedImageProps {
  uri: string;
  label: string;
}

/** The view has the photo's own proportions, so that panning a zoomed photo stops at its edges. */
function FittedImage({ uri, label }: FittedImageProps) {
  const windowSize = useWindowDimensions();
  const { resolution = windowSize } = useImageResolution({ uri });

  return (
    <Image
      accessible
      testID="photo-page"
      aria-label={label}
      source={{ uri }}
      resizeMode="contain"
      // Android would otherwise decode it at the view's size, which blurs when zoomed.
      resizeMethod="scale"
      style={fitContainer(resolution.width / resolution.height, windowSize)}
    />
  );
}

const styles = StyleSheet.create({
  missing: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxxl },
  message: { textAlign: 'center' },
});
