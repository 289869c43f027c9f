import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../config/theme';
import type { Project } from '../../../types/domain';
import { AppText, Badge, Button, Card, Divider, Icon, IconAvatar, Touchable } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';

interface ProjectCardProps {
  project: Project;
  pendingCount: number;
  isOnline: boolean;
  onOpen: () => void;
  onDownload: () => void;
}

export default function ProjectCard({ project, pendingCount, isOnline, onOpen, onDownload }: ProjectCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const downloadControl = { disabled: !isOnline, disabledHint: t('common.needsConnection'), onPress: onDownload };

  function renderStateBadge() {
    if (!project.hasAccess) return <Badge tone="warning" icon="block" label={t('projects.accessRemoved')} />;
    if (project.downloaded) return <Badge tone="success" icon="offline-pin" label={t('projects.downloaded')} />;
    return <Badge tone="neutral" icon="cloud-queue" label={t('projects.notDownloaded')} />;
  }

  function renderFooterAction() {
    if (!project.downloaded) {
      return <Button variant="tonal" isCompact icon="download" label={t('projects.download')} {...downloadControl} />;
    }
    if (pendingCount > 0) {
      return <Badge tone="info" icon="cloud-upload" label={t('projects.toSync', { count: pendingCount })} />;
    }
    return <Badge tone="success" icon="check" label={t('projects.nothingToSync')} />;
  }

  const summary = (
    <>
      <View style={styles.heading}>
        <IconAvatar icon="map" />
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{project.name}</AppText>
          {renderStateBadge()}
        </View>
        <Icon name="chevron-right" color={colors.disabled} />
      </View>
      {project.description !== '' && (
        <AppText variant="detail" color={colors.textSecondary} numberOfLines={3}>
          {project.description}
        </AppText>
      )}
      {!project.hasAccess && <AppText variant="detail">{t('projects.accessRemovedHint')}</AppText>}
    </>
  );
  const footer = (
    <>
      <Divider />
      <View style={styles.footer}>
        <AppText variant="detail" color={colors.textSecondary} style={styles.lastSync}>
          {project.lastSyncAt
            ? t('projects.syncedAt', { time: format.formatDateTime(project.lastSyncAt) })
            : t('projects.neverSynced')}
        </AppText>
        {renderFooterAction()}
      </View>
    </>
  );

  // A button inside a button is unreachable by screen readers, so a card with Download is not one itself.
  return (
    <Card testID={`project-${project.id}`} onPress={project.downloaded ? onOpen : undefined}>
      {project.downloaded ? (
        summary
      ) : (
        <Touchable {...downloadControl} style={styles.summary}>
          {summary}
        </Touchable>
      )}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lastSync: { flex: 1 },
});
