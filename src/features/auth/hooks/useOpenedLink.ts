import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAuth } from '../services/Auth';

/** Calls `onOpen` once for each link that opens the app, also one that came before this screen. */
export function useOpenedLink(onOpen: (link: string) => void): void {
  const { links } = useAuth();
  const { waiting } = useStore(links.store);
  useEffect(() => {
    const link = links.take();
    if (link !== null) onOpen(link);
  }, [links, waiting, onOpen]);
}
