import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../config/theme';
import { useAccount } from '../../../store/hooks';
import type { SyncProgress } from '../../../types/domain';
import { Button, Card, ListRow, ProgressBar } from '../../common/components';
import { SYNC_STEPS } from '../services/syncSteps';

interface SyncProgressPanelProps {
  progress: SyncProgress;
}

export default function SyncProgressPanel({ progress }: SyncProgressPanelProps) {
  const { t } = useTranslation();
  const { sync } = useAccount().services;
  const { step, completedCount, totalCount } = progress;
  const stepIndex = SYNC_STEPS.indexOf(step);
  const label = t(`sync.step.${step}`);
  const details = [t('sync.stepNumber', { number: stepIndex + 1, stepCount: SYNC_STEPS.length })];
  if (totalCount && step !== 'schema') details.push(t('download.progress', { completedCount, totalCount }));

  return (
    <Card testID="sync-progress">
      <ListRow
        leading={<ActivityIndicator size="large" color={colors.accent} style={styles.spinner} />}
        title={label}
        subtitle={details.join(' · ')}
      />
      <ProgressBar
        label={label}
        completedCount={stepIndex + (totalCount ? completedCount / totalCount : 0)}
        totalCount={SYNC_STEPS.length}
      />
      <View style={styles.actions}>
        {step === 'attachments' && (
          <Button
            variant="tonal"
            label={t('sync.skipPhotos')}
            onPress={() => sync.skipPhotos()}
            style={styles.action}
          />
        )}
        <Button
          variant="neutral"
          icon="stop"
          label={t('sync.stop')}
          onPress={() => sync.stop()}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  spinner: { width: 44, height: 44 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
