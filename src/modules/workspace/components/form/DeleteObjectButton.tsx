import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsReadOnly } from '../../../../store/hooks';
import type { FeatureObject, Layer } from '../../../../types/domain';
import { Button } from '../../../common/components';
import DeleteObjectDialog from '../../../objects/components/DeleteObjectDialog';

interface DeleteObjectButtonProps {
  object: FeatureObject;
  layer: Layer;
  onDeleted: () => void;
}

export default function DeleteObjectButton(props: DeleteObjectButtonProps) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="danger"
        isCompact
        icon="delete"
        label={t('form.deleteObject')}
        disabled={isReadOnly}
        disabledHint={t('common.readOnly')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteObjectDialog {...props} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
