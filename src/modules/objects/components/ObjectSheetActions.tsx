import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { useIsReadOnly } from '../../../store/hooks';
import type { FeatureObject, Layer } from '../../../types/domain';
import { Button } from '../../common/components';
import { useDeletionHint } from '../hooks/useDeletionHint';
import DeleteObjectDialog from './DeleteObjectDialog';

interface ObjectSheetActionsProps {
  object: FeatureObject;
  layer: Layer;
  onStartNavigation: () => void;
}

export default function ObjectSheetActions({ object, layer, onStartNavigation }: ObjectSheetActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const deletionHint = useDeletionHint(object);

  return (
    <View style={styles.row}>
      <Button
        disabled={isReadOnly}
        disabledHint={t('common.readOnly')}
        isCompact
        icon="edit"
        label={t('objects.edit')}
        onPress={() => navigation.navigate('ObjectForm', { mode: 'edit', objectId: object.localId })}
        style={styles.button}
      />
      <Button
        variant="tonal"
        isCompact
        icon="near-me"
        label={t('objects.guideMe')}
        onPress={onStartNavigation}
        style={styles.button}
      />
      {/* A synced object is deleted from its form. */}
      {object.syncState !== 'synced' && (
        <Button
          disabled={deletionHint !== undefined}
          disabledHint={deletionHint}
          variant="danger"
          isCompact
          icon="delete"
          label={t('objects.delete')}
          onPress={() => setIsConfirmingDelete(true)}
          style={styles.button}
        />
      )}
      {isConfirmingDelete && (
        <DeleteObjectDialog object={object} layer={layer} onClose={() => setIsConfirmingDelete(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '30%', paddingHorizontal: spacing.sm },
});
