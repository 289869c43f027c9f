import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { spacing } from '../../../../config/theme';
import PhotoSection from '../../../attachments/components/PhotoSection';
import { usePhotoPicker } from '../../../attachments/hooks/usePhotoPicker';
import { ConfirmDialog, Screen } from '../../../common/components';
import { useFormat } from '../../../common/hooks/useFormat';
import AttributeFields from '../../../objects/components/AttributeFields';
import GeometryCard from '../../../objects/components/GeometryCard';
import { useDiscardGuard } from '../../../objects/hooks/useDiscardGuard';
import { useFieldScroller } from '../../../objects/hooks/useFieldScroller';
import type { ObjectFormResults, ObjectFormSession } from '../../../objects/types/objectForm';
import { getInputKey } from '../../../objects/utils/fieldInputs';
import { getObjectTitle } from '../../../objects/utils/getObjectTitle';
import { useFormRecoveryRecord } from '../../hooks/useFormRecoveryRecord';
import { useObjectFormSave } from '../../hooks/useObjectFormSave';
import DeleteObjectButton from './DeleteObjectButton';
import FormFooter from './FormFooter';
import FormLinks from './FormLinks';
import FormNotices from './FormNotices';

interface ObjectFormProps {
  session: ObjectFormSession;
  results: ObjectFormResults;
}

export default function ObjectForm({ session, results: { editedGeometry, pickedObject } }: ObjectFormProps) {
  const { layer, storedObject, initialSnapshot, isRecovered } = session;
  const { objectId } = initialSnapshot;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scroller = useFieldScroller(scrollViewRef, contentRef);
  const form = useForm({ defaultValues: initialSnapshot.values });
  const { field: photos } = useController({ control: form.control, name: 'attachmentIds' });
  const hasChanges = form.formState.isDirty || editedGeometry !== undefined || isRecovered;
  const placement = editedGeometry ?? initialSnapshot.placement;
  const title = storedObject ? getObjectTitle(layer, storedObject.attributes, format, t) : t('form.newTitle');

  const recovery = useFormRecoveryRecord({
    session,
    hasUnsavedWork: hasChanges || !storedObject,
    getSnapshot: () => ({ ...initialSnapshot, placement, values: form.getValues() }),
  });

  const photoPicker = usePhotoPicker({
    projectId: layer.projectId,
    objectId,
    attachmentIds: photos.value,
    isRecovered,
    onOpen: () => recovery.record.beginInterruption('picker'),
    onClose: () => recovery.record.endInterruption('picker'),
    onAdd: (attachmentId) => photos.onChange([...form.getValues('attachmentIds'), attachmentId]),
  });

  const isAddingPhotos = photoPicker.activeOrigin !== null;
  const guard = useDiscardGuard((hasChanges || isAddingPhotos) && !recovery.isKeptOnClose);

  const scrollToFirstError = (): void => {
    const invalidField = layer.fields.find((field) => form.getFieldState(`inputs.${getInputKey(field)}`).invalid);
    if (invalidField) scroller.scrollToField(invalidField.key);
  };

  const { activeAction, saveError, saveObject } = useObjectFormSave({
    session,
    form,
    placement,
    onSaved: guard.closeScreen,
    onInvalid: scrollToFirstError,
  });

  // A schema change can invalidate stored values, which the user should see before pressing Save.
  const showErrors = useEffectEvent(async () => {
    await form.trigger();
    if (storedObject?.failure) scrollToFirstError();
  });
  useEffect(() => {
    if (storedObject) void showErrors();
  }, [storedObject]);

  const handleEditGeometry = (): void =>
    navigation.navigate('GeometryEditor', { projectId: layer.projectId, layerId: layer.id, objectId, ...placement });

  return (
    <Screen
      title={title}
      subtitle={layer.name}
      backIcon="close"
      onBack={navigation.goBack}
      scrollViewRef={scrollViewRef}
      footer={
        <FormFooter
          // A recovered form may have no map under it to draw the next object on.
          canAddAnother={!storedObject && !isRecovered}
          activeAction={activeAction}
          saveError={saveError}
          isAddingPhotos={isAddingPhotos}
          onSave={(action) => void saveObject(action)}
          onCancel={navigation.goBack}
        />
      }
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, activeAction !== null && styles.locked]}>
        <FormNotices objectId={objectId} isRecovered={isRecovered} />
        <GeometryCard layer={layer} placement={placement} onEdit={handleEditGeometry} />
        <AttributeFields fields={layer.fields} form={form} scroller={scroller} isNewObject={!storedObject} />
        <PhotoSection
          objectId={objectId}
          attachmentIds={photos.value}
          title={title}
          picker={photoPicker}
          onRemove={(attachmentId) => photos.onChange(photos.value.filter((id) => id !== attachmentId))}
        />
        <FormLinks
          objectId={objectId}
          layer={layer}
          geometry={placement.geometry}
          control={form.control}
          pickedObject={pickedObject}
        />
        {storedObject && <DeleteObjectButton objectId={objectId} layer={layer} onDeleted={guard.closeScreen} />}
      </View>
      {guard.isConfirming && activeAction === null && (
        <ConfirmDialog
          title={t('form.discard.title')}
          message={t('form.discard.message')}
          confirmLabel={t('form.discard.confirm')}
          cancelLabel={t('form.discard.cancel')}
          isDestructive
          onConfirm={guard.confirmDiscard}
          onCancel={guard.cancelDiscard}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  locked: { pointerEvents: 'none' },
});
