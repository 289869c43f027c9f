import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, tones, type Tone } from '../../../config/theme';
import { useAccountQuery, useAppStore } from '../../../store/hooks';
import type { PendingCounts, SyncRun } from '../../../types/domain';
import { Banner, Button, Card, IconAvatar, ListRow, type IconName } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import { useStartSync } from '../hooks/useStartSync';
import SyncProgressPanel from './SyncProgressPanel';

type Headline = 'upToDate' | 'waiting' | 'partial' | 'failed';

const APPEARANCES: Record<Headline, { tone: Tone; icon: IconName }> = {
  upToDate: { tone: 'success', icon: 'cloud-done' },
  waiting: { tone: 'info', icon: 'cloud-upload' },
  partial: { tone: 'warning', icon: 'sync-problem' },
  failed: { tone: 'error', icon: 'sync-disabled' },
};

interface SyncStatusCardProps {
  counts: PendingCounts;
}

export default function SyncStatusCard({ counts }: SyncStatusCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const startSync = useStartSync();
  const isOnline = useAppStore((state) => state.isOnline);
  const progress = useAppStore((state) => state.syncProgress);
  const lastRun = useAccountQuery(['lastSyncRun'], ({ sync }) => sync.getLastRun()).data ?? null;
  const interruption = getCurrentInterruption(lastRun, counts);
  const headline = getHeadline(lastRun, interruption, counts);
  const { tone, icon } = APPEARANCES[headline];
  const syncControl = { disabled: !isOnline, disabledHint: t('common.needsConnection'), style: styles.action };

  function describeRun({ finishedAt, startedAt, sent, failed, conflicts }: SyncRun): string {
    const totals: string[] = [];
    if (sent > 0) totals.push(t('sync.sentCount', { count: sent }));
    if (failed > 0) totals.push(t('sync.failedCount', { count: failed }));
    if (conflicts > 0) totals.push(t('sync.conflictCount', { count: conflicts }));
    const time = format.formatDateTime(finishedAt ?? startedAt);
    const timeText = headline === 'failed' ? t('sync.lastAttempt', { time }) : t('sync.lastRun', { time });
    return totals.length > 0 ? `${timeText}\n${totals.join(', ')}` : timeText;
  }

  if (progress) return <SyncProgressPanel progress={progress} />;

  return (
    <Card testID="sync-status">
      <ListRow
        leading={<IconAvatar icon={icon} color={tones[tone].color} />}
        title={t(`sync.headline.${headline}`)}
        subtitle={lastRun ? describeRun(lastRun) : t('sync.neverRun')}
      />
      {!isOnline && <Banner tone="neutral" icon="cloud-off" message={t('sync.offline')} />}
      {isOnline && interruption && <Banner tone={tone} icon="info" message={t(`sync.interruption.${interruption}`)} />}
      <View style={styles.actions}>
        <Button {...syncControl} icon="sync" label={t('sync.syncNow')} onPress={startSync} />
        {counts.failed > 0 && (
          <Button
            {...syncControl}
            variant="tonal"
            label={t('sync.retryFailed')}
            onPress={() => startSync({ onlyFailed: true })}
          />
        )}
      </View>
    </Card>
  );
}

/** An interruption that only left changes on the device no longer applies once the user has discarded them. */
function getCurrentInterruption(lastRun: SyncRun | null, counts: PendingCounts): SyncRun['interruption'] {
  const interruption = lastRun?.interruption ?? null;
  const concernsPendingChanges = interruption === 'accessRemoved' || interruption === 'photosSkipped';
  return concernsPendingChanges && counts.total === 0 ? null : interruption;
}

function getHeadline(lastRun: SyncRun | null, interruption: SyncRun['interruption'], counts: PendingCounts): Headline {
  if (lastRun?.status === 'failed') return 'failed';
  // A partial run whose failures the user has since settled no longer needs attention.
  if (lastRun?.status === 'partial' && (interruption || counts.failed + counts.conflicts > 0)) return 'partial';
  return counts.total > 0 ? 'waiting' : 'upToDate';
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
