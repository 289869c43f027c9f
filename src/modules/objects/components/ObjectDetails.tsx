import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../config/theme';
import { useAccount, useAccountQuery } from '../../../store/hooks';
import type { FeatureObject, Layer } from '../../../types/domain';
import PhotoGrid from '../../attachments/components/PhotoGrid';
import { AppText, Banner, Button, FieldLabel } from '../../common/components';
import { useAuthorName } from '../../common/hooks/useAuthorName';
import { useFormat } from '../../common/hooks/useFormat';
import { formatGeometryMeasure } from '../utils/describeGeometry';
import { getObjectTitle } from '../utils/getObjectTitle';
import AttributeList from './AttributeList';
import ObjectRow from './ObjectRow';
import ObjectSheetActions from './ObjectSheetActions';
import ObjectSheetHeader from './ObjectSheetHeader';
import SyncFailureBanner from './SyncFailureBanner';

interface ObjectDetailsProps {
  object: FeatureObject;
  layer: Layer;
  onSelectObject: (objectId: string) => void;
  onStartNavigation: (objectId: string) => void;
}

export default function ObjectDetails({ object, layer, onSelectObject, onStartNavigation }: ObjectDetailsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const getAuthorName = useAuthorName();
  const navigation = useNavigation();
  const { user } = useAccount();
  const objectId = object.localId;
  const { data: links = [] } = useAccountQuery(['linkedObjects', objectId], (services) =>
    services.relations.listLinkedObjects(objectId),
  );
  const title = getObjectTitle(layer, object.attributes, format, t);
  const time = format.formatDateTime(object.updatedAt);
  const isEditedByUser = object.updatedByName === null || object.updatedByName === user.displayName;

  return (
    <>
      <ObjectSheetHeader title={title} object={object} layer={layer} />
      <ObjectSheetActions object={object} layer={layer} onStartNavigation={() => onStartNavigation(objectId)} />
      {object.syncState === 'conflict' && (
        <Banner tone="warning" icon="call-split" message={t('objects.conflict.message')}>
          <Button
            variant="text"
            isCompact
            label={t('objects.conflict.resolve')}
            onPress={() => navigation.navigate('Conflict', { objectId })}
            style={styles.resolveButton}
          />
        </Banner>
      )}
      {object.syncState === 'error' && object.failure && <SyncFailureBanner failure={object.failure} />}
      <AttributeList layer={layer} object={object} />
      {object.attachmentIds.length > 0 && (
        <View style={styles.section}>
          <FieldLabel label={t('photos.title')} />
          <PhotoGrid objectId={objectId} attachmentIds={object.attachmentIds} title={title} />
        </View>
      )}
      {links.length > 0 && (
        <View style={styles.section}>
          <FieldLabel label={t('relations.title')} />
          {links.map((link) => (
            <ObjectRow
              key={link.object.localId}
              layer={link.layer}
              attributes={link.object.attributes}
              detail={
                link.layer.geometryType === 'point' ? undefined : formatGeometryMeasure(link.object.geometry, format)
              }
              onPress={() => onSelectObject(link.object.localId)}
            />
          ))}
        </View>
      )}
      <AppText variant="caption" color={colors.textSecondary} style={styles.section}>
        {isEditedByUser
          ? t('objects.editedByYou', { time })
          : t('objects.editedBy', { name: getAuthorName(object.updatedByName), time })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  resolveButton: { backgroundColor: colors.card },
});
