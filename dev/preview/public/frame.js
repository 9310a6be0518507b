// The app runs in an iframe, so that its window and its modals have a phone's size.
const phone = document.querySelector('iframe');
const notice = document.querySelector('label');
const bar = document.querySelector('progress');

/** Asks Metro to say when a source file changes, and restarts the app then. */
function reloadOnChange() {
  const metro = new WebSocket(`ws://${location.host}/hot`);
  metro.addEventListener('open', () => {
    const entryPoints = [`${location.origin}/app.js`];
    metro.send(JSON.stringify({ type: 'register-entrypoints', entryPoints }));
  });
  metro.addEventListener('message', ({ data }) => {
    const { type, body } = JSON.parse(data);
    if (type === 'update' && !body.isInitialUpdate && body.modified.length > 0) {
      phone.contentWindow.location.reload();
    }
  });
}

const progress = new EventSource('progress');
progress.addEventListener('message', ({ data }) => {
  bar.value = Math.max(bar.value, Number(data));
});

phone.addEventListener(
  'load',
  () => {
    progress.close();
    notice.hidden = true;
    reloadOnChange();
  },
  { once: true },
);

phone.src = `phone.html${location.hash}`;
history.replaceState(null, '', location.pathname);
window.addEventListener('hashchange', () => location.reload());
