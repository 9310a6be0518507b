import type { RequestHandler, Response } from 'express';
import type { Reporter } from 'metro';

/** Passes Metro's progress, from 0 to 1, to the pages that wait for the bundle. */
export function createProgressFeed(): { reporter: Reporter; subscribe: RequestHandler } {
  const pages = new Set<Response>();

  return {
    reporter: {
      update: (event) => {
        if (event.type !== 'bundle_transform_progressed') return;
        // Metro finds more files as it goes, so the plain ratio would run ahead.
        const share = (event.transformedFileCount / Math.max(event.totalFileCount, 1000)) ** 2;
        pages.forEach((page) => page.write(`data: ${share}\n\n`));
      },
    },
    subscribe: (_request, response) => {
      response.type('text/event-stream').flushHeaders();
      pages.add(response);
      response.on('close', () => pages.delete(response));
    },
  };
}
