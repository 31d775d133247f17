.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.card.flush {
  padding: 0;
  overflow: hidden;
}

.card-header {
  padding: 16px 20px;
}

.hero {
  position: relative;
  padding: 24px;
  overflow: hidden;
  border-radius: var(--radius-hero);
  background: linear-gradient(135deg, var(--hero-start), var(--hero-end));
  color: var(--on-hero);
}

.hero .note {
  color: var(--on-hero-secondary);
}

.hero :focus-visible {
  outline-color: var(--on-hero);
}

.neutral {
  background: var(--surface-muted);
  color: var(--text-secondary);
}

.success {
  background: var(--primary-subtle);
  color: var(--primary-text);
}

.warning {
  background: var(--accent-subtle);
  color: var(--accent-text);
}

.danger {
  background: var(--danger-subtle);
  color: var(--danger-text);
}

.chip {
  display: inline-flex;
  gap: 4px;
  align-items: center;
  padding: 2px 10px;
  border-radius: var(--radius-full);
  font-size: 0.75rem;
  vertical-align: middle;
  font-weight: 800;
  white-space: nowrap;
}

.chip.accent {
  background: var(--accent);
  color: var(--on-accent);
}

.hero .chip {
  padding: 4px 12px;
  background: var(--hero-overlay);
  font-size: 0.875rem;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius-tile);
}

.notice > .icon {
  margin-top: 3px;
}

.notice a {
  color: inherit;
}

.icon-tile {
  display: grid;
  flex: none;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-tile);
  place-items: center;
}

.number {
  font-size: 1.75rem;
  font-weight: 900;
  line-height: 1.2;
}

.bubble {
  display: grid;
  flex: none;
  width: 24px;
  height: 32px;
  border: 1.5px solid var(--border-strong);
  border-radius: var(--radius-full);
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 900;
  place-items: center;
}

.bubble.filled {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
}

.bubble svg {
  width: 12px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-width: 2;
}

.list > li {
  padding: 12px 20px;
  border-top: 1px solid var(--border);
}

.card > .list:first-child > :first-child {
  border-top: 0;
}

.list-row {
  display: flex;
  gap: 12px;
  align-items: center;
}

.grow {
  flex: 1;
  min-width: 0;
}

.row > .grow {
  flex-basis: 12em;
}

.title-link {
  color: inherit;
  text-decoration: none;
}

.title-link:hover {
  text-decoration: underline;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 10px 12px;
  border-top: 1px solid var(--border);
  text-align: start;
}

thead th {
  border-top: 0;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  white-space: nowrap;
}

tr > :first-child {
  padding-left: 20px;
}

tr > :last-child {
  padding-right: 20px;
}

.empty-state {
  display: flex;
  flex-direction: column;
  gap: 10px;
  align-items: center;
  padding: 32px 20px;
  text-align: center;
}

progress {
  display: block;
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-full);
  appearance: none;
  background: var(--surface-muted);
  color: var(--border-strong);
}

progress.correct {
  color: var(--primary);
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  border-radius: var(--radius-full);
  background: currentColor;
}

progress::-moz-progress-bar {
  background: currentColor;
}
