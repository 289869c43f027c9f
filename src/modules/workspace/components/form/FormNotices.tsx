import { useTranslation } from 'react-i18next';

import { useIsReadOnly } from '../../../../store/hooks';
import { Banner } from '../../../common/components';
import SyncFailureBanner from '../../../objects/components/SyncFailureBanner';
import type { ObjectFormSession } from '../../../objects/types/objectForm';

interface FormNoticesProps {
  session: ObjectFormSession;
}

export default function FormNotices({ session: { isRecovered, storedObject } }: FormNoticesProps) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();

  return (
    <>
      {isReadOnly && <Banner tone="warning" icon="lock" message={t('common.readOnly')} />}
      {isRecovered && (
        <Banner tone="info" icon="restore" title={t('form.recovered.title')} message={t('form.recovered.message')} />
      )}
      {storedObject?.failure && <SyncFailureBanner failure={storedObject.failure} />}
    </>
  );
}
