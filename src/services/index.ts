export { AppError } from './AppError';
export { createAccountServices, type AccountServices } from './createAccountServices';
