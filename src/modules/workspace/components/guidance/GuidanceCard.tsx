import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, tones } from '../../../../config/theme';
import { AppText, Button, IconAvatar, KeepAwake } from '../../../common/components';
import { useFormat } from '../../../common/hooks/useFormat';
import { getObjectTitle } from '../../../objects/utils/getObjectTitle';
import { useGuidance } from '../../hooks/useGuidance';
import type { MapObject } from '../../hooks/useMapObject';
import FloatingCard from '../map/FloatingCard';

const AVATAR_SIZE = 52;

interface GuidanceCardProps {
  target: MapObject;
  onOpen: () => void;
  onStop: () => void;
}

/** The live distance and direction to an object. The arrow matches the map, where north is up. */
export default function GuidanceCard({ target: { object, layer }, onOpen, onStop }: GuidanceCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const guidance = useGuidance(object.geometry);
  const hasArrived = guidance?.hasArrived ?? false;
  useArrivalHaptic(hasArrived);

  return (
    <FloatingCard testID="guidance-card" closeLabel={t('tools.guidance.stop')} onClose={onStop}>
      <KeepAwake />
      {!guidance && <IconAvatar icon="location-searching" color={colors.textSecondary} size={AVATAR_SIZE} />}
      {hasArrived && <IconAvatar icon="check" color={tones.success.color} size={AVATAR_SIZE} />}
      {guidance && !hasArrived && (
        <View style={{ transform: [{ rotate: `${guidance.bearingDegrees}deg` }] }}>
          <IconAvatar icon="navigation" size={AVATAR_SIZE} />
        </View>
      )}
      <View style={styles.texts}>
        {guidance && !hasArrived ? (
          <AppText variant="heading">
            {format.formatLength(Math.round(guidance.distanceMeters))}
            <AppText variant="bodyStrong"> {t(`tools.guidance.directions.${guidance.direction}`)}</AppText>
          </AppText>
        ) : (
          <AppText variant="bodyStrong" aria-live="polite" color={hasArrived ? tones.success.color : colors.text}>
            {hasArrived ? t('tools.guidance.arrived') : t('tools.guidance.waiting')}
          </AppText>
        )}
        <AppText variant="detail" color={colors.textSecondary} numberOfLines={1}>
          {getObjectTitle(layer, object.attributes, format, t)}
        </AppText>
      </View>
      {hasArrived && <Button isCompact label={t('tools.guidance.open')} onPress={onOpen} />}
    </FloatingCard>
  );
}

/** Vibrates at the first arrival only, because fixes scatter around the edge of the arrival radius. */
function useArrivalHaptic(hasArrived: boolean): void {
  const hasVibratedRef = useRef(false);
  useEffect(() => {
    if (!hasArrived || hasVibratedRef.current) return;
    hasVibratedRef.current = true;
    void notificationAsync(NotificationFeedbackType.Success);
  }, [hasArrived]);
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
