.button {
  --edge: var(--border);

  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  margin-bottom: 4px;
  padding: 0 20px;
  border: 1px solid var(--edge);
  border-radius: var(--radius-full);
  background: var(--surface);
  box-shadow: 0 4px 0 var(--edge);
  color: var(--text-primary);
  cursor: pointer;
  font: inherit;
  font-weight: 800;
  line-height: 1.3;
  text-decoration: none;
}

.button:hover {
  filter: brightness(0.96);
}

.button:active {
  box-shadow: none;
  translate: 0 4px;
}

.button.primary {
  --edge: var(--primary-edge);

  border: 0;
  background: var(--primary);
  color: var(--on-primary);
}

.button.accent {
  --edge: var(--accent-edge);

  border: 0;
  background: var(--accent);
  color: var(--on-accent);
}

.button.tonal,
.button.plain,
.button:disabled {
  margin: 0;
  padding-inline: 16px;
  border: 0;
  box-shadow: none;
  background: var(--primary-subtle);
  color: var(--primary-text);
  translate: none;
}

.button.plain {
  background: none;
}

.button.plain:hover {
  background: var(--surface-muted);
}

.button:disabled {
  background: var(--surface-muted);
  color: var(--text-secondary);
  cursor: default;
}

.button.icon-only {
  width: 44px;
  padding: 0;
}

.button.plain:disabled {
  background: none;
  color: var(--border);
}

form[aria-busy='true'] .button {
  cursor: progress;
}

.button.is-pending::before {
  width: 1em;
  height: 1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 800ms linear infinite;
  content: '';
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition:
      translate 80ms,
      box-shadow 80ms;
  }
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}

.field label,
legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 800;
}

.input {
  width: 100%;
  min-height: 44px;
  padding: 9px 14px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-tile);
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.input::placeholder {
  color: var(--text-secondary);
}

.input:focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}

.input:read-only:not(select, [type='file']) {
  border-color: var(--border);
  background: var(--surface-muted);
}

.input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
}

select.input {
  padding-right: 32px;
  appearance: none;
  background:
    linear-gradient(45deg, transparent 50%, currentColor 50%) right 19px center / 5px 5px no-repeat,
    linear-gradient(135deg, currentColor 50%, transparent 50%) right 14px center / 5px 5px no-repeat,
    var(--surface);
  text-overflow: ellipsis;
}

textarea.input {
  resize: vertical;
}

.input[type='file'] {
  padding: 16px;
  border: 2px dashed var(--border-strong);
  background: var(--background);
  cursor: pointer;
}

.input::file-selector-button {
  margin-right: 12px;
  padding: 8px 16px;
  border: 0;
  border-radius: var(--radius-full);
  background: var(--primary-subtle);
  color: var(--primary-text);
  font: inherit;
  font-weight: 800;
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger-text);
  font-size: 0.8125rem;
  font-weight: 800;
}

.field-error .icon {
  margin-top: 2px;
}

.radio {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  min-height: 44px;
  padding: 0 14px;
  border-radius: var(--radius-full);
  cursor: pointer;
  font-weight: 800;
  white-space: nowrap;
}

.radio:has(:checked) {
  color: var(--primary-text);
}

.radio input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--primary);
}

.tabs {
  display: inline-flex;
  flex-wrap: wrap;
  align-self: start;
  border-radius: 22px;
  background: var(--surface-muted);
}

.tabs a {
  padding: 8px 20px;
  border: 2px solid transparent;
  border-radius: var(--radius-full);
  color: var(--text-secondary);
  text-decoration: none;
}

.tabs [aria-current] {
  border-color: var(--primary);
  background: var(--surface);
  color: var(--primary-text);
}
