import { useTranslation } from 'react-i18next';

import type { TeamMemberStatus } from '../../../types/domain';
import { Card, IconAvatar, ListRow } from '../../common/components';
import { useTeamStatuses } from '../hooks/useTeamStatuses';

interface TeamSummaryCardProps {
  onPress: () => void;
}

export default function TeamSummaryCard({ onPress }: TeamSummaryCardProps) {
  const { t } = useTranslation();
  const members = useTeamStatuses().data?.flatMap(({ status }) => status?.members ?? []) ?? [];
  const conflictMemberCount = countUsers(members.filter((member) => member.conflictObjectIds.length > 0));

  return (
    <Card onPress={onPress}>
      <ListRow
        leading={<IconAvatar icon="groups" />}
        title={t('team.title')}
        subtitle={
          conflictMemberCount > 0
            ? t('team.withConflicts', { count: conflictMemberCount, memberCount: countUsers(members) })
            : t('team.hint')
        }
        hasChevron
      />
    </Card>
  );
}

/** A member of several projects counts once. */
function countUsers(members: TeamMemberStatus[]): number {
  return new Set(members.map((member) => member.userId)).size;
}
