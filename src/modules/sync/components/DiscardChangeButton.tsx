import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useIsReadOnly } from '../../../store/hooks';
import type { PendingItem } from '../../../types/domain';
import { Button, ConfirmDialog } from '../../common/components';
import { useErrorMessage } from '../../common/hooks/useErrorMessage';
import { showToast } from '../../common/toasts';

interface DiscardChangeButtonProps {
  item: PendingItem;
  title: string;
}

export default function DiscardChangeButton({ item, title }: DiscardChangeButtonProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { pendingChanges } = useAccount().services;
  const isReadOnly = useIsReadOnly();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDiscard() {
    setIsConfirming(false);
    pendingChanges.discard(item).catch((error: unknown) => showToast('error', getErrorMessage(error)));
  }

  return (
    <>
      <Button
        variant="text"
        isCompact
        icon="undo"
        label={t('sync.discard')}
        disabled={isReadOnly || !item.canDiscard}
        disabledHint={isReadOnly ? t('common.readOnly') : t('errors.requestOutstanding')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('sync.discardTitle')}
          message={t(`sync.discardMessage.${item.kind}`, { title })}
          confirmLabel={t('sync.discardConfirm')}
          cancelLabel={t('sync.keepChange')}
          isDestructive
          onConfirm={handleDiscard}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
