export { createAccountServices, type AccountServices } from './createAccountServices';
