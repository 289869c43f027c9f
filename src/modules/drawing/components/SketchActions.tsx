import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones } from '../../../config/theme';
import { useIsReadOnly } from '../../../store/hooks';
import { Button, IconButton, SegmentedControl } from '../../common/components';
import { canRemoveSelectedVertex, hasChanges, removeSelectedVertex, undoLastChange } from '../rules/sessionOperations';
import type { DrawingViewProps } from '../types/drawingController';
import PlacementButtons from './PlacementButtons';
import SketchReadout from './SketchReadout';

const MEASURED_TYPES = ['line', 'polygon'] as const;

export default function SketchActions({ controller, session }: DrawingViewProps) {
  const { t } = useTranslation();
  const { geometryType, rings, selectedVertex } = session;
  // An edited geometry returns to its form, which keeps it until the licence is renewed.
  const isFinishDisabled = useIsReadOnly() && session.purpose === 'create';

  return (
    <View style={styles.content}>
      <View style={styles.readoutRow}>
        <SketchReadout geometryType={geometryType} rings={rings} selectedVertex={selectedVertex} />
        {selectedVertex && (
          <IconButton
            icon="delete"
            color={tones.error.color}
            label={t('drawing.actions.removeVertex')}
            disabled={!canRemoveSelectedVertex(session)}
            disabledHint={t(`drawing.notices.missingVertices.${geometryType}`)}
            style={styles.removeButton}
            onPress={() => controller.updateSession(removeSelectedVertex)}
          />
        )}
        <Button
          isCompact
          variant="neutral"
          icon="undo"
          label={t('drawing.undo')}
          disabled={!hasChanges(session)}
          onPress={() => controller.updateSession(undoLastChange)}
        />
      </View>
      <PlacementButtons controller={controller} session={session} />
      {session.purpose === 'measure' ? (
        <SegmentedControl
          label={t('drawing.measure.label')}
          options={MEASURED_TYPES.map((value) => ({ value, label: t(`drawing.measure.${value}`) }))}
          value={geometryType}
          onChange={(value) => controller.updateSession((current) => ({ ...current, geometryType: value }))}
        />
      ) : (
        <Button
          icon="check"
          label={t('drawing.finish')}
          disabled={isFinishDisabled}
          disabledHint={t('common.readOnly')}
          onPress={controller.finish}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  readoutRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  removeButton: { borderRadius: radius.card, backgroundColor: tones.error.background },
});
