.blank {
  display: inline-block;
  width: 2.8em;
  height: 1.15em;
  border: 2px dashed var(--primary);
  border-radius: 0.4em;
  background: var(--primary-subtle);
  vertical-align: -0.25em;
}

.hero .blank {
  border-color: var(--accent);
  background: var(--hero-overlay);
}

.answer {
  padding: 0 0.3em;
  border-bottom: 2px solid var(--primary);
  border-radius: 0.4em;
  background: var(--primary-subtle);
  color: var(--primary-text);
  box-decoration-break: clone;
}

.phone {
  gap: 12px;
  padding: 16px;
  border: 2px solid var(--border);
  border-radius: 28px;
  background: var(--background);
  overflow-wrap: anywhere;
}

.phone .card {
  padding: 16px;
}

.phone .card.flush {
  padding: 0;
}

.phone .list > li {
  padding: 8px 14px;
}

.phone-question {
  text-align: center;
}

.phone-sentence {
  font-size: 1.1875rem;
  font-weight: 800;
}

.phone-choice {
  padding: 6px 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: 0 4px 0 var(--border);
  font-weight: 800;
}

.phone-source {
  padding-top: 8px;
  border-top: 1px solid var(--border);
}

.markdown > * + * {
  margin-top: 8px;
}

.markdown :is(ul, ol) {
  padding-left: 20px;
}

.markdown strong {
  background: var(--accent-subtle);
}

.markdown code {
  font: inherit;
  font-weight: 800;
}

.markdown pre {
  white-space: pre-wrap;
}
