export { ApiClient, signInWithGoogle, type ApiClientOptions } from './ApiClient';
export { ApiError, isNotFoundError } from './ApiError';
export type * from './wireTypes';
