import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../config/theme';
import { useIsReadOnly } from '../../../../store/hooks';
import { Banner, Button } from '../../../common/components';
import { useErrorMessage } from '../../../common/hooks/useErrorMessage';
import type { SaveAction } from '../../hooks/useObjectFormSave';

interface FormFooterProps {
  canAddAnother: boolean;
  activeAction: SaveAction | null;
  saveError: unknown;
  /** Saving now would leave out the photos that are still being stored. */
  isAddingPhotos: boolean;
  onSave: (action: SaveAction) => void;
  onCancel: () => void;
}

/** One row of buttons, which leaves room for a field above the keyboard on a small phone. */
export default function FormFooter(props: FormFooterProps) {
  const { canAddAnother, activeAction, saveError, isAddingPhotos, onSave, onCancel } = props;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isReadOnly = useIsReadOnly();
  const saveProps = {
    disabled: isReadOnly || isAddingPhotos,
    disabledHint: isReadOnly ? t('common.readOnly') : undefined,
  };

  return (
    <>
      {saveError !== null && (
        <Banner tone="error" icon="error" title={t('form.saveFailed')} message={getErrorMessage(saveError)} />
      )}
      <View style={styles.row}>
        {canAddAnother ? (
          <Button
            {...saveProps}
            variant="tonal"
            label={t('form.saveAndAddAnother')}
            isBusy={activeAction === 'saveAndAddAnother'}
            onPress={() => onSave('saveAndAddAnother')}
            style={styles.addAnotherButton}
          />
        ) : (
          <Button variant="neutral" label={t('common.cancel')} onPress={onCancel} style={styles.narrowButton} />
        )}
        <Button
          {...saveProps}
          label={t('form.save')}
          isBusy={activeAction === 'save'}
          onPress={() => onSave('save')}
          style={canAddAnother ? styles.saveButton : styles.wideButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  addAnotherButton: { flexGrow: 1, flexShrink: 1 },
  saveButton: { flexGrow: 3 },
  narrowButton: { flex: 1 },
  wideButton: { flex: 2 },
});
