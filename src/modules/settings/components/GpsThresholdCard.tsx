import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_GPS_THRESHOLD_METERS, MIN_GPS_THRESHOLD_METERS } from '../../../config/limits';
import { colors } from '../../../config/theme';
import { useAppStore } from '../../../store/hooks';
import { AppText, Card, Stepper } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';

export default function GpsThresholdCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const thresholdMeters = useAppStore((state) => state.settings.gpsThresholdMeters);
  const updateSettings = useAppStore((state) => state.updateSettings);

  return (
    <Card style={styles.card}>
      <AppText variant="detail" color={colors.textSecondary} style={styles.hint}>
        {t('settings.gpsThresholdHint')}
      </AppText>
      <Stepper
        value={thresholdMeters}
        min={MIN_GPS_THRESHOLD_METERS}
        max={MAX_GPS_THRESHOLD_METERS}
        decreaseLabel={t('settings.decreaseThreshold')}
        increaseLabel={t('settings.increaseThreshold')}
        onChange={(gpsThresholdMeters) => updateSettings({ gpsThresholdMeters })}
      >
        <AppText variant="subtitle" aria-live="polite" style={styles.value}>
          {format.formatLength(thresholdMeters)}
        </AppText>
      </Stepper>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  hint: { flex: 1 },
  value: { minWidth: 48, textAlign: 'center' },
});
