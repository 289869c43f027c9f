import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PHOTOS_PER_OBJECT } from '../../../config/limits';
import { spacing } from '../../../config/theme';
import { useAccount, useAppStore, useIsReadOnly } from '../../../store/hooks';
import type { ConflictDetails, ConflictSide } from '../../../types/domain';
import { Banner, Button, Screen } from '../../common/components';
import { useAuthorName } from '../../common/hooks/useAuthorName';
import { useErrorMessage } from '../../common/hooks/useErrorMessage';
import { useFormat } from '../../common/hooks/useFormat';
import { showToast } from '../../common/toasts';
import { getObjectTitle } from '../../objects/utils/getObjectTitle';
import { useStartSync } from '../hooks/useStartSync';
import ConflictDifferences from './ConflictDifferences';

type Resolution = ConflictSide | 'selection';

interface ConflictResolverProps {
  details: ConflictDetails;
  onClose: () => void;
}

export default function ConflictResolver({ details, onClose }: ConflictResolverProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const getAuthorName = useAuthorName();
  const getErrorMessage = useErrorMessage();
  const startSync = useStartSync();
  const { conflicts } = useAccount().services;
  const isOnline = useAppStore((state) => state.isOnline);
  const isReadOnly = useIsReadOnly();
  const [selection, setSelection] = useState(details.preselection);
  const { kind, layer, mine, server, projectId } = details;
  const title = getObjectTitle(layer, mine.attributes, format, t);
  const isMergeable = kind === 'bothEdited';
  const excessPhotoCount = selection.attachmentIds.length - MAX_PHOTOS_PER_OBJECT;

  const { mutate: resolve, isPending } = useMutation({
    mutationFn: (resolution: Resolution) => {
      if (resolution === 'selection') return conflicts.keepSelected(details, selection);
      return resolution === 'mine' ? conflicts.keepMine(details) : conflicts.keepServer(details);
    },
    onSuccess: (_result, resolution) => {
      showToast('success', t('conflicts.resolved'));
      if (resolution !== 'server' && isOnline) void startSync({ projectId, isQueued: true });
      onClose();
    },
    onError: (error) => showToast('error', getErrorMessage(error)),
  });
  const disabledProps = {
    disabled: isReadOnly || isPending,
    disabledHint: isReadOnly ? t('common.readOnly') : undefined,
  };

  const footer = (
    <>
      <View style={styles.sides}>
        <Button
          {...disabledProps}
          variant="tonal"
          icon="smartphone"
          label={t(`conflicts.keepMine.${kind}`)}
          onPress={() => resolve('mine')}
          style={styles.side}
        />
        <Button
          {...disabledProps}
          variant="tonal"
          icon="cloud"
          label={t(`conflicts.keepServer.${kind}`)}
          onPress={() => resolve('server')}
          style={styles.side}
        />
      </View>
      {isMergeable && (
        <Button
          label={t('conflicts.keepSelected')}
          {...(excessPhotoCount > 0
            ? { disabled: true, disabledHint: t('conflicts.tooManyPhotos', { count: excessPhotoCount }) }
            : disabledProps)}
          onPress={() => resolve('selection')}
        />
      )}
    </>
  );

  return (
    <Screen title={t('conflicts.title')} subtitle={`${title} · ${layer.name}`} onBack={onClose} footer={footer}>
      <Banner
        tone="warning"
        icon={isMergeable ? 'call-split' : 'delete-outline'}
        message={t(`conflicts.explanation.${kind}`, {
          name: getAuthorName(server.updatedByName),
          time: format.formatDateTime(server.updatedAt),
        })}
      />
      <ConflictDifferences
        details={details}
        title={title}
        selection={isMergeable ? selection : null}
        onChange={(changes) => setSelection({ ...selection, ...changes })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  side: { flexGrow: 1 },
});
