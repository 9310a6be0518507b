// The app runs in an iframe, so that its window and its modals have a phone's size.
const phone = document.querySelector('iframe');
const notice = document.querySelector('label');
const bar = document.querySelector('progress');

new WebSocket(`ws://${location.host}/news`).addEventListener('message', ({ data }) => {
  const { progress, sourceChanged } = JSON.parse(data);
  if (sourceChanged) location.reload();
  else bar.value = Math.max(bar.value, progress);
});

phone.addEventListener('load', () => (notice.hidden = true));

// A `#link=` in the address is for the app, and is handed over once.
phone.src = `phone.html${location.hash}`;
history.replaceState(null, '', location.pathname);
window.addEventListener('hashchange', () => location.reload());
