export { default as AppProviders } from './AppProviders';
export { default as AuthenticationGuard } from './AuthenticationGuard';
export { default as ErrorBoundary } from './ErrorBoundary';
