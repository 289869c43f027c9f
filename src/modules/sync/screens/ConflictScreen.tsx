import { useTranslation } from 'react-i18next';

import { useAccountQuery } from '../../../store/hooks';
import type { RootScreenProps } from '../../../types/navigation';
import { EmptyState, ErrorState, Screen, SkeletonCards } from '../../common/components';
import ConflictResolver from '../components/ConflictResolver';

export default function ConflictScreen({ navigation, route }: RootScreenProps<'Conflict'>) {
  const { objectId } = route.params;
  const { t } = useTranslation();
  const {
    data: details,
    error,
    refetch,
  } = useAccountQuery(['conflict', objectId], ({ conflicts }) => conflicts.getDetails(objectId));

  // A double tap resolves twice, and the second close would remove the screen below.
  const handleClose = () => navigation.isFocused() && navigation.goBack();

  // A sync can bring a newer server version; the key then drops the choices made about the older one.
  if (details) return <ConflictResolver key={details.server.serverVersion} details={details} onClose={handleClose} />;

  return (
    <Screen title={t('conflicts.title')} onBack={navigation.goBack}>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!error && details === undefined && <SkeletonCards />}
      {!error && details === null && <EmptyState icon="check" tone="success" title={t('conflicts.resolved')} />}
    </Screen>
  );
}
