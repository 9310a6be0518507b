export { useAuthState } from './hooks/useAuthState';
export { useSignedInLinks } from './hooks/useSignedInLinks';
export { CreateAccountScreen } from './screens/CreateAccountScreen/CreateAccountScreen';
export { SignInScreen } from './screens/SignInScreen/SignInScreen';
export { WelcomeScreen } from './screens/WelcomeScreen/WelcomeScreen';
export { Auth, AuthProvider, useAuth, type AuthState } from './services/Auth';
