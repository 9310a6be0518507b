import { createStore } from 'zustand';

export interface ToastMessage {
  text: string;
  kind: 'info' | 'error';
}

/** One short message at a time: a new one takes the place of the last. */
export class Toasts {
  readonly store = createStore<{ current: ToastMessage | null }>(() => ({ current: null }));

  readonly show = (text: string): void => {
    this.store.setState({ current: { text, kind: 'info' } });
  };

  readonly error = (text: string): void => {
    this.store.setState({ current: { text, kind: 'error' } });
  };

  readonly dismiss = (): void => {
    this.store.setState({ current: null });
  };
}
