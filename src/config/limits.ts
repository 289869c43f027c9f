export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_PHOTOS_PER_OBJECT = 10;
export const MAX_PHOTO_BYTES = 15 * BYTES_PER_MEGABYTE;
export const PHOTO_JPEG_QUALITY = 0.7;
export const MAX_PHOTO_EDGE_PIXELS = 2560;

export const MIN_TILE_ZOOM = 10;
export const MAX_TILE_ZOOM = 18;
/** Free space that a download should leave; with less, the user is warned before it starts. */
export const STORAGE_MARGIN_BYTES = 100 * BYTES_PER_MEGABYTE;

export const DEFAULT_GPS_THRESHOLD_METERS = 10;
export const MIN_GPS_THRESHOLD_METERS = 1;
export const MAX_GPS_THRESHOLD_METERS = 50;

export const REQUEST_TIMEOUT_MS = 20_000;

/** The `maxLength` of a text field whose schema gives none. */
export const DEFAULT_MAX_TEXT_LENGTH = 255;

/** The server refuses a geometry with more positions. */
export const MAX_VERTEX_COUNT = 20_000;
