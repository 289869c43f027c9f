import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../store/hooks';
import type { FeatureObject, Layer } from '../../../types/domain';
import { ConfirmDialog } from '../../common/components';
import { useErrorMessage } from '../../common/hooks/useErrorMessage';
import { useFormat } from '../../common/hooks/useFormat';
import { showToast } from '../../common/toasts';
import { getObjectTitle } from '../utils/getObjectTitle';

interface DeleteObjectDialogProps {
  object: FeatureObject;
  layer: Layer;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Asks, then deletes the object. */
export default function DeleteObjectDialog({ object, layer, onClose, onDeleted }: DeleteObjectDialogProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const { services } = useAccount();
  const isOnlyOnDevice = object.serverVersion === null;

  const handleConfirm = async (): Promise<void> => {
    onClose();
    try {
      await services.objects.delete(object.localId);
      showToast('success', t('objects.deleted'));
      onDeleted?.();
    } catch (error) {
      showToast('error', getErrorMessage(error));
    }
  };

  return (
    <ConfirmDialog
      title={t('objects.deleteDialog.title', { title: getObjectTitle(layer, object.attributes, format, t) })}
      message={isOnlyOnDevice ? t('objects.deleteDialog.newMessage') : t('objects.deleteDialog.syncedMessage')}
      confirmLabel={t('objects.delete')}
      isDestructive
      onConfirm={() => void handleConfirm()}
      onCancel={onClose}
    />
  );
}
