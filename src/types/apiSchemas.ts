import type { components } from '../services/api/generated/schema';

/** The JSON shapes of the HTTP API, generated from the server's OpenAPI file. */
export type ApiSchemas = components['schemas'];
