import type { Server } from 'node:http';
import type { MetroServer, ReportableEvent } from 'metro';
import { WebSocketServer } from 'ws';

interface FileChanges {
  changes: { modifiedFiles: Iterable<[path: string]> };
}

const APP_SOURCE = /^(src|contract|dev.preview|dev.standIns)\b/;

/** Tells open preview pages how far the bundle has come, and when its source changes. */
export class NewsFeed {
  private readonly pages: WebSocketServer;

  constructor(server: Server) {
    this.pages = new WebSocketServer({ server, path: '/news' });
  }

  /** Metro calls this on its reporter. */
  update = (event: ReportableEvent): void => {
    if (event.type !== 'bundle_transform_progressed') return;
    // Metro finds more files as it goes, so the plain ratio would run ahead.
    const ratio = event.transformedFileCount / Math.max(event.totalFileCount, 1000);
    this.send({ progress: ratio ** 2 });
  };

  watchSource(metro: MetroServer): void {
    const watcher = metro.getBundler().getBundler().getWatcher();
    watcher.on('change', ({ changes }: FileChanges) => {
      const sourceChanged = [...changes.modifiedFiles].some(([path]) => APP_SOURCE.test(path));
      if (sourceChanged) this.send({ sourceChanged });
    });
  }

  private send(news: { progress: number } | { sourceChanged: true }): void {
    this.pages.clients.forEach((page) => page.send(JSON.stringify(news)));
  }
}
