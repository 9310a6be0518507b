:root {
  --field: #232846;
  --field-outline: #6b7088;
  --live: #00e475;
  --danger: #ffb4ab;
  --on-danger: #690005;
}

[hidden],
#notice:empty {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}

/* Smaller than on the other pages, so that each step's button shows on a laptop without scrolling. */
.logo {
  width: 110px;
  margin-bottom: -20px;
  padding: 22px;
}

.step {
  display: grid;
  gap: 16px;
}

.button:disabled {
  opacity: 0.5;
  cursor: default;
}

.button.leave {
  justify-self: center;
  width: min(100%, 380px);
  background: var(--danger);
  color: var(--on-danger);
}

#notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--card);
  color: var(--danger);
  font-size: 14px;
  line-height: 20px;
}

.field {
  display: grid;
  gap: 4px;
  font-size: 14px;
  text-align: start;
}

.field input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--field-outline);
  border-radius: 12px;
  background: var(--field);
  color: var(--text);
  font: inherit;
  font-size: 16px;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

legend {
  width: 100%;
  margin-bottom: 16px;
}

#conversations {
  max-height: 264px;
  padding: 4px;
  overflow-y: auto;
}

#conversations > p {
  padding: 16px;
}

#conversations label {
  display: grid;
  grid-template-columns: 1fr auto;
  align-content: center;
  column-gap: 12px;
  min-height: 52px;
  padding: 8px 12px;
  border-radius: 12px;
  color: var(--text);
  text-align: left;
  cursor: pointer;
}

#conversations label:is(:hover, :has(:checked)) {
  background: var(--field);
}

#conversations input {
  grid-area: 1 / 2 / span 2;
  align-self: center;
  width: 20px;
  height: 20px;
  accent-color: var(--action);
}

#conversations small {
  color: var(--live);
  font-size: 14px;
  line-height: 20px;
}

main:has(#sharing:not([hidden])) {
  width: min(100%, 600px);
}

figure.card {
  padding: 0;
  overflow: hidden;
}

video {
  display: block;
  width: 100%;
  max-height: 45dvh;
  aspect-ratio: 16 / 9;
  background: black;
}

figcaption {
  display: grid;
  padding: 12px 16px;
  text-align: start;
}

#status.live {
  color: var(--live);
}
