.scheduling-offer {
  display: grid;
  gap: 16px;
}

:is(.scheduling-header, .booking-summary, .empty-state) h2 {
  font-size: 1.125rem;
  line-height: 1.35;
}

.slot-grid {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 8px;
}

.slot-grid h3 {
  grid-column: 1 / -1;
  font-size: 0.9375rem;
}

.slot {
  display: grid;
  place-items: center;
  min-height: 46px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  color: var(--text);
  font-size: clamp(0.8125rem, 4vw, 0.9375rem);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.slot:is(:hover, :active) {
  border-color: var(--primary);
  background: var(--primary-tint);
}

.booking-summary {
  display: flex;
  align-items: center;
  gap: 14px;
}

.date-tile {
  display: grid;
  flex: none;
  place-content: center;
  width: 56px;
  min-height: 60px;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1.5rem;
  font-weight: 700;
  line-height: 1.1;
  text-align: center;
}

.date-tile span {
  font-size: 0.75rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.dismissed .date-tile {
  background: var(--background);
  color: var(--text-muted);
}

.dismissed h2 {
  color: var(--text-muted);
  text-decoration: line-through;
}

.actions {
  display: grid;
  gap: 8px;
}

.button.outline {
  border: 1px solid var(--input-border);
  background: none;
  color: var(--primary);
}

.button.outline.danger {
  color: var(--danger);
}

.phone {
  font-weight: 600;
  white-space: nowrap;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 16px;
  text-align: center;
}

.empty-state svg {
  width: 60px;
  padding: 16px;
  border-radius: 50%;
  background: var(--primary-tint);
  fill: none;
  stroke: var(--primary);
  stroke-linecap: round;
  stroke-width: 1.75;
}
