import type { Links } from '../../../src/shared/device/system';
import { AppProcess } from '../../standIns/appProcess';

/** In the preview's address, `#link=<address>` stands for a link that opens the app. */
export function createLinks(): Links {
  const initialLink = takeLink();
  const opened = new AppProcess().signal<string>();
  window.addEventListener('hashchange', () => {
    const link = takeLink();
    if (link) opened.emit(link);
  });

  return {
    initial: () => Promise.resolve(initialLink),
    onOpen: opened.listen,
    openInBrowser: (url) => {
      window.open(url, '_blank', 'noopener,noreferrer');
      return Promise.resolve();
    },
    // A desktop browser may have no share sheet, so the clipboard stands for the other app.
    share: (message) => navigator.clipboard.writeText(message),
  };
}

/** Removes the link from the address, so that a reload does not open it again. */
function takeLink(): string | null {
  const link = new URLSearchParams(location.hash.slice(1)).get('link');
  history.replaceState(null, '', location.pathname);
  return link;
}
