@font-face {
  font-family: Manrope;
  font-weight: 800;
  font-display: swap;
  src: url('Manrope-ExtraBold.ttf');
}

/* The app's colours, from src/shared/theme/tokens.ts. */
:root {
  color-scheme: dark;
  --page: #0c112e;
  --sky: #1a3091;
  --card: #181d38;
  --quiet: #2e3351;
  --text: #dee0ff;
  --secondary: #c2c6d7;
  --hint: #a0aec0;
  --action: #b0c6ff;
  --on-action: #002d6e;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 20px;
  background: linear-gradient(var(--sky), var(--page) 65%) var(--page);
  color: var(--secondary);
  font:
    16px/23px Inter,
    system-ui,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  gap: 16px;
  width: min(100%, 380px);
}

.logo {
  justify-self: center;
  width: 180px;
  margin-bottom: -24px;
  padding: 36px;
  background: radial-gradient(closest-side, #ffc97845, transparent);
}

h1 {
  color: var(--text);
  font:
    800 28px/36px Manrope,
    sans-serif;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 0 24px;
  border: 0;
  border-radius: 26px;
  background: var(--action);
  color: var(--on-action);
  font:
    800 16px Manrope,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  scale: 0.96;
}

.button.quiet {
  background: var(--quiet);
  color: var(--text);
}

.card {
  padding: 16px;
  border: 1px solid #ffffff12;
  border-radius: 16px;
  background: var(--card);
}

.hint {
  color: var(--hint);
  font-size: 14px;
}

dt {
  margin-top: 12px;
  color: var(--hint);
  font-size: 12px;
}

dd {
  color: var(--text);
  user-select: all;
}

.code {
  font:
    800 20px/28px Manrope,
    sans-serif;
  letter-spacing: 1px;
}
