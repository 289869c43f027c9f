import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../store/hooks';
import { Button } from '../../common/components';
import { usePhotoUri } from '../hooks/usePhotoUri';

interface PhotoRetryButtonProps {
  attachmentId: string;
  objectId: string;
}

/** Shown while the photo's download has failed. It lies outside the page, whose touches the zoom gestures take. */
export default function PhotoRetryButton({ attachmentId, objectId }: PhotoRetryButtonProps) {
  const { t } = useTranslation();
  const isOnline = useAppStore((state) => state.isOnline);
  const { uri, isLoading, reload } = usePhotoUri(attachmentId, objectId);

  if (!isOnline || uri !== null || isLoading) return null;
  return <Button variant="tonal" isCompact icon="refresh" label={t('common.retry')} onPress={reload} />;
}
