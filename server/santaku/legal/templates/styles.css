body {
  margin: 0;
  background: var(--background);
  color: var(--text-primary);
  font:
    16px/1.75 ui-rounded,
    'Hiragino Maru Gothic ProN',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
main,
nav {
  padding-inline: max(20px, 50% - 340px);
}

header {
  padding-block: 16px 28px;
  border-radius: 0 0 var(--radius-hero) var(--radius-hero);
  background: linear-gradient(135deg, var(--hero-start), var(--hero-end));
  color: var(--on-hero);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 700;
}

.brand a,
nav a {
  padding: 8px 16px;
  border-radius: var(--radius-full);
  font-size: 14px;
  font-weight: 700;
  line-height: 28px;
  text-decoration: none;
}

.brand a {
  margin-left: auto;
  background: var(--hero-overlay);
  color: inherit;
}

h1 {
  margin: 20px 0 0;
  font-size: 28px;
  line-height: 36px;
}

h2 {
  margin: 32px 0 8px;
  font-size: 20px;
  line-height: 26px;
}

a,
li::marker {
  color: var(--primary-text);
}

ol,
ul {
  padding-left: 24px;
}

li + li {
  margin-top: 8px;
}

.summary {
  margin-top: 20px;
  padding: 16px;
  border-radius: var(--radius-card);
  background: var(--primary-subtle);
}

dl {
  padding: 0 16px 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
}

dt {
  margin-top: 16px;
  font-weight: 700;
}

dd {
  margin: 0;
  color: var(--text-secondary);
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding-block: 16px 48px;
}

nav a {
  background: var(--primary-subtle);
}
