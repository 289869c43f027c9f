import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../config/theme';
import { useIsReadOnly } from '../../../store/hooks';
import type { NamedObject, PendingItem } from '../../../types/domain';
import { AppText, Badge, Button, Card, ListRow, SyncStateBadge, type IconName } from '../../common/components';
import { useAuthorName } from '../../common/hooks/useAuthorName';
import { useErrorMessage } from '../../common/hooks/useErrorMessage';
import { useFormat } from '../../common/hooks/useFormat';
import { showTooltip } from '../../common/toasts';
import { getObjectTitle } from '../../objects/utils/getObjectTitle';
import DiscardChangeButton from './DiscardChangeButton';

const KIND_ICONS: Record<PendingItem['kind'], IconName> = {
  create: 'add-circle-outline',
  update: 'edit',
  delete: 'delete-outline',
  link: 'link',
  unlink: 'link-off',
  photo: 'photo-camera',
};

interface PendingItemCardProps {
  item: PendingItem;
  hasDiscardAction?: boolean;
}

/** One unsynced change. A tap opens where it is fixed: the conflict screen or the object's form. */
export default function PendingItemCard({ item, hasDiscardAction = false }: PendingItemCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const getAuthorName = useAuthorName();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const getErrorMessage = useErrorMessage();
  const [areDetailsVisible, setAreDetailsVisible] = useState(false);
  const { kind, object, linkedObject, failure, conflict } = item;

  function getTitle(summary: NamedObject | null): string {
    return summary ? getObjectTitle(summary.layer, summary.attributes, format, t) : t('sync.deletedObject');
  }

  function getOpenHandler(): (() => void) | undefined {
    if (conflict) return () => navigation.navigate('Conflict', { objectId: item.id });
    if (!object || kind === 'delete') return undefined;
    if (isReadOnly) return () => showTooltip(t('common.readOnly'));
    return () => navigation.navigate('ObjectForm', { mode: 'edit', objectId: object.localId });
  }

  function getReason(): string | null {
    if (!conflict) return failure && getErrorMessage(failure.code);
    const change = { name: getAuthorName(conflict.updatedByName), time: format.formatDateTime(conflict.updatedAt) };
    return conflict.deleted ? t('sync.deletedBy', change) : t('sync.changedBy', change);
  }

  const isRelation = kind === 'link' || kind === 'unlink';
  const title = isRelation ? `${getTitle(object)} – ${getTitle(linkedObject)}` : getTitle(object);
  const kindLabel = t(`sync.kind.${kind}`);
  const reason = getReason();
  // The state takes the badge, and the title alone would read as a failure of the object itself.
  const hasKindInSubtitle = reason !== null && (isRelation || kind === 'photo');

  return (
    <Card testID="pending-item" style={styles.card}>
      <ListRow
        title={title}
        subtitle={[hasKindInSubtitle && kindLabel, object?.layer.name, item.projectName].filter(Boolean).join(' · ')}
        trailing={
          reason ? (
            <SyncStateBadge syncState={conflict ? 'conflict' : 'error'} />
          ) : (
            <Badge tone="info" icon={KIND_ICONS[kind]} label={kindLabel} />
          )
        }
        onPress={getOpenHandler()}
      />
      {reason && <AppText variant="detail">{reason}</AppText>}
      {areDetailsVisible && (
        <AppText variant="caption" color={colors.textSecondary} selectable>
          {failure?.message}
        </AppText>
      )}
      {(failure || hasDiscardAction) && (
        <View style={styles.actions}>
          {failure && (
            <Button
              variant="text"
              isCompact
              icon={areDetailsVisible ? 'expand-less' : 'expand-more'}
              label={t('sync.details')}
              onPress={() => setAreDetailsVisible(!areDetailsVisible)}
            />
          )}
          {hasDiscardAction && <DiscardChangeButton item={item} title={title} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md, marginBottom: -spacing.md },
});
