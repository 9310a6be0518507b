import { SECOND, type Cancel } from '@porchlight/contract';
import { createStore } from 'zustand';
import type { Client } from '../../../shared/services';
import type { History, Place } from '../../history';
import { heldBackId } from './rows';

export const HIGHLIGHT_MILLISECONDS = 3 * SECOND;

/** A new object for each jump, so that going to the same place again scrolls again. */
export interface Destination {
  /** Null is the newest message. */
  messageId: string | null;
}

export interface JumpState {
  /** The stretch of history that the list shows. */
  place: Place;
  destination: Destination;
  highlightedId: string | null;
  isFinding: boolean;
}

/** Why a jump went nowhere. A request that failed rejects instead. */
type Obstacle = 'offline' | 'gone';

/** Where one open conversation is in its history. */
export class Jumps {
  readonly store;
  private latest: Destination = { messageId: null };
  private cancelHighlight: Cancel | null = null;

  constructor(
    private readonly client: Client,
    private readonly history: History,
    private readonly conversationId: string,
  ) {
    this.store = createStore<JumpState>(() => ({
      place: { conversationId },
      destination: this.latest,
      highlightedId: null,
      isFinding: false,
    }));
  }

  readonly toNewest = (): void => {
    const { place } = this.store.getState();
    const reachesNewest = this.history.timelineAt(place)?.hasNewer === false;
    this.latest = { messageId: null };
    this.arrive(reachesNewest ? place : { conversationId: this.conversationId }, this.latest);
  };

  async toMessage(messageId: string): Promise<Obstacle | null> {
    const { conversationId } = this;
    const destination = { messageId };
    const loaded = [this.store.getState().place, { conversationId }].find((place) =>
      this.isDrawnAt(place, messageId),
    );
    if (!loaded && this.client.socket.store.getState().isOffline) return 'offline';

    this.latest = destination;
    const place =
      loaded ?? (await this.fetch({ conversationId, aroundId: messageId }, destination));
    if (!this.isDrawnAt(place, messageId)) return 'gone';
    // The member may have gone elsewhere, or sent a message, while the page was on its way.
    if (this.latest === destination) this.arrive(place, destination);
    return null;
  }

  /** The highlight's time counts from here, so that a slow phone does not use it up on drawing. */
  readonly noteHighlightDrawn = (): void => {
    this.cancelHighlight ??= this.client.device.clock.after(HIGHLIGHT_MILLISECONDS, () => {
      this.cancelHighlight = null;
      this.store.setState({ highlightedId: null });
    });
  };

  private isDrawnAt(place: Place, messageId: string): boolean {
    const timeline = this.history.timelineAt(place);
    if (!timeline || messageId === heldBackId(timeline)) return false;
    return timeline.messages.some(({ id, senderId }) => id === messageId && senderId !== null);
  }

  private async fetch(place: Place, destination: Destination): Promise<Place> {
    this.store.setState({ isFinding: true });
    try {
      await this.client.cache.queries.query(this.history.query(place));
      return place;
    } finally {
      if (this.latest === destination) this.store.setState({ isFinding: false });
    }
  }

  private arrive(place: Place, destination: Destination): void {
    const highlightedId = destination.messageId;
    if (highlightedId !== this.store.getState().highlightedId) {
      this.cancelHighlight?.();
      this.cancelHighlight = null;
    }
    this.store.setState({ place, destination, highlightedId, isFinding: false });
  }
}
