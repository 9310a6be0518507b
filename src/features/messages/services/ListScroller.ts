import type { FlashListRef } from '@shopify/flash-list';
import { createRef } from 'react';
import { isNearEnd, shouldFollow, type ScrollPosition } from './following';
import type { ListItem } from './rows';

/** A message that was jumped to stands this far below the top, with what led up to it above. */
export const WITH_CONTEXT = { viewOffset: -120 };

/**
 * Moves the message list, and keeps it at the end while the member is there. FlashList's own
 * `autoscrollToBottomThreshold` goes by distance alone, so it lets go during a burst of arrivals.
 */
export class ListScroller {
  readonly list = createRef<FlashListRef<ListItem>>();
  /** While newer pages remain, the end of the list is not the newest message. */
  hasNewer = false;
  private position: ScrollPosition = { offset: 0, end: Infinity };
  private height = 0;
  private keyboardInset = 0;
  private jumpsUnderWay = 0;

  constructor(
    private isFollowing: boolean,
    private readonly animated: boolean,
  ) {}

  get isJumping(): boolean {
    return this.jumpsUnderWay > 0;
  }

  toEnd(): void {
    this.isFollowing = true;
    this.list.current?.scrollToEnd({ animated: this.animated });
  }

  async toIndex(index: number): Promise<void> {
    this.isFollowing = false;
    this.jumpsUnderWay += 1;
    await this.list.current?.scrollToIndex({ index, animated: this.animated, ...WITH_CONTEXT });
    this.jumpsUnderWay -= 1;
    this.followIf(isNearEnd(this.position));
  }

  /** A list that fits the screen is at its end without ever scrolling. */
  noteFirstLayout(): void {
    const list = this.list.current;
    if (!list) return;
    this.followIf(list.getChildContainerDimensions().height <= list.getWindowSize().height);
  }

  noteScroll({ offset, end }: ScrollPosition): void {
    const now = { offset, end: end + this.keyboardInset };
    this.isFollowing = !this.hasNewer && shouldFollow(this.isFollowing, this.position, now);
    this.position = now;
  }

  noteNewContent(): void {
    this.follow(this.animated);
  }

  /** The messages hold on to the bottom edge, so a banner that appears above moves none of them. */
  noteHeight(height: number): void {
    // A screen that is covered may report no height at all.
    if (height === 0) return;
    const lost = (this.height || height) - height;
    const list = this.list.current;
    this.height = height;
    if (this.isFollowing) this.follow(false);
    else if (list && lost !== 0) {
      list.scrollToOffset({ offset: list.getAbsoluteLastScrollOffset() + lost, animated: false });
    }
  }

  /** On Android a closing keyboard scrolls the list up first, and gives its room back last. */
  noteKeyboardInset(inset: number): void {
    this.position = { ...this.position, end: this.position.end + inset - this.keyboardInset };
    this.keyboardInset = inset;
    this.followIf(isNearEnd(this.position));
  }

  private followIf(isAtEnd: boolean): void {
    this.isFollowing ||= isAtEnd && !this.hasNewer;
  }

  private follow(animated: boolean): void {
    if (this.isFollowing) this.list.current?.getNativeScrollRef()?.scrollToEnd({ animated });
  }
}
