.tag {
  flex: none;
  padding: 0.25rem 0.625rem;
  border-radius: 8px;
  font-size: 0.8125rem;
  font-weight: 600;
}
.tag-accent {
  background: var(--accent-surface);
  color: var(--accent-text);
}
.tag-success {
  background: var(--success-surface);
  color: var(--success);
}
.tag-danger {
  background: var(--danger-surface);
  color: var(--danger);
}
.tag-neutral {
  background: var(--surface-raised);
  color: var(--text);
}

.card {
  gap: 0;
  padding-inline: 1rem;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}
.row {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding-block: 0.75rem;
  color: inherit;
  text-decoration: none;
}
.row + .row {
  border-top: 1px solid var(--border);
}
a.row:active {
  opacity: 0.6;
}
a.row::after {
  content: '';
  flex: none;
  width: 0.5rem;
  height: 0.5rem;
  margin-right: 0.25rem;
  border: solid var(--text-muted);
  border-width: 2px 2px 0 0;
  transform: rotate(45deg);
}
.row-icon {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  fill: none;
  stroke: var(--text-muted);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.row-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: flex-start;
  min-width: 0;
}
.user-text {
  white-space: pre-line;
}

.section-title {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 1rem;
}
.capacity {
  display: flex;
  gap: 3px;
}
.capacity span {
  flex: 1;
  height: 0.5rem;
  border-radius: 4px;
}
.capacity .filled {
  background: var(--accent);
}
.capacity .empty {
  background: var(--border);
}

.stats {
  flex-direction: row;
  padding-block: 1rem;
  text-align: center;
}
.stats > p {
  flex: 1;
}
.stats strong {
  display: block;
  font: 800 2.25rem/1.1 var(--display-font);
}
