/* A short phone has a plain status bar. A tall one has a notch and a home bar. */
:root {
  --inset-top: 20px;
  --inset-bottom: 0px;
}

@media (min-height: 700px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

/* A page cannot set env(safe-area-inset-*), so the element that measures them gets ours. */
[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
  background: #0c112e;
}

#root {
  display: flex;
}

#root > pre {
  padding: 64px 16px;
  overflow: auto;
  color: #ffb4ab;
  font-size: 12px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  user-select: text;
}

/* As on a phone: no scroll bars, no ring around a field, and a long press selects nothing. */
* {
  scrollbar-width: none;
  /* Chromium's scroll anchoring would fight FlashList's own. */
  overflow-anchor: none;
}

body {
  user-select: none;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

#status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 28px;
  color: #dee0ff;
  pointer-events: none;
}

#status-bar::before {
  content: '9:41';
  font: 15px Inter-Bold;
}

/* Signal, Wi-Fi and battery. */
#status-bar::after {
  content: '\f208\f631\f187';
  font: 17px Ionicons;
  letter-spacing: 5px;
}

/* A phone keeps a covered screen laid out. Without its layout, a list would lose its place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
