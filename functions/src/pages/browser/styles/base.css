* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:root {
  color-scheme: light dark;
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
  max-width: 1040px;
  margin: auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 -apple-system,
    Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  display: grid;
  flex: 1;
  align-content: center;
}
h1 {
  font-size: 1.625rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}
a {
  color: var(--primary);
}
.secondary {
  color: var(--textSecondary);
}
.icon {
  flex: none;
  width: 1.125em;
  height: 1.125em;
  fill: currentColor;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  width: fit-content;
  height: 60px;
  color: inherit;
  font-size: 1.0625rem;
  font-weight: 700;
  text-decoration: none;
}
.brand svg {
  width: 32px;
}
footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding: 16px 0;
}
footer a {
  padding: 13px 12px;
  color: var(--textSecondary);
  font-size: 0.8125rem;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 54px;
  padding: 0 20px;
  border: 0;
  border-radius: 16px;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(1.1);
}
.button:active {
  scale: 0.97;
}
.button.primary {
  background: var(--primary);
  color: var(--onPrimary);
  font-size: 1.0625rem;
}
.button.tinted {
  min-height: 48px;
  padding: 0 8px;
  background: var(--primaryTint);
}
.stores {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.message {
  display: grid;
  justify-items: center;
  gap: 10px;
  width: min(100%, 360px);
  margin: 0 auto;
  padding: 32px 0 72px;
  text-align: center;
  text-wrap: balance;
}
.message > :is(.button, .stores) {
  width: 100%;
  margin-top: 14px;
}
.message-icon {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  margin-bottom: 10px;
  border-radius: 26px;
  background: var(--primaryTint);
  color: var(--primary);
  font-size: 36px;
}
.spinner {
  width: 44px;
  height: 44px;
  border: 5px solid var(--fill);
  border-top-color: var(--primary);
  border-radius: 50%;
}

.policy {
  display: block;
  flex: none;
  width: min(100%, 720px);
  margin: 8px auto auto;
  padding: clamp(20px, 5vw, 48px);
  border-radius: 24px;
  background: var(--surface);
  line-height: 1.6;
}
.policy h1 {
  font-size: 2rem;
}
.policy h2 {
  margin-top: 32px;
  font-size: 1.25rem;
}
.policy :is(p, li) {
  margin-top: 10px;
}
.policy :is(ul, ol) {
  padding-left: 22px;
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: scale 120ms;
  }
  .spinner {
    animation: spin 900ms linear infinite;
  }
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
