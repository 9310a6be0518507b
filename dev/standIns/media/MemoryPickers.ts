import type { PickedFile, Pickers } from '../../../src/shared/device/pickers';

export class MemoryPickers implements Pickers {
  /** What the member will choose in the next picker. With nothing, they back out. */
  choice: PickedFile[] = [];
  /** The pickers that the app opened, oldest first. */
  readonly opened: string[] = [];

  readonly fromLibrary = (): Promise<PickedFile[]> => this.open('library');
  readonly fromCamera = (type: string): Promise<PickedFile[]> => this.open(`${type} camera`);
  readonly fromFiles = (): Promise<PickedFile[]> => this.open('files');

  private open(picker: string): Promise<PickedFile[]> {
    const { choice } = this;
    this.choice = [];
    this.opened.push(picker);
    return Promise.resolve(choice);
  }
}
