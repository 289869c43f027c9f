import { getGpsReading } from '../../../utils/gpsFixValidation';

export type GpsStatus = 'good' | 'poor' | 'searching' | 'off' | 'approximate' | 'denied';

/** Sums up the GPS for the user. It is `good` exactly when the latest fix was usable as a vertex on arrival. */
export function getGpsStatus(state: Parameters<typeof getGpsReading>[0]): GpsStatus {
  const code = getGpsReading(state, state.gpsFix?.receivedAtMs ?? 0).problem?.code;
  if (code === undefined) return 'good';
  if (code === 'inaccurate') return 'poor';
  return code === 'off' || code === 'approximate' || code === 'denied' ? code : 'searching';
}
