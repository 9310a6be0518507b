body {
  display: flex;
  gap: 32px;
  align-items: center;
  justify-content: center;
  height: 100dvh;
  margin: 0;
  background: #e8e9f1;
  color: #232846;
  font:
    14px/20px system-ui,
    sans-serif;
}

main {
  position: relative;
  width: 390px;
  height: min(844px, 100dvh - 24px);
  overflow: hidden;
  border-radius: 44px;
  background: #0c112e;
  box-shadow: 0 16px 48px #0c112e55;
}

iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

label:not([hidden]) {
  position: absolute;
  inset: 0;
  display: grid;
  gap: 16px;
  place-content: center;
  justify-items: center;
  padding: 64px;
  background: inherit;
  color: #dee0ff;
  text-align: center;
  accent-color: #ffc978;
}

p {
  width: 180px;
}

@media (max-width: 640px) {
  main {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }

  p {
    display: none;
  }
}
