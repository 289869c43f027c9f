import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { useAccount, useAccountQuery, useAppStore } from '../../../store/hooks';
import type { Project } from '../../../types/domain';
import { Banner, Button, Card, ConfirmDialog, ListRow } from '../../common/components';
import { useErrorMessage } from '../../common/hooks/useErrorMessage';
import { useFormat } from '../../common/hooks/useFormat';
import { showToast } from '../../common/toasts';

interface OfflineDataCardProps {
  project: Project;
  onChangeMapDetail: () => void;
}

export default function OfflineDataCard({ project, onChangeMapDetail }: OfflineDataCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const { services } = useAccount();
  const isOnline = useAppStore((state) => state.isOnline);
  // A running sync would download the removed objects again.
  const isSyncing = useAppStore((state) => state.syncProgress !== null);
  const [isConfirming, setIsConfirming] = useState(false);
  const usage = useAccountQuery(
    ['storageUsage', project.id],
    async ({ tilePackages, attachments, pendingChanges }) => ({
      tileBytes: (await tilePackages.get(project.id))?.sizeBytes ?? 0,
      photos: await attachments.getStorageUsage(project.id),
      pendingCount: (await pendingChanges.getCounts(project.id)).total,
    }),
  ).data;
  const onError = (error: unknown) => showToast('error', getErrorMessage(error));
  const removal = useMutation({ mutationFn: () => services.projectDownloads.remove(project.id), onError });
  const photoCleanup = useMutation({
    mutationFn: () => services.attachments.freeUploadedCopies(project.id),
    onSuccess: () => showToast('success', t('settings.photosFreed')),
    onError,
  });

  function handleRemove() {
    setIsConfirming(false);
    removal.mutate();
  }

  if (!usage) return null;
  const { tileBytes, photos, pendingCount } = usage;
  const blockedMessage = project.hasAccess
    ? t('settings.removalBlocked', { count: pendingCount })
    : t('settings.removalBlockedWithoutAccess', { count: pendingCount });
  const blockedHint = project.hasAccess ? t('errors.pendingChanges') : blockedMessage;

  return (
    <Card testID={`offline-data-${project.id}`}>
      <ListRow
        title={`${project.name} · ${format.formatBytes(tileBytes + photos.totalBytes + project.objectBytes)}`}
        subtitle={t('settings.storageBreakdown', {
          map: format.formatBytes(tileBytes),
          photos: format.formatBytes(photos.totalBytes),
          objects: format.formatBytes(project.objectBytes),
        })}
      />
      {pendingCount > 0 && <Banner tone="warning" icon="cloud-upload" message={blockedMessage} />}
      <View style={styles.actions}>
        {project.hasAccess && (
          <Button
            variant="tonal"
            isCompact
            icon="map"
            label={t('settings.changeMapDetail')}
            disabled={!isOnline}
            disabledHint={t('common.needsConnection')}
            onPress={onChangeMapDetail}
          />
        )}
        {photos.freeableBytes > 0 && (
          <Button
            variant="tonal"
            isCompact
            icon="photo-library"
            label={t('settings.freePhotos', { size: format.formatBytes(photos.freeableBytes) })}
            isBusy={photoCleanup.isPending}
            onPress={photoCleanup.mutate}
          />
        )}
        <Button
          variant="danger"
          isCompact
          icon="delete-outline"
          label={t('settings.removeOfflineData')}
          isBusy={removal.isPending}
          disabled={pendingCount > 0 || isSyncing}
          disabledHint={isSyncing ? t('settings.removalDuringSync') : blockedHint}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.removalTitle')}
          message={t('settings.removalMessage', { name: project.name })}
          confirmLabel={t('settings.remove')}
          isDestructive
          onConfirm={handleRemove}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
