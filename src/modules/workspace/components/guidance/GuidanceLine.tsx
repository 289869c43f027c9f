import { colors } from '../../../../config/theme';
import { usePlatform } from '../../../../store/hooks';
import type { Geometry } from '../../../../types/domain';
import { toLatLng } from '../../../map/utils/coordinates';
import { DASHED_LINE_PROPS } from '../../../map/utils/dashPattern';
import { useGuidance } from '../../hooks/useGuidance';

interface GuidanceLineProps {
  target: Geometry;
}

export default function GuidanceLine({ target }: GuidanceLineProps) {
  const { Polyline } = usePlatform().map;
  const guidance = useGuidance(target);
  if (!guidance) return null;

  return (
    <Polyline
      coordinates={[toLatLng(guidance.origin), toLatLng(guidance.destination)]}
      strokeColor={colors.accent}
      strokeWidth={4}
      zIndex={4}
      {...DASHED_LINE_PROPS}
    />
  );
}
