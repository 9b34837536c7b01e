.quote-form,
.field-pair {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.field-pair {
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.field label {
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.field label span {
  font-weight: 400;
  letter-spacing: 0;
  text-transform: none;
}

.field :is(input, select, textarea) {
  display: block;
  width: 100%;
  min-height: 52px;
  padding: 13px 14px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  appearance: none;
  background: var(--surface);
  color: inherit;
  font: inherit;
  outline-offset: -1px;
  scroll-margin-block: 64px;
}

.field textarea {
  min-height: 104px;
  resize: vertical;
  field-sizing: content;
}

.field ::-webkit-date-and-time-value {
  text-align: left;
}

.select {
  position: relative;
}

.select select {
  padding-right: 44px;
  text-overflow: ellipsis;
}

.select::after {
  position: absolute;
  top: calc(50% - 7px);
  right: 19px;
  width: 8px;
  height: 8px;
  border: solid var(--text-muted);
  border-width: 0 2px 2px 0;
  content: '';
  pointer-events: none;
  rotate: 45deg;
}

.field [type='file'] {
  padding: 8px;
  border-style: dashed;
  color: var(--text-muted);
  font-size: 0.875rem;
}

.field ::file-selector-button {
  min-height: 44px;
  margin-right: 12px;
  padding: 0 14px;
  border: 0;
  border-radius: 8px;
  background: var(--primary-tint);
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

.field [aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-error {
  display: flex;
  align-items: start;
  gap: 6px;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}

.field-error::before {
  flex: 0 0 1rem;
  margin-top: 2px;
  border-radius: 50%;
  background: var(--danger);
  color: var(--surface);
  content: '!' / '';
  font-size: 0.6875rem;
  font-weight: 800;
  line-height: 1rem;
  text-align: center;
}

.multiline {
  white-space: pre-line;
}

.confirmation:not(:first-child) {
  padding-top: 20px;
  border-top: 1px solid var(--border);
}

.confirmation-header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 16px;
}

.confirmation-header h2 {
  font-size: 1.125rem;
}

.confirmation-header svg {
  flex: 0 0 44px;
  height: 44px;
  padding: 6px;
  border-radius: 50%;
  background: var(--primary-tint);
  fill: none;
  stroke: var(--primary);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.confirmation dt {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--border);
}
