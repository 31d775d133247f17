.back-link {
  display: inline-flex;
  align-items: center;
  min-height: 28px;
  font-size: 0.875rem;
  text-decoration: none;
}

.pagination {
  gap: 16px;
  justify-content: center;
}

.sign-in-hero {
  padding-bottom: 0;
  text-align: center;
}

.wordmark {
  display: block;
  font-size: 2.5rem;
  font-weight: 900;
  line-height: 1.2;
}

.mascots {
  display: flex;
  gap: 8px;
  align-items: end;
  justify-content: center;
  margin: 12px 0 -28px 28px;
}

.dashboard-hero {
  padding-right: 48px;
}

.hero-sentence {
  font-size: 1.5rem;
  font-weight: 800;
}

.counters {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 16px;
}

.counter,
.tally {
  padding: 14px 20px 14px 16px;
  color: inherit;
  text-decoration: none;
}

.counter:hover {
  border-color: var(--primary);
}

.counter .note {
  font-weight: 600;
}

.counter .stack {
  gap: 0;
}

.upcoming-date {
  flex: none;
  min-width: 7em;
}

.list .warning a {
  color: inherit;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: end;
}

.filters .field {
  flex: 1 1 140px;
}

.filters .field:first-child {
  flex: 2 1 200px;
}

.inline-search {
  display: flex;
  flex: 0 1 360px;
  gap: 8px;
}

.chapter-number {
  width: 32px;
  height: 44px;
  font-size: 1rem;
}

.ordered-question {
  scroll-margin-top: 40vh;
}

.ordered-question:target {
  background: var(--accent-subtle);
}

.shortcuts {
  gap: 4px 16px;
  margin-top: 6px;
  font-size: 0.875rem;
}

.editor {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 360px;
  gap: 20px;
  align-items: start;
}

.editor-preview {
  position: sticky;
  top: 16px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}

.field-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  gap: 12px;
}

.choice-fields {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 8px;
  align-items: start;
  padding: 10px 12px 12px;
  border-radius: var(--radius-tile);
  background: var(--background);
}

.choice-fields:has(:checked) {
  background: var(--primary-subtle);
}

.choice-fields > :last-child {
  grid-column: 1 / -1;
}

.choice-fields .radio {
  margin-top: 26px;
}

form:not(:has([value='daily']:checked)) .daily-only {
  display: none;
}

.save-bar {
  position: sticky;
  bottom: 8px;
  padding: 10px 20px 8px;
  box-shadow: 0 0 20px rgb(6 16 10 / 18%);
}

html:has(.save-bar) {
  scroll-padding-block: 48px 104px;
}

.steps {
  gap: 8px 28px;
}

.import-help {
  margin-top: 8px;
}

.import-row {
  align-items: baseline;
}

.changes {
  display: grid;
  align-items: baseline;
  grid-template-columns: fit-content(40%) minmax(0, 1fr);
  gap: 4px 16px;
}

.changes :is(del, ins) {
  padding: 1px 6px;
  border-radius: 6px;
  box-decoration-break: clone;
}

.changes ins {
  text-decoration: none;
}

@media (width < 1150px) {
  .shortcuts {
    gap: 4px 16px;
    margin-top: 6px;
    font-size: 0.875rem;
  }

  .editor {
    grid-template-columns: minmax(0, 1fr);
  }

  .editor-preview {
    position: static;
    max-width: 420px;
    max-height: none;
  }
}

@media (width < 640px) {
  .dashboard-hero {
    padding-right: 24px;
  }

  .dashboard-hero > img,
  .question-table thead {
    display: none;
  }

  .question-table tr {
    display: flex;
    flex-wrap: wrap;
    gap: 4px 8px;
    padding: 12px 16px;
  }

  .question-table tr + tr {
    border-top: 1px solid var(--border);
  }

  .question-table td {
    padding: 0;
    border: 0;
  }

  .question-table td:first-child {
    width: 100%;
  }
}
