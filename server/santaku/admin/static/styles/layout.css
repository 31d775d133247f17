.shell {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  min-height: 100vh;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: 100vh;
  padding: 24px 12px 16px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: var(--surface);
}

.brand {
  display: flex;
  gap: 12px;
  align-items: center;
  padding-inline: 12px;
  color: inherit;
  font-size: 1.25rem;
  font-weight: 900;
  line-height: 1.15;
  text-decoration: none;
}

.brand .note {
  display: block;
}

.navigation {
  display: flex;
  flex-direction: column;
  gap: 2px;
}

.navigation-item {
  display: flex;
  gap: 12px;
  align-items: center;
  width: 100%;
  min-height: 44px;
  padding: 0 14px;
  border: 0;
  border-radius: var(--radius-full);
  background: none;
  color: var(--text-secondary);
  cursor: pointer;
  font: inherit;
  font-weight: 800;
  text-decoration: none;
  white-space: nowrap;
}

.navigation-item:hover {
  background: var(--surface-muted);
}

.navigation-item[aria-current] {
  background: var(--primary-subtle);
  color: var(--primary-text);
}

.navigation-item .chip {
  margin-left: auto;
}

.account {
  margin-top: auto;
}

.account .note {
  padding: 8px 14px;
  overflow-wrap: anywhere;
}

.page {
  width: 100%;
  max-width: 1240px;
  margin-inline: auto;
  padding: 28px 32px 48px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.stack.tight {
  gap: 6px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}

.row.spread {
  gap: 12px 16px;
  justify-content: space-between;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  gap: 16px;
}

.centered-page {
  display: grid;
  min-height: 100vh;
  padding: 20px;
  place-content: center;
  grid-template-columns: minmax(0, 440px);
}

@media (width < 900px) {
  .shell {
    display: block;
  }

  .sidebar {
    position: static;
    flex-flow: row wrap;
    gap: 8px;
    align-items: center;
    height: auto;
    padding: 12px 8px 8px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }

  .sidebar nav {
    order: 1;
    width: 100%;
  }

  .navigation {
    flex-flow: row wrap;
  }

  .navigation-item {
    gap: 6px;
    padding-inline: 10px;
    font-size: 0.875rem;
  }

  .account {
    display: flex;
    margin: 0 0 0 auto;
  }

  .account .note,
  .navigation-item .icon {
    display: none;
  }

  .page {
    padding: 20px 16px 40px;
  }
}
