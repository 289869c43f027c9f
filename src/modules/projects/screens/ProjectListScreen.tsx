import { useTranslation } from 'react-i18next';

import { useAccount, useAppStore, useIsReadOnly } from '../../../store/hooks';
import type { TabScreenProps } from '../../../types/navigation';
import { Banner, Button, EmptyState, IconButton, ItemList, Screen } from '../../common/components';
import { useErrorMessage } from '../../common/hooks/useErrorMessage';
import ProjectCard from '../components/ProjectCard';
import { useProjectList } from '../hooks/useProjectList';

export default function ProjectListScreen({ navigation }: TabScreenProps<'Projects'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { organizationName } = useAccount();
  const isOnline = useAppStore((state) => state.isOnline);
  const isReadOnly = useIsReadOnly();
  const { projects, pendingCounts, error, isPullRefreshing, refresh } = useProjectList();
  const projectCount = projects?.length ?? 0;

  function renderNotice() {
    if (isReadOnly) {
      return <Banner tone="warning" icon="lock" title={t('common.readOnly')} message={t('projects.readOnlyHint')} />;
    }
    if (projectCount === 0) return null;
    if (!isOnline) return <Banner tone="neutral" icon="cloud-off" message={t('projects.offline')} />;
    if (!error) return null;
    return <Banner tone="error" icon="error" title={t('projects.refreshFailed')} message={getErrorMessage(error)} />;
  }

  const emptyState = isOnline ? (
    <EmptyState icon="map" title={t('projects.empty')} message={t('projects.emptyHint')}>
      <Button variant="tonal" icon="refresh" label={t('common.retry')} onPress={refresh} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="cloud-off"
      tone="neutral"
      title={t('projects.emptyOffline')}
      message={t('projects.emptyOfflineHint')}
    />
  );

  return (
    <Screen
      title={t('common.tabs.projects')}
      subtitle={
        projectCount > 0 ? `${organizationName} · ${t('projects.count', { count: projectCount })}` : organizationName
      }
      headerAction={
        <IconButton
          icon="refresh"
          label={t('projects.refresh')}
          disabled={!isOnline}
          disabledHint={t('common.needsConnection')}
          onPress={refresh}
        />
      }
      isScrollable={false}
    >
      <ItemList
        items={projects}
        getKey={(project) => project.id}
        header={renderNotice()}
        emptyState={emptyState}
        failure={error && { error, onRetry: refresh }}
        onRefresh={isOnline ? refresh : undefined}
        isRefreshing={isPullRefreshing}
        renderItem={(project) => (
          <ProjectCard
            project={project}
            pendingCount={pendingCounts[project.id]?.total ?? 0}
            isOnline={isOnline}
            onOpen={() => navigation.navigate('Workspace', { projectId: project.id })}
            onDownload={() => navigation.navigate('Download', { projectId: project.id })}
          />
        )}
      />
    </Screen>
  );
}
