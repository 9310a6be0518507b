import type { Client, Service } from '../../../shared/services';
import { createServiceContext } from '../../../shared/utils/createServiceContext';
import type { History } from '../../history';
import { CachedFiles } from './CachedFiles';
import { ClipPlayer } from './ClipPlayer';
import { Gallery } from './Gallery';

export class Media implements Service {
  readonly files: CachedFiles;
  readonly clips: ClipPlayer;
  readonly gallery: Gallery;

  constructor(client: Client, history: History) {
    this.files = new CachedFiles(client, history);
    this.clips = new ClipPlayer(client.device.player, this.files, history);
    this.gallery = new Gallery(client, history);
  }

  async start(): Promise<void> {
    await this.files.start();
    this.clips.start();
    this.gallery.start();
  }

  async stop(): Promise<void> {
    this.gallery.stop();
    this.files.stop();
    await this.clips.stop();
  }
}

export const [MediaProvider, useMedia] = createServiceContext<Media>('Media');
