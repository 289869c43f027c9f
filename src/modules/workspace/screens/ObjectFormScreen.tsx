import { replaceEqualDeep } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../../types/navigation';
import { EmptyState, ErrorState, Screen } from '../../common/components';
import { useLayer } from '../../objects/hooks/useLayer';
import { useObjectFormSession } from '../../objects/hooks/useObjectFormSession';
import type { ObjectFormResults, ObjectFormSource } from '../../objects/types/objectForm';
import ObjectForm from '../components/form/ObjectForm';

export default function ObjectFormScreen({ navigation, route }: RootScreenProps<'ObjectForm'>) {
  const { t } = useTranslation();
  // Results are only ever merged into the params that opened the form.
  const params = route.params as ObjectFormSource & ObjectFormResults;
  const { data: session, error, refetch } = useObjectFormSession(params);
  // A sync can change the schema while the form is open, and the save is checked against the new one.
  const currentLayer = useLayer(session?.layer.id);

  if (session) {
    // Unchanged fields keep their identity, or the arrival of `currentLayer` would render each of them again.
    const layer = replaceEqualDeep(session.layer, currentLayer ?? session.layer);
    return <ObjectForm session={{ ...session, layer }} results={params} />;
  }
  return (
    <Screen
      title={params.mode === 'edit' ? t('form.editTitle') : t('form.newTitle')}
      backIcon="close"
      onBack={navigation.goBack}
    >
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {session === null && (
        <EmptyState
          icon="location-off"
          tone="neutral"
          title={t('objects.missing.title')}
          message={t('objects.missing.message')}
        />
      )}
    </Screen>
  );
}
