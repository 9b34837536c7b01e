.plans {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 8px;
}

.plans h2 {
  grid-column: 1 / -1;
  font-size: 1rem;
}

.plans .button {
  padding-inline: 0;
}

.plans [aria-pressed='false'] {
  background: var(--primary-tint);
  color: var(--primary);
}
