import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../config/theme';
import { AppText, Button, KeepAwake, ProgressBar } from '../../common/components';
import type { DownloadProgress } from '../services/ProjectDownloadService';

interface DownloadProgressPanelProps {
  progress: DownloadProgress;
  onCancel: () => void;
}

export default function DownloadProgressPanel({ progress, onCancel }: DownloadProgressPanelProps) {
  const { t } = useTranslation();
  const { step, completedCount, totalCount } = progress;
  const label = t(`download.step.${step}`);

  return (
    <>
      <KeepAwake />
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{label}</AppText>
        {step !== 'schema' && (
          <AppText variant="detail" color={colors.textSecondary}>
            {t('download.progress', { completedCount, totalCount })}
          </AppText>
        )}
      </View>
      <ProgressBar label={label} completedCount={completedCount} totalCount={totalCount} />
      <Button variant="neutral" label={t('common.cancel')} onPress={onCancel} style={styles.cancel} />
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  cancel: { marginTop: spacing.xs },
});
