import type { Cancel } from '@porchlight/contract';
import type { ReactNode } from 'react';

interface SheetOptions {
  /** The content scrolls by itself, so the sheet is tall and adds no scrolling or side padding. */
  hasOwnList?: boolean;
  /** Called once, when this sheet has left the screen or another has taken its place. */
  onClosed?: () => void;
}

export interface Sheet extends SheetOptions {
  id: number;
  content: ReactNode;
  isClosing: boolean;
}

type Draw = (sheet: Sheet | null) => void;

/**
 * The app's one bottom sheet. iOS cannot present a modal while another closes, so a new sheet
 * takes over the modal that is already up.
 */
export class Sheets {
  private current: Sheet | null = null;
  private lastId = 0;
  private isOnScreen = false;
  private waitingForHide: (() => void)[] = [];
  private draw: Draw | null = null;

  readonly open = (content: ReactNode, options: SheetOptions = {}): void => {
    this.lastId += 1;
    this.replace({ ...options, id: this.lastId, content, isClosing: false });
  };

  /** Resolves once no sheet is on screen, so that a picker or navigation may follow. */
  readonly close = (): Promise<void> => {
    const hidden = new Promise<void>((resolve) => this.waitingForHide.push(resolve));
    // A modal that never appeared will never report that it has gone.
    if (this.current && this.isOnScreen) this.show({ ...this.current, isClosing: true });
    else this.markHidden();
    return hidden;
  };

  /** Opens a sheet for one answer, and resolves after it closes: `undefined` if it was dismissed. */
  readonly ask = <Answer>(
    render: (answer: (value: Answer) => void) => ReactNode,
  ): Promise<Answer | undefined> =>
    new Promise((resolve) => {
      let given: Answer | undefined;
      const content = render((value) => {
        given = value;
        void this.close();
      });
      this.open(content, { onClosed: () => resolve(given) });
    });

  /** For the host. A sheet goes with its host, so none outlives the session that it shows. */
  attach(draw: Draw): Cancel {
    this.draw = draw;
    draw(this.current);
    return () => {
      this.draw = null;
      this.markHidden();
    };
  }

  markOnScreen(): void {
    this.isOnScreen = true;
  }

  markHidden(): void {
    this.isOnScreen = false;
    this.replace(null);
    for (const resolve of this.waitingForHide.splice(0)) resolve();
  }

  private replace(next: Sheet | null): void {
    const previous = this.current;
    this.show(next);
    previous?.onClosed?.();
  }

  private show(sheet: Sheet | null): void {
    this.current = sheet;
    this.draw?.(sheet);
  }
}
