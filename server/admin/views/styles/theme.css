/* The values follow the app's theme; see LOOK.md. */
:root {
  color-scheme: light dark;
  --page: #f1f7f1;
  --surface: #fff;
  --text: #212121;
  --muted: #616161;
  --heading: #1a2b4e;
  --brand: #2e7d32;
  --on-brand: #fff;
  --accent: #256b29;
  --tint: #ddeedf;
  --error: #c62828;
  --error-tint: #ffebee;
  --border: #e2e5ea;
  --input: #f8f9fb;
  --track: #eceef1;
  --hero: linear-gradient(135deg, #1b5e20, #2e7d32);
  --on-hero: #fff;
  --hero-tile: rgb(0 0 0 / 16%);
  --shadow: 0 2px 8px rgb(26 43 78 / 6%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0e1511;
    --surface: #19231d;
    --text: #ecf2ed;
    --muted: #a7b5ab;
    --heading: #ecf2ed;
    --brand: #6fcb77;
    --on-brand: #08200c;
    --accent: #86d68d;
    --tint: #1e3524;
    --error: #ff9c94;
    --error-tint: #431a18;
    --border: #314037;
    --input: #121a15;
    --track: #27332b;
    --hero: linear-gradient(135deg, #123f18, #22612a);
  }
}

/* Text */
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.45 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: break-word;
}
h1,
h2 {
  color: var(--heading);
  font-size: 1.125rem;
  font-weight: 800;
}
h1 {
  font-size: 1.75rem;
}
a {
  color: var(--accent);
}
h2 a {
  color: inherit;
  text-decoration-color: var(--border);
}
.muted,
.hint,
.overline,
th {
  color: var(--muted);
}
.hint,
.problem {
  font-size: 0.8125rem;
}
.problem {
  color: var(--error);
}
.overline,
th {
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.prose {
  white-space: pre-wrap;
}
.capitalized {
  text-transform: capitalize;
}
.unbroken {
  white-space: nowrap;
}
