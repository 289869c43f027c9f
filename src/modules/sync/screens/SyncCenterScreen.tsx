import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount, useAccountQuery } from '../../../store/hooks';
import { Card, IconAvatar, ListRow, Screen, SectionTitle, SkeletonCards, StatTiles } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import { usePendingCounts } from '../../common/hooks/usePendingCounts';
import PendingItemCard from '../components/PendingItemCard';
import SyncStatusCard from '../components/SyncStatusCard';
import TeamSummaryCard from '../components/TeamSummaryCard';

/** The rest are in the pending list, which is virtualised. */
const MAX_ATTENTION_ITEM_COUNT = 20;

/** The Sync tab, and the same screen pushed from the map's toolbar. */
export default function SyncCenterScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isTab = useRoute().name === 'Sync';
  const { user } = useAccount();
  const counts = usePendingCounts();
  const needsAttention = counts !== undefined && counts.failed + counts.conflicts > 0;
  const items = useAccountQuery(['pendingItems'], ({ pendingChanges }) => pendingChanges.list(), {
    enabled: needsAttention,
  }).data;
  const header = { title: t('sync.title'), onBack: isTab ? undefined : navigation.goBack };

  if (!counts) {
    return (
      <Screen {...header}>
        <SkeletonCards />
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      subtitle={counts.total > 0 ? t('sync.waitingCount', { count: counts.total }) : t('sync.nothingWaiting')}
    >
      <SyncStatusCard counts={counts} />
      <StatTiles
        tiles={[
          {
            icon: 'add-circle-outline',
            label: t('sync.counts.creations'),
            value: format.formatNumber(counts.creations),
          },
          { icon: 'edit', label: t('sync.counts.edits'), value: format.formatNumber(counts.edits) },
          { icon: 'delete-outline', label: t('sync.counts.deletions'), value: format.formatNumber(counts.deletions) },
          { icon: 'photo-camera', label: t('sync.counts.attachments'), value: format.formatNumber(counts.attachments) },
          { icon: 'link', label: t('sync.counts.relations'), value: format.formatNumber(counts.relations) },
        ]}
      />
      {needsAttention && (
        <>
          <SectionTitle title={t('sync.needsAttention')} />
          {items
            ?.filter((item) => item.failure ?? item.conflict)
            .slice(0, MAX_ATTENTION_ITEM_COUNT)
            .map((item) => (
              <PendingItemCard key={item.id} item={item} />
            ))}
        </>
      )}
      {counts.total > 0 && (
        <Card onPress={() => navigation.navigate('PendingList')}>
          <ListRow
            leading={<IconAvatar icon="list" />}
            title={t('sync.pendingList')}
            subtitle={t('sync.pendingListHint')}
            hasChevron
          />
        </Card>
      )}
      {user.role === 'lead' && <TeamSummaryCard onPress={() => navigation.navigate('Team')} />}
    </Screen>
  );
}
