import { useTranslation } from 'react-i18next';

import type { SyncState } from '../../../types/domain';
import Badge, { type BadgeProps } from './Badge';

const APPEARANCES: Record<SyncState, Omit<BadgeProps, 'label'>> = {
  synced: { tone: 'success', icon: 'cloud-done' },
  new: { tone: 'info', icon: 'cloud-upload' },
  modified: { tone: 'info', icon: 'cloud-upload' },
  deleted: { tone: 'info', icon: 'delete-outline' },
  conflict: { tone: 'warning', icon: 'call-split' },
  error: { tone: 'error', icon: 'error' },
};

interface SyncStateBadgeProps {
  syncState: SyncState;
}

export default function SyncStateBadge({ syncState }: SyncStateBadgeProps) {
  const { t } = useTranslation();

  return <Badge {...APPEARANCES[syncState]} label={t(`common.syncState.${syncState}`)} />;
}
