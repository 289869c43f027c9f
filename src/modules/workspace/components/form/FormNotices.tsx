import { useTranslation } from 'react-i18next';

import { useIsReadOnly } from '../../../../store/hooks';
import { Banner } from '../../../common/components';
import SyncFailureBanner from '../../../objects/components/SyncFailureBanner';
import { useObject } from '../../../objects/hooks/useObject';

interface FormNoticesProps {
  objectId: string;
  isRecovered: boolean;
}

export default function FormNotices({ objectId, isRecovered }: FormNoticesProps) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const { data: object } = useObject(objectId);

  return (
    <>
      {isReadOnly && <Banner tone="warning" icon="lock" message={t('common.readOnly')} />}
      {isRecovered && (
        <Banner tone="info" icon="restore" title={t('form.recovered.title')} message={t('form.recovered.message')} />
      )}
      {object?.syncState === 'conflict' && <Banner tone="warning" icon="call-split" message={t('form.inConflict')} />}
      {object?.failure && <SyncFailureBanner failure={object.failure} />}
    </>
  );
}
