import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { colors, spacing, withOpacity } from '../../../config/theme';
import type { RootScreenProps } from '../../../types/navigation';
import { AppText, IconButton } from '../../common/components';
import PhotoPage from '../components/PhotoPage';
import PhotoRetryButton from '../components/PhotoRetryButton';

/** The current photo and its two neighbours. A decoded photo takes about 20 MB. */
const MOUNTED_PAGE_COUNT = 3;

export default function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>) {
  const { objectId, attachmentIds, initialIndex, title } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const attachmentId = attachmentIds[index];

  const showPage = (pageIndex: number): void => {
    galleryRef.current?.setIndex(pageIndex);
    setIndex(pageIndex);
  };

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Gallery
        ref={galleryRef}
        data={attachmentIds}
        keyExtractor={(id) => id}
        renderItem={(id, pageIndex) => <PhotoPage attachmentId={id} objectId={objectId} index={pageIndex} />}
        initialIndex={initialIndex}
        windowSize={MOUNTED_PAGE_COUNT}
        gap={spacing.lg}
        onIndexChange={setIndex}
      />
      <View style={[styles.bar, styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton icon="close" color={colors.onAccent} label={t('common.close')} onPress={navigation.goBack} />
        <AppText variant="subtitle" role="heading" color={colors.onAccent} numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {attachmentId && <PhotoRetryButton attachmentId={attachmentId} objectId={objectId} />}
      </View>
      {attachmentIds.length > 1 && (
        <View style={[styles.bar, styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
          <IconButton
            icon="chevron-left"
            color={colors.onAccent}
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => showPage(index - 1)}
          />
          <AppText variant="label" color={colors.onAccent}>
            {t('photos.pageNumber', { number: index + 1, total: attachmentIds.length })}
          </AppText>
          <IconButton
            icon="chevron-right"
            color={colors.onAccent}
            label={t('photos.next')}
            disabled={index === attachmentIds.length - 1}
            onPress={() => showPage(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.photoBackground },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: withOpacity(colors.photoBackground, 0.6),
  },
  header: { top: 0 },
  footer: { bottom: 0, justifyContent: 'center', gap: spacing.xxl },
  title: { flex: 1 },
});
