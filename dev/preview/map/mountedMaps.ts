import type L from 'leaflet';

/** The maps of every screen in the navigation stack, oldest first. */
export const mountedMaps = new Set<L.Map>();

export function getTopmostMap(): L.Map {
  const map = [...mountedMaps].at(-1);
  if (!map) throw new Error('No map is mounted');
  return map;
}
