body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 16px 40px;
  margin: 0;
  padding: 16px;
  background: #dce2ec;
  color: #111827;
  font:
    15px/1.4 -apple-system,
    BlinkMacSystemFont,
    Roboto,
    sans-serif;
}

aside {
  width: 260px;
}

h1 {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 28px;
}

h1 img {
  width: 44px;
}

p {
  color: #475160;
}

nav {
  display: grid;
  gap: 10px;
  margin: 20px 0;
}

nav a {
  display: grid;
  gap: 2px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
  color: inherit;
  text-decoration: none;
}

nav a[aria-current='true'] {
  background: #003470;
  color: #fff;
}

nav strong {
  font-size: 17px;
}

aside label {
  display: block;
  padding: 4px 0;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 28px;
}

section {
  display: grid;
  justify-items: center;
  align-content: start;
  gap: 10px;
}

h2 {
  margin: 0;
  font-size: 15px;
}

iframe {
  width: 390px;
  height: clamp(600px, 100vh - 130px, 844px);
  border: 7px solid #111827;
  border-radius: 52px;
  background: #f3f5f9;
  box-shadow: 0 16px 40px #11182733;
  color-scheme: light;
}

body:has(#dark-mode:checked) iframe {
  color-scheme: dark;
}

.toolbar {
  display: flex;
  gap: 6px;
}

.toolbar button {
  padding: 8px 11px;
  border: 0;
  border-radius: 16px;
  background: #fff;
  color: #003470;
  font: inherit;
  font-size: 13px;
  cursor: pointer;
}

.toolbar button:disabled {
  opacity: 0.5;
  cursor: default;
}

.toolbar button[aria-pressed='true'] {
  background: #003470;
  color: #fff;
}
