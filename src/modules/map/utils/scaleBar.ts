const MAX_WIDTH = 96;

/** Returns the longest round distance (1, 2 or 5 times a power of ten) that fits the bar, and its width. */
export function computeScaleBar(metersPerPoint: number): { meters: number; width: number } {
  const maxMeters = MAX_WIDTH * metersPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = magnitude * ([5, 2].find((step) => step * magnitude <= maxMeters) ?? 1);
  return { meters, width: meters / metersPerPoint };
}
