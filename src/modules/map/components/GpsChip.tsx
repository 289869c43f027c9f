import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { radius, shadows, spacing, tones, TOUCH_TARGET, type Tone } from '../../../config/theme';
import { useAppStore } from '../../../store/hooks';
import { AppText, ConfirmDialog, Icon, Touchable, type IconName } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import { showTooltip } from '../../common/toasts';
import { getGpsStatus, type GpsStatus } from '../utils/gpsStatus';

const APPEARANCES: Record<GpsStatus, { tone: Tone; icon: IconName }> = {
  good: { tone: 'success', icon: 'gps-fixed' },
  poor: { tone: 'warning', icon: 'gps-not-fixed' },
  searching: { tone: 'neutral', icon: 'location-searching' },
  off: { tone: 'error', icon: 'location-off' },
  approximate: { tone: 'warning', icon: 'location-searching' },
  denied: { tone: 'error', icon: 'gps-off' },
};

/** The state and accuracy of the GPS. A tap explains it, or leads to the permission in the system settings. */
export default function GpsChip() {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useAppStore(getGpsStatus);
  const accuracyMeters = useAppStore((state) => Math.ceil(state.gpsFix?.accuracyMeters ?? 0));
  const thresholdMeters = useAppStore((state) => state.settings.gpsThresholdMeters);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const { tone, icon } = APPEARANCES[status];
  const { color, background } = tones[tone];
  const label = t(`map.gps.labels.${status}`, { accuracy: format.formatLength(accuracyMeters) });
  const hint = t(`map.gps.hints.${status}`, { threshold: format.formatLength(thresholdMeters) });
  const needsPermission = status === 'denied' || status === 'approximate';

  const handleOpenSettings = () => {
    setIsDialogOpen(false);
    void Linking.openSettings();
  };

  return (
    <>
      <Touchable
        aria-label={t('map.gps.title', { status: label })}
        onPress={() => (needsPermission ? setIsDialogOpen(true) : showTooltip(hint))}
        style={styles.target}
      >
        <View style={[styles.pill, { backgroundColor: background }]}>
          <Icon name={icon} size={18} color={color} />
          <AppText variant="label" color={color} style={styles.label}>
            {label}
          </AppText>
        </View>
      </Touchable>
      {isDialogOpen && needsPermission && (
        <ConfirmDialog
          title={label}
          message={hint}
          confirmLabel={t('map.gps.openSettings')}
          cancelLabel={t('common.close')}
          onConfirm={handleOpenSettings}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  target: { maxWidth: '100%', minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radius.pill,
    ...shadows.floating,
  },
});
