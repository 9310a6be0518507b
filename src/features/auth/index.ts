export { Auth, AuthProvider, useAuth, type AuthState } from './services/Auth';
