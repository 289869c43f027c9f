import type { GeometryType } from '../../types/domain';
import type { IconName } from './components';

export const GEOMETRY_ICONS: Record<GeometryType, IconName> = { point: 'place', line: 'timeline', polygon: 'pentagon' };
