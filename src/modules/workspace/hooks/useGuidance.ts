import { useAppStore } from '../../../store/hooks';
import type { Geometry } from '../../../types/domain';
import { computeGuidance, type Guidance } from '../utils/guidance';

/** Returns the way to `target` from the latest fix, or null without a fix. */
export function useGuidance(target: Geometry): Guidance | null {
  const fix = useAppStore((state) => state.gpsFix);
  const thresholdMeters = useAppStore((state) => state.settings.gpsThresholdMeters);
  return fix && computeGuidance(fix, target, thresholdMeters);
}
