import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, shadows, spacing } from '../../../config/theme';
import { ConfirmDialog } from '../../common/components';
import { useBackButton } from '../../common/hooks/useBackButton';
import type { MapFrame } from '../../map/hooks/useMapFrame';
import { hasChanges } from '../rules/sessionOperations';
import type { DrawingController } from '../types/drawingController';
import AveragingProgress from './AveragingProgress';
import Crosshair from './Crosshair';
import DrawingToolsSheet from './DrawingToolsSheet';
import DrawingTopBar from './DrawingTopBar';
import SketchActions from './SketchActions';
import TrackRecorder from './TrackRecorder';

interface DrawingControlsProps {
  controller: DrawingController;
  mapFrame: MapFrame;
  /** The map's own controls, shown just above the panel. */
  children?: ReactNode;
}

/** The top bar, crosshair and panel of a drawing. It must have the same parent as the map, whose centre it marks. */
export default function DrawingControls({ controller, mapFrame, children }: DrawingControlsProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [openModal, setOpenModal] = useState<'tools' | 'discard' | null>(null);
  const { session, isAveraging } = controller;

  const handleClosePress = (): void => {
    const isDisposable = session?.purpose === 'measure' && !session.hasTrack;
    if (session && hasChanges(session) && !isDisposable) setOpenModal('discard');
    else controller.close();
  };
  const closeModal = (): void => setOpenModal(null);

  useBackButton(session !== null && openModal === null, handleClosePress);

  if (!session) return null;
  const viewProps = { controller, session };
  const isFollowingGps = session.tool === 'record' || isAveraging;

  return (
    <View style={styles.frame}>
      {session.tool === 'record' && !isAveraging && <TrackRecorder {...viewProps} />}
      <DrawingTopBar {...viewProps} onClosePress={handleClosePress} onToolsPress={() => setOpenModal('tools')} />
      {!isFollowingGps && <Crosshair {...viewProps} mapMargins={mapFrame.margins} />}
      <View style={styles.bottom}>
        {children}
        <View
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
          onLayout={mapFrame.handlePanelLayout}
        >
          {isAveraging ? <AveragingProgress controller={controller} /> : <SketchActions {...viewProps} />}
        </View>
      </View>
      {openModal === 'tools' && <DrawingToolsSheet {...viewProps} onClose={closeModal} />}
      {openModal === 'discard' && (
        <ConfirmDialog
          isDestructive
          title={t(`drawing.discard.title.${session.purpose}`)}
          message={t(`drawing.discard.message.${session.purpose}`)}
          confirmLabel={t('drawing.discard.confirm')}
          cancelLabel={t('drawing.discard.cancel')}
          onConfirm={() => {
            closeModal();
            controller.close();
          }}
          onCancel={closeModal}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', pointerEvents: 'box-none' },
  bottom: { pointerEvents: 'box-none' },
  panel: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    ...shadows.sheet,
  },
});
