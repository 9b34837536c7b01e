.card form {
  display: grid;
  gap: 16px;
}

.card section {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.card h2 {
  margin-bottom: 8px;
  font-size: 1.0625rem;
}

.card ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}
