.week-header {
  display: flex;
  align-items: center;
  gap: 4px;
}

.week-header h3 {
  flex: 1;
  font-size: 1rem;
}

.week-link {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--background);
  color: var(--text);
}

.week-link:not([href]) {
  opacity: 0.35;
}

.week-link svg {
  width: 20px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2.25;
}

.week {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  margin: 10px -4px 0;
}

.day {
  display: grid;
  justify-items: center;
  align-content: start;
  gap: 4px;
  border-radius: 14px;
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  text-decoration: none;
}

.day strong {
  display: grid;
  place-items: center;
  width: min(100%, 40px);
  aspect-ratio: 1;
  border-radius: 14px;
  color: var(--text);
  font-size: 1rem;
}

.day[href]::after {
  content: '';
  width: 5px;
  height: 5px;
  border-radius: 50%;
  background: var(--primary);
}

.day[aria-disabled] strong {
  opacity: 0.3;
}

.week-link[href]:is(:hover, :active),
.day[href]:is(:hover, :active) strong {
  background: var(--primary-tint);
}

.day[href][aria-current] strong {
  background: var(--primary);
  color: var(--on-primary);
}

.slot-grid input {
  position: absolute;
  opacity: 0;
}

input:checked + .slot {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

input:focus-visible + .slot {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.slot-grid .button {
  grid-column: 1 / -1;
  order: 1;
  margin-top: 8px;
  text-align: center;
}

.slot-submit {
  position: sticky;
  bottom: 12px;
}

.slot-prompt {
  background: var(--background);
  color: var(--text-muted);
  pointer-events: none;
}

input:not(:checked) + .slot + .slot-submit,
input:checked ~ .slot-prompt {
  display: none;
}
