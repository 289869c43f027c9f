import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { useAppStore } from '../../../store/hooks';
import type { RootScreenProps } from '../../../types/navigation';
import { Banner, Button, ConfirmDialog, ErrorState, Screen, StatTiles } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import DownloadNotice from '../components/DownloadNotice';
import DownloadProgressPanel from '../components/DownloadProgressPanel';
import ExtentMap from '../components/ExtentMap';
import ZoomCard from '../components/ZoomCard';
import { useDownloadPlan } from '../hooks/useDownloadPlan';
import { useProjectDownload } from '../hooks/useProjectDownload';

const UNKNOWN_VALUE = '–';

export default function DownloadScreen({ navigation, route }: RootScreenProps<'Download'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useAppStore((state) => state.isOnline);
  const { project, plan, availableBytes, setZoomMax, error, retry } = useDownloadPlan(projectId);
  const { state, startDownload, cancelDownload } = useProjectDownload(projectId);
  const [dialog, setDialog] = useState<'lowStorage' | 'leave' | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const isRunning = state.status === 'running';
  const header = { title: t('download.title'), subtitle: project?.name, onBack: navigation.goBack };

  usePreventRemove(isRunning, () => setDialog('leave'));

  function handleStart() {
    setDialog(null);
    if (plan) void startDownload(plan.basemap, plan.zoomMax);
  }

  function handleCancel() {
    setDialog(null);
    cancelDownload();
  }

  // On a small phone, a notice or the progress in the footer would otherwise cover the figures.
  function handleScrollViewLayout() {
    if (state.status !== 'ready' || plan?.isStorageLow) scrollViewRef.current?.scrollToEnd();
  }

  function renderFooter() {
    if (isRunning) return <DownloadProgressPanel progress={state.progress} onCancel={handleCancel} />;
    return (
      <>
        <DownloadNotice state={state} isStorageLow={plan?.isStorageLow ?? false} />
        {state.status === 'done' ? (
          <Button
            icon="map"
            label={t('download.open')}
            onPress={() => navigation.replace('Workspace', { projectId })}
          />
        ) : (
          <Button
            icon="download"
            label={plan ? t('download.start') : t('download.estimating')}
            isBusy={!plan}
            disabled={!isOnline}
            disabledHint={t('common.needsConnection')}
            onPress={plan?.isStorageLow ? () => setDialog('lowStorage') : handleStart}
          />
        )}
      </>
    );
  }

  if (error) {
    return (
      <Screen {...header}>
        <ErrorState error={error} onRetry={retry} />
      </Screen>
    );
  }

  return (
    <Screen {...header} isScrollable={false} footer={renderFooter()}>
      <ScrollView ref={scrollViewRef} onLayout={handleScrollViewLayout}>
        {project && <ExtentMap project={project} basemap={plan?.basemap} />}
        <View style={styles.cards}>
          {plan?.availableZooms.length === 0 && <Banner tone="info" icon="grid-on" message={t('download.noBasemap')} />}
          {plan && plan.availableZooms.length > 0 && (
            <ZoomCard
              zoomMax={plan.zoomMax}
              availableZooms={plan.availableZooms}
              disabled={isRunning || state.status === 'done'}
              onChange={setZoomMax}
            />
          )}
          <StatTiles
            tiles={[
              {
                label: t('download.estimatedSize'),
                value: plan ? format.formatBytes(plan.downloadBytes) : UNKNOWN_VALUE,
              },
              {
                label: t('download.objects'),
                value: project ? format.formatNumber(project.objectCount) : UNKNOWN_VALUE,
              },
              {
                label: t('download.freeSpace'),
                value: availableBytes === null ? UNKNOWN_VALUE : format.formatBytes(availableBytes),
              },
            ]}
          />
          {project?.downloaded && state.status !== 'done' && (
            <Banner tone="info" icon="info" message={t('download.replacesMap')} />
          )}
        </View>
      </ScrollView>
      {dialog === 'lowStorage' && (
        <ConfirmDialog
          title={t('download.lowStorageTitle')}
          message={t('download.lowStorage')}
          confirmLabel={t('download.startAnyway')}
          onConfirm={handleStart}
          onCancel={() => setDialog(null)}
        />
      )}
      {dialog === 'leave' && isRunning && (
        <ConfirmDialog
          title={t('download.leaveTitle')}
          message={t('download.leaveMessage')}
          confirmLabel={t('download.stop')}
          cancelLabel={t('download.keepGoing')}
          isDestructive
          onConfirm={handleCancel}
          onCancel={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, padding: spacing.lg },
});
