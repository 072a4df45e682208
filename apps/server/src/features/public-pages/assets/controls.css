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
