import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { GeometryType } from '../../../types/domain';
import { computeArea, computeLength, computePerimeter } from '../../../utils/geodesy';
import { getCoordinatePair } from '../../../utils/positions';
import { useFormat } from '../../common/hooks/useFormat';
import { MIN_VERTEX_COUNTS } from '../rules/geometryValidation';
import { isSelfIntersecting, listPositions } from '../rules/sketchGeometry';
import type { Sketch } from '../types/drawingSession';
import ReadoutText from './ReadoutText';

/** Keeps a unit beside its number when large text wraps the line. */
const NO_BREAK_SPACE = '\u00A0';

interface SketchReadoutProps extends Sketch {
  geometryType: GeometryType;
}

function SketchReadout({ geometryType, rings, selectedVertex }: SketchReadoutProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [vertices = []] = rings;
  const [firstVertex] = vertices;
  if (!firstVertex) {
    return <ReadoutText title={t(`drawing.readout.empty.${geometryType}`)} detail={t('drawing.readout.emptyHint')} />;
  }

  if (geometryType === 'point') {
    const { position, gpsAccuracyMeters } = firstVertex;
    const source =
      gpsAccuracyMeters === null
        ? t('drawing.readout.placedByHand')
        : t('drawing.readout.gpsAccuracy', { accuracy: format.formatLength(gpsAccuracyMeters) });
    return <ReadoutText title={format.formatCoordinates(...getCoordinatePair(position))} detail={source} />;
  }

  const positions = listPositions(vertices);
  const hasArea = geometryType === 'polygon' && positions.length >= MIN_VERTEX_COUNTS.polygon;

  const describeVertices = (): string => {
    if (selectedVertex) {
      const total = rings[selectedVertex.ringIndex]?.length;
      return t('drawing.readout.selectedVertex', { number: selectedVertex.vertexIndex + 1, total });
    }
    const vertexCount = t('drawing.readout.vertexCount', { count: rings.flat().length });
    if (!hasArea) return vertexCount;
    const length = format.formatLength(computePerimeter(positions)).replace(' ', NO_BREAK_SPACE);
    return `${vertexCount} · ${t('drawing.readout.perimeter', { length })}`;
  };

  if (isSelfIntersecting(geometryType, rings)) {
    return <ReadoutText title={t('drawing.readout.noArea')} detail={describeVertices()} />;
  }
  const measurement = hasArea
    ? format.formatArea(Math.max(0, computeArea(rings.map(listPositions))))
    : format.formatLength(computeLength(positions));
  return <ReadoutText isMeasurement title={measurement} detail={describeVertices()} />;
}

export default memo(SketchReadout);
