import type { Cancel } from '@porchlight/contract';
import { createStore } from 'zustand';
import type { Links } from '../../../shared/device/system';

/** Holds a link that opened the app until a screen is ready to act on it, once. */
export class OpenedLinks {
  readonly store = createStore<{ waiting: string | null }>(() => ({ waiting: null }));
  private launchLink: string | null = null;
  private retiredLink: string | null = null;

  constructor(private readonly links: Links) {}

  /** Call it whenever the screens mount: Android starts new ones, by a new link, in a live app. */
  listen(): Cancel {
    void this.links.initial().then((link) => {
      this.launchLink = link;
      if (link !== null && link !== this.retiredLink) this.open(link);
    });
    return this.links.onOpen((link) => this.open(link));
  }

  open(link: string): void {
    this.store.setState({ waiting: link });
  }

  take(): string | null {
    const { waiting } = this.store.getState();
    if (waiting !== null) this.store.setState({ waiting: null });
    return waiting;
  }

  /** The phone goes on reporting the link that launched the app, long after it has been used. */
  retireLaunchLink(): void {
    this.retiredLink = this.launchLink;
  }
}
