import { useTranslation } from 'react-i18next';

import { useAccountQuery } from '../../../store/hooks';
import type { RootScreenProps } from '../../../types/navigation';
import { EmptyState, ItemList, Screen } from '../../common/components';
import PendingItemCard from '../components/PendingItemCard';

export default function PendingListScreen({ navigation }: RootScreenProps<'PendingList'>) {
  const { t } = useTranslation();
  const {
    data: items,
    error,
    refetch,
  } = useAccountQuery(['pendingItems'], ({ pendingChanges }) => pendingChanges.list());

  return (
    <Screen
      title={t('sync.pendingList')}
      subtitle={items?.length ? t('sync.changeCount', { count: items.length }) : undefined}
      onBack={navigation.goBack}
      isScrollable={false}
    >
      <ItemList
        items={items}
        getKey={(item) => item.id}
        renderItem={(item) => <PendingItemCard item={item} hasDiscardAction />}
        failure={error && { error, onRetry: refetch }}
        emptyState={
          <EmptyState
            icon="cloud-done"
            tone="success"
            title={t('sync.nothingWaiting')}
            message={t('sync.nothingWaitingHint')}
          />
        }
      />
    </Screen>
  );
}
