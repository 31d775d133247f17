*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text-primary);
  font: 600 0.9375rem / 1.6 var(--font-family);
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
dl,
dd,
ol,
ul {
  margin: 0;
}

ol[class],
ul[class] {
  padding: 0;
  list-style: none;
}

h1 {
  font-size: 1.75rem;
  font-weight: 900;
  line-height: 1.3;
}

h2 {
  font-size: 1.125rem;
  font-weight: 900;
  line-height: 1.4;
}

h3,
strong {
  font-size: inherit;
  font-weight: 800;
}

a {
  color: var(--primary-text);
  font-weight: 800;
  text-underline-offset: 3px;
}

summary {
  cursor: pointer;
  font-weight: 800;
}

audio {
  width: 100%;
  height: 40px;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

[hidden] {
  display: none !important;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
}

.note {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  line-height: 1.5;
}

.muted {
  color: var(--text-secondary);
}

.nowrap {
  white-space: nowrap;
}

.multiline {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.skip-link:focus {
  position: fixed;
  z-index: 2;
  inset: 8px auto auto 8px;
  padding: 8px 16px;
  border-radius: var(--radius-full);
  background: var(--surface);
}
