:root {
  color-scheme: light dark;
  --top-inset: 54px;
  --bottom-inset: 34px;
  --sheet: light-dark(#f2f2f7, #2c2c2e);
  --control: light-dark(#fff, #3a3a3c);
  --accent: light-dark(#0057d9, #7ab8ff);
  font-family: -apple-system, BlinkMacSystemFont, Roboto, sans-serif;
}

@media (max-width: 340px) {
  :root {
    --top-inset: 28px;
    --bottom-inset: 16px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  isolation: isolate;
}

* {
  scrollbar-width: none;
}

#root :is(input, textarea) {
  outline: none;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

/* The filter draws these black on a light screen and white on a dark one. */
#status-bar,
#home-indicator {
  position: fixed;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

#status-bar {
  inset: 0 0 auto;
  height: var(--top-inset);
  mask:
    url('/statusTime.svg') 10% 55% no-repeat,
    url('/statusIcons.svg') 91% 55% no-repeat;
}

#home-indicator {
  inset: auto 33% calc(var(--bottom-inset) / 4);
  height: 5px;
  border-radius: 3px;
}

#notifications {
  position: fixed;
  inset: var(--top-inset) 8px auto;
  display: grid;
}

.notification-banner {
  display: grid;
  grid-template-columns: 38px 1fr;
  gap: 1px 12px;
  align-items: center;
  padding: 14px;
  border: 0;
  border-radius: 22px;
  background: var(--sheet);
  box-shadow: 0 8px 30px #0004;
  font: inherit;
  font-size: 15px;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
  animation: slide-in 250ms ease-out;
}

.notification-banner img {
  grid-row: span 2;
}

@keyframes slide-in {
  from {
    translate: 0 -120px;
  }
}

.system-dialog {
  box-sizing: border-box;
  width: calc(100% - 16px);
  max-width: 420px;
  margin: auto auto var(--bottom-inset);
  padding: 20px 16px 16px;
  border: 0;
  border-radius: 28px;
  background: var(--sheet);
  text-align: center;
}

.system-dialog::backdrop {
  background: #0007;
}

.system-dialog form {
  display: grid;
  gap: 8px;
}

.system-dialog h2 {
  margin: 0;
  font-size: 18px;
}

.system-dialog p {
  margin: 0 0 8px;
  font-size: 15px;
  overflow-wrap: anywhere;
}

.system-dialog :is(button, input) {
  min-height: 50px;
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  background: var(--control);
  font: inherit;
  font-size: 17px;
}

.system-dialog input {
  margin: 8px 0;
  font-size: 24px;
}

.system-dialog button {
  color: var(--accent);
  cursor: pointer;
}

.system-dialog button:first-of-type {
  font-weight: 600;
}

.camera-view {
  position: absolute;
  inset: 0;
  background:
    radial-gradient(circle at 25% 25%, #7b8794, transparent 45%),
    radial-gradient(circle at 80% 75%, #6b5947, transparent 50%), #22272e;
}
