@font-face {
  font-family: 'Barlow Condensed';
  font-weight: 800;
  font-display: swap;
  src: url('barlow-condensed-800.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('inter-400.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('inter-600.woff2');
}

/* The colour tokens of the app's theme. */
:root {
  --background: #f6f5f1;
  --surface: #fff;
  --surface-raised: #ebe9e3;
  --border: #dddad2;
  --text: #131417;
  --text-muted: #5c616b;
  --accent: #ff6b1f;
  --on-accent: #140a03;
  --accent-text: #b03f00;
  --accent-surface: #ffe8d9;
  --gold: #835c00;
  --gold-surface: #fff0c2;
  --success: #0b6e3d;
  --success-surface: #d9f4e4;
  --danger: #b8232a;
  --danger-surface: #fde2e2;
  --display-font: 'Barlow Condensed', system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e0f11;
    --surface: #191b1f;
    --surface-raised: #25282e;
    --border: #30343b;
    --text: #f5f4f0;
    --text-muted: #a0a5af;
    --accent-text: #ff8a4c;
    --accent-surface: #38200f;
    --gold: #ffc83d;
    --gold-surface: #30270e;
    --success: #45d68a;
    --success-surface: #11301f;
    --danger: #ff7a7a;
    --danger-surface: #3a1719;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    400 1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font: 800 clamp(2.75rem, 14vw, 4.5rem) / 0.98 var(--display-font);
  text-transform: uppercase;
}
h2 {
  font: 800 1.5rem/1.2 var(--display-font);
}
strong {
  font-weight: 600;
}
a {
  color: var(--accent-text);
}
:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.column {
  width: 100%;
  max-width: 42rem;
  margin-inline: auto;
  padding-inline: 1rem;
}
.hero {
  overflow: hidden;
  color: #fff;
}
.hero-ink {
  background: #191b1f;
}
.hero-orange {
  background: #c44606;
}
.hero-blue {
  background: #17506b;
}
.hero-purple {
  background: #4a2f78;
}
.hero-green {
  background: #17573f;
}
.hero .column {
  position: relative;
  isolation: isolate;
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 0.5rem;
  min-height: 16rem;
  padding-block: 0.75rem 1.5rem;
}
.hero .column::before {
  content: '';
  position: absolute;
  z-index: -1;
  top: 0;
  right: -4rem;
  width: 22rem;
  height: 22rem;
  background: url('court-lines.svg');
  opacity: 0.25;
}
.brand {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-height: 2.75rem;
  margin-bottom: auto;
  color: inherit;
  font: 800 1.375rem var(--display-font);
  text-decoration: none;
  text-transform: uppercase;
}
.brand + * {
  margin-top: 2rem;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 1.5rem;
  padding-top: 1.5rem;
}
section,
article,
form {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
}
article h2 {
  margin-top: 1.25rem;
}
ul {
  padding-left: 1.25rem;
}
li + li {
  margin-top: 0.5rem;
}
li::marker {
  color: var(--accent);
}
.lead {
  font-size: 1.125rem;
}
.muted {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.button,
button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 3.25rem;
  padding: 0.5rem 1rem;
  border: 0;
  border-radius: 14px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active,
button:active {
  opacity: 0.75;
}
.button-secondary {
  background: var(--surface-raised);
  color: var(--text);
}
.button-danger {
  background: var(--danger);
  color: var(--background);
}
.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.button-row > * {
  flex: 1 1 8rem;
}
.action-bar {
  position: sticky;
  bottom: 0;
  margin: -0.75rem -1rem;
  padding: 0.75rem 1rem max(0.75rem, env(safe-area-inset-bottom));
  background: var(--background);
}
.stores {
  text-align: center;
}

label {
  font-weight: 600;
}
input {
  min-height: 3.25rem;
  padding-inline: 1rem;
  border: 1px solid var(--text-muted);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
.error {
  padding: 0.75rem 1rem;
  border-radius: 14px;
  background: var(--danger-surface);
  color: var(--danger);
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 1.25rem;
  padding-block: 2rem 1rem;
}
footer a {
  padding-block: 0.75rem;
  color: var(--text-muted);
  font-size: 0.875rem;
  text-decoration: none;
}
