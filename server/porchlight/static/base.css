:root {
  color-scheme: light dark;
  --primary: #346556;
  --on-primary: #ffffff;
  --primary-tint: #eaf4ee;
  --hero: #204036;
  --on-hero: #ffffff;
  --on-hero-muted: #c9e4d6;
  --background: #f4f7f5;
  --surface: #ffffff;
  --text: #0d0f0e;
  --text-muted: #5f6a66;
  --border: #e5ece9;
  --input-border: #d0dcd7;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --danger: #b91c1c;
  --danger-tint: #fef2f2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #7cc4ab;
    --on-primary: #0d1f19;
    --primary-tint: #1d302a;
    --background: #121514;
    --surface: #1b201e;
    --text: #ecefed;
    --text-muted: #9aa5a0;
    --border: #2a312e;
    --input-border: #3c4642;
    --warning: #fcd34d;
    --warning-tint: #3b2e0c;
    --danger: #fca5a5;
    --danger-tint: #3b1717;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  padding-bottom: 32px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.column {
  width: min(100% - 32px, 560px);
  margin-inline: auto;
}

.hero {
  padding: clamp(24px, 6vw, 64px) 4px 56px;
  background:
    radial-gradient(
      circle at 100% 0,
      #ffffff1a max(100px, 15vw),
      #0000 calc(max(100px, 15vw) + 1px)
    ),
    var(--hero);
  color: var(--on-hero-muted);
}

.eyebrow {
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

h1 {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
  overflow: hidden;
  margin: 4px 0;
  color: var(--on-hero);
  font:
    700 clamp(1.875rem, 8.5vw, 2.75rem) / 1.18 Georgia,
    serif;
}

.subheading {
  font-size: 0.9375rem;
  text-wrap: pretty;
}

.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  margin-top: -36px;
  padding: clamp(18px, 4vw, 32px);
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 10px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(1.1);
}

.button:active {
  filter: brightness(0.9);
}

.button.danger {
  background: var(--danger);
}

.notice {
  padding: 12px 14px;
  border-radius: 10px;
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 0.875rem;
}

.notice strong {
  display: block;
}

.muted {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 24px;
  margin-top: 12px;
}

.footer a {
  display: inline-block;
  padding-block: 12px;
  font-weight: 600;
}
