.column {
  width: min(100% - 32px, 1120px);
}

.hero {
  padding-top: 24px;
}

.card {
  gap: 0;
  padding: 0;
  overflow: hidden;
}

nav {
  z-index: 1;
  max-height: 260px;
  overflow-y: auto;
  box-shadow: 0 0 0 1px var(--border);
}

nav a {
  display: grid;
  padding: 12px 16px;
  border-bottom: 1px solid var(--border);
  color: inherit;
  text-decoration: none;
}

nav a > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

nav a:hover {
  background: var(--background);
}

nav a[aria-current='true'] {
  background: var(--primary-tint);
  box-shadow: inset 3px 0 var(--primary);
}

article {
  display: flex;
  flex-direction: column;
}

article > header,
form {
  padding: 16px 20px;
}

h2 {
  font-size: 1.25rem;
}

/* Emails are designed for a light background. */
iframe {
  flex: 1 1 360px;
  min-height: 0;
  border: solid var(--border);
  border-width: 1px 0;
  background: white;
  color-scheme: light;
}

form {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

textarea,
[role='status'] {
  width: 100%;
  padding: 10px 12px;
  border-radius: 10px;
}

textarea {
  border: 1px solid var(--input-border);
  background: none;
  font: inherit;
  resize: none;
}

[role='status'] {
  background: var(--primary-tint);
  color: var(--primary);
  font-weight: 600;
}

form .button {
  width: auto;
  min-height: 44px;
}

section {
  padding: 64px 24px;
  text-align: center;
}

@media (width >= 760px) {
  .card:has(article) {
    grid-template: minmax(0, 1fr) / 340px minmax(0, 1fr);
    height: max(100vh - 190px, 520px);
  }

  nav {
    max-height: none;
  }
}
