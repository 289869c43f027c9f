import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Layer } from '../../../../types/domain';
import { Button } from '../../../common/components';
import DeleteObjectDialog from '../../../objects/components/DeleteObjectDialog';
import { useDeletionHint } from '../../../objects/hooks/useDeletionHint';
import { useObject } from '../../../objects/hooks/useObject';

interface DeleteObjectButtonProps {
  objectId: string;
  layer: Layer;
  onDeleted: () => void;
}

export default function DeleteObjectButton({ objectId, ...dialogProps }: DeleteObjectButtonProps) {
  const { t } = useTranslation();
  // A sync can send the object while its form is open, which changes what a deletion means.
  const { data: object } = useObject(objectId);
  const disabledHint = useDeletionHint(object);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="danger"
        isCompact
        icon="delete"
        label={t('form.deleteObject')}
        disabled={disabledHint !== undefined}
        disabledHint={disabledHint}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && object && (
        <DeleteObjectDialog {...dialogProps} object={object} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
