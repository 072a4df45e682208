.champion {
  gap: 0;
  padding: 1rem;
  border-radius: 18px;
  background: var(--gold-surface);
}
.champion p {
  color: var(--gold);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.bracket {
  --gutter: 0.75rem;
  display: flex;
  gap: calc(2 * var(--gutter));
  margin-inline: -1rem;
  padding: 0 1rem 0.5rem;
  overflow-x: auto;
}
/* Two rounds fit side by side on a phone. The first row holds the heading. */
.round {
  display: grid;
  flex: 1 0 10rem;
  grid-template: auto / minmax(0, 1fr);
  grid-auto-rows: 1fr;
  min-width: 0;
}
.round h3 {
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

/* The cells of a round have equal heights, so the connectors of two games meet at the centre of the next one. */
.game-cell {
  position: relative;
  display: flex;
  align-items: center;
  padding-block: 0.5rem;
}
.round:not(:last-child) .game-cell::after {
  content: '';
  position: absolute;
  left: 100%;
  width: var(--gutter);
  height: 50%;
  border: 0 solid var(--text-muted);
  border-right-width: 1px;
  box-sizing: border-box;
}
.round:not(:last-child) .game-cell:nth-of-type(odd)::after {
  top: 50%;
  border-top-width: 1px;
}
.round:not(:last-child) .game-cell:nth-of-type(even)::after {
  bottom: 50%;
  border-bottom-width: 1px;
}
.round:not(:first-child) .game-cell::before {
  content: '';
  position: absolute;
  right: 100%;
  width: var(--gutter);
  border-top: 1px solid var(--text-muted);
}

.game {
  flex: 1;
  min-width: 0;
  padding: 0.25rem 0.625rem;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}
.side {
  display: flex;
  align-items: center;
  gap: 0.375rem;
  min-height: 2.25rem;
  font-size: 0.875rem;
}
.side-seed {
  flex: none;
  width: 1rem;
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.side-name {
  flex: 1;
  min-width: 0;
  padding-block: 0.125rem;
  line-height: 1.2;
  overflow-wrap: anywhere;
}
.side-score {
  flex: none;
  font: 800 1.25rem var(--display-font);
}
.side-active,
.side-winner {
  font-weight: 600;
}
.side-winner .side-score {
  color: var(--accent-text);
}
.side-loser,
.side-empty {
  color: var(--text-muted);
}
