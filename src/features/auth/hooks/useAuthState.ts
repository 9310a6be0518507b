import { useStore } from 'zustand';
import { useAuth, type AuthState } from '../services/Auth';

export function useAuthState(): AuthState {
  return useStore(useAuth().store);
}
