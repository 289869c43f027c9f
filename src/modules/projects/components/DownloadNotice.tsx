import { useTranslation } from 'react-i18next';

import { Banner } from '../../common/components';
import { useErrorMessage } from '../../common/hooks/useErrorMessage';
import type { DownloadState } from '../hooks/useProjectDownload';

interface DownloadNoticeProps {
  state: DownloadState;
  isStorageLow: boolean;
}

/** The outcome of the last attempt or, before one, the low-storage warning. */
export default function DownloadNotice({ state, isStorageLow }: DownloadNoticeProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (state.status === 'done') return <Banner tone="success" icon="offline-pin" message={t('download.done')} />;
  if (state.status === 'cancelled') return <Banner tone="neutral" icon="info" message={t('download.cancelled')} />;
  if (state.status === 'failed') {
    return <Banner tone="error" icon="error" title={t('download.failed')} message={getErrorMessage(state.error)} />;
  }
  return isStorageLow ? <Banner tone="warning" icon="sd-card-alert" message={t('download.lowStorage')} /> : null;
}
