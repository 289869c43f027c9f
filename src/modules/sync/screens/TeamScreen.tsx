import { useMutation } from '@tanstack/react-query';
import { Fragment, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useAppStore } from '../../../store/hooks';
import type { RootScreenProps } from '../../../types/navigation';
import { Banner, Card, Divider, EmptyState, IconButton, ItemList, ListRow, Screen } from '../../common/components';
import { useErrorMessage } from '../../common/hooks/useErrorMessage';
import { useFormat } from '../../common/hooks/useFormat';
import TeamMemberRow from '../components/TeamMemberRow';
import { useTeamStatuses } from '../hooks/useTeamStatuses';

export default function TeamScreen({ navigation }: RootScreenProps<'Team'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const { projects, teamStatus } = useAccount().services;
  const isOnline = useAppStore((state) => state.isOnline);
  const statusQuery = useTeamStatuses();
  const {
    mutate: refresh,
    isPending,
    error,
  } = useMutation({
    mutationFn: async () => {
      const grantedProjects = (await projects.list()).filter((project) => project.hasAccess);
      await Promise.all(grantedProjects.map((project) => teamStatus.refresh(project.id)));
    },
    onSettled: () => statusQuery.refetch(),
  });
  const entries = statusQuery.data?.flatMap(({ project, status }) => (status ? [{ project, status }] : []));

  useEffect(() => {
    if (isOnline) refresh();
  }, [isOnline, refresh]);

  function renderNotice() {
    if (!entries?.length) return null;
    if (!isOnline) return <Banner tone="neutral" icon="cloud-off" message={t('team.offline')} />;
    return (
      error && <Banner tone="error" icon="error" title={t('projects.refreshFailed')} message={getErrorMessage(error)} />
    );
  }

  return (
    <Screen
      title={t('team.title')}
      subtitle={t('team.subtitle')}
      onBack={navigation.goBack}
      headerAction={
        <IconButton
          icon="refresh"
          label={t('team.refresh')}
          disabled={!isOnline}
          disabledHint={t('common.needsConnection')}
          onPress={refresh}
        />
      }
      isScrollable={false}
    >
      <ItemList
        items={isPending && entries?.length === 0 ? undefined : entries}
        getKey={({ project }) => project.id}
        header={renderNotice()}
        failure={error && { error, onRetry: refresh }}
        emptyState={<EmptyState icon="groups" title={t('team.empty')} message={t('team.emptyHint')} />}
        renderItem={({ project, status }) => (
          <Card>
            <ListRow
              title={project.name}
              subtitle={t('team.updatedAt', { time: format.formatDateTime(status.generatedAt) })}
            />
            {status.members.map((member) => (
              <Fragment key={member.userId}>
                <Divider />
                <TeamMemberRow member={member} />
              </Fragment>
            ))}
          </Card>
        )}
      />
    </Screen>
  );
}
