.stack {
  display: grid;
  gap: 12px;
}

h2 {
  font-size: 1.125rem;
}

label {
  font-weight: 700;
}

input {
  width: 100%;
  min-height: 52px;
  padding-inline: 14px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  font-size: 1rem;
}

.button.secondary {
  background: var(--primary-tint);
  color: var(--primary);
}
