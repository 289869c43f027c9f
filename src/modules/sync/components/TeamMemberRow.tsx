import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../config/theme';
import { useAccountQuery } from '../../../store/hooks';
import type { TeamMemberStatus } from '../../../types/domain';
import { AppText, Badge, InitialsAvatar } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import { getObjectTitle } from '../../objects/utils/getObjectTitle';

const MAX_CONFLICT_TITLE_COUNT = 5;

interface TeamMemberRowProps {
  member: TeamMemberStatus;
}

export default function TeamMemberRow({ member }: TeamMemberRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { displayName, lastSyncAt, pendingCount, failedCount, conflictObjectIds } = member;
  const conflictCount = conflictObjectIds.length;
  const conflictTitles = useObjectTitles(conflictObjectIds.slice(0, MAX_CONFLICT_TITLE_COUNT));

  return (
    <View testID="team-member" style={styles.row}>
      <InitialsAvatar name={displayName} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{displayName}</AppText>
        <AppText variant="detail" color={colors.textSecondary}>
          {lastSyncAt ? t('projects.syncedAt', { time: format.formatDateTime(lastSyncAt) }) : t('projects.neverSynced')}
        </AppText>
        {lastSyncAt && (
          <View style={styles.badges}>
            {pendingCount === 0 && <Badge tone="success" icon="check" label={t('projects.nothingToSync')} />}
            {pendingCount > 0 && (
              <Badge tone="info" icon="cloud-upload" label={t('projects.toSync', { count: pendingCount })} />
            )}
            {failedCount > 0 && (
              <Badge tone="error" icon="error" label={t('sync.failedCount', { count: failedCount })} />
            )}
            {conflictCount > 0 && (
              <Badge tone="warning" icon="call-split" label={t('sync.conflictCount', { count: conflictCount })} />
            )}
          </View>
        )}
        {conflictTitles.length > 0 && (
          <AppText variant="detail" color={colors.textSecondary}>
            {t('team.conflictsOn', { titles: conflictTitles.join(', ') })}
            {conflictCount > conflictTitles.length && '…'}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Returns the titles of those objects that this device holds. */
function useObjectTitles(objectIds: string[]): string[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { data } = useAccountQuery(['objectTitles', objectIds, format.language], async ({ objects, layers }) => {
    const titles: string[] = [];
    for (const objectId of objectIds) {
      const object = await objects.get(objectId);
      const layer = object && (await layers.get(object.layerId));
      if (object && layer) titles.push(getObjectTitle(layer, object.attributes, format, t));
    }
    return titles;
  });
  return data ?? [];
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginVertical: spacing.xs },
});
