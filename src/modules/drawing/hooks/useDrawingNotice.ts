import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../../config/theme';
import { useAppStore } from '../../../store/hooks';
import type { IconName } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import { isOutsideExtent } from '../rules/projectExtent';
import { isSelfIntersecting } from '../rules/sketchGeometry';
import type { DrawingRejection, DrawingViewProps } from '../types/drawingController';

interface DrawingNotice {
  tone: Tone;
  icon: IconName;
  message: string;
}

/** Returns the one message that matters most: a rejected action, then a defect of the sketch, then a hint. */
export function useDrawingNotice({ controller, session }: DrawingViewProps): DrawingNotice | null {
  const { t } = useTranslation();
  const format = useFormat();
  const thresholdMeters = useAppStore((state) => state.settings.gpsThresholdMeters);
  const { geometryType, rings, tool, selectedVertex } = session;
  const { extent } = controller.project;
  const hasCrossingEdges = useMemo(() => isSelfIntersecting(geometryType, rings), [geometryType, rings]);
  const hasDistantVertex = useMemo(
    () => rings.flat().some((vertex) => isOutsideExtent(vertex.position, extent)),
    [rings, extent],
  );

  const describeRejection = (rejection: DrawingRejection): DrawingNotice => {
    switch (rejection.code) {
      case 'tooFewVertices':
        return { tone: 'error', icon: 'error', message: t(`drawing.notices.missingVertices.${geometryType}`) };
      case 'tooManyVertices':
        return { tone: 'error', icon: 'error', message: t('errors.tooManyVertices') };
      case 'selfIntersection':
      case 'collinear':
      case 'invalidHole':
        return { tone: 'error', icon: 'error', message: t(`drawing.notices.${rejection.code}`) };
      case 'duplicateVertex':
        return { tone: 'info', icon: 'info', message: t('drawing.notices.duplicateVertex') };
      case 'inaccurate': {
        // Rounded up, so that the message never shows an accuracy equal to the threshold.
        const accuracy = format.formatLength(Math.ceil(rejection.accuracyMeters));
        const message = t('drawing.notices.inaccurate', { accuracy, threshold: format.formatLength(thresholdMeters) });
        return { tone: 'warning', icon: 'gps-not-fixed', message };
      }
      default:
        return { tone: 'warning', icon: 'gps-off', message: t(`drawing.notices.${rejection.code}`) };
    }
  };

  const extentWarning: DrawingNotice | null =
    hasDistantVertex && session.purpose !== 'measure'
      ? { tone: 'warning', icon: 'wrong-location', message: t('drawing.notices.outsideExtent') }
      : null;

  if (controller.rejection) return describeRejection(controller.rejection);
  if (tool === 'record') {
    return extentWarning ?? { tone: 'success', icon: 'directions-walk', message: t('drawing.notices.recording') };
  }
  if (session.isInterrupted) return { tone: 'info', icon: 'restore', message: t('drawing.notices.recovered') };
  if (hasCrossingEdges) return describeRejection({ code: 'selfIntersection' });
  if (extentWarning) return extentWarning;
  if (tool !== 'edit') return null;
  const message = selectedVertex ? t('drawing.notices.moveVertex') : t('drawing.notices.selectVertex');
  return { tone: 'info', icon: 'touch-app', message };
}
