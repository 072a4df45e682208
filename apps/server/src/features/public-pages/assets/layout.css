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
  font: 800 clamp(2.25rem, 13vw, 4.5rem) / 0.98 var(--display-font);
  white-space: pre-line;
  text-transform: uppercase;
}
h1.long-heading {
  font-size: clamp(1.75rem, 9vw, 3rem);
}
h1,
.subheading,
.stores p {
  text-wrap: balance;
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
  top: -2rem;
  right: -5rem;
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

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 0.875rem;
  padding-block: 2rem 1rem;
}
footer a {
  padding-block: 0.75rem;
  color: var(--text-muted);
  font-size: 0.875rem;
  text-decoration: none;
}
