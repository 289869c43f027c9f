import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, spacing, TOUCH_TARGET } from '../../../config/theme';
import { Icon, Touchable } from '../../common/components';
import PhotoThumbnail from './PhotoThumbnail';

const REMOVE_DISC_SIZE = 24;

interface PhotoGridProps {
  objectId: string;
  attachmentIds: string[];
  /** The viewer's title. */
  title: string;
  /** Tiles that precede the photos. */
  children?: ReactNode;
  onRemove?: (attachmentId: string) => void;
}

/** Thumbnails that open the photo viewer. */
export default function PhotoGrid({ objectId, attachmentIds, title, children, onRemove }: PhotoGridProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.grid}>
      {children}
      {attachmentIds.map((attachmentId, index) => (
        <View key={attachmentId}>
          <PhotoThumbnail
            attachmentId={attachmentId}
            objectId={objectId}
            index={index}
            onPress={() => navigation.navigate('PhotoViewer', { objectId, attachmentIds, initialIndex: index, title })}
          />
          {onRemove && (
            <Touchable
              aria-label={t('photos.remove', { number: index + 1 })}
              onPress={() => onRemove(attachmentId)}
              style={styles.removeButton}
            >
              <View style={styles.removeDisc}>
                <Icon name="close" size={16} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // It overhangs the corner, so that a tap on the middle of the photo opens it instead of removing it.
  removeButton: {
    position: 'absolute',
    top: -spacing.lg,
    right: -spacing.lg,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: 'flex-end',
    padding: spacing.xs,
  },
  removeDisc: {
    width: REMOVE_DISC_SIZE,
    height: REMOVE_DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
});
