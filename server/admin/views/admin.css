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

/* Layout */
.masthead {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 76px;
  padding: 0 24px;
  border-radius: 0 0 26px 26px;
  background: var(--hero);
  color: var(--on-hero);
}
.brand {
  color: inherit;
  font-size: 1.125rem;
  font-weight: 800;
  text-decoration: none;
}
.brand span {
  font-weight: 400;
  white-space: nowrap;
}
.workspace {
  display: grid;
  grid-template-columns: 200px minmax(0, 1fr);
  gap: 32px;
  max-width: 1240px;
  margin: auto;
  padding: 24px;
}
.narrow {
  max-width: 440px;
  margin: 8vh auto;
  padding: 16px;
}
.sections .overline {
  padding: 12px 12px 4px;
}
.sections a {
  display: block;
  padding: 11px 12px;
  border-radius: 12px;
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}
.sections a:hover,
.sections a[aria-current='page'] {
  background: var(--tint);
  color: var(--accent);
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.flexible {
  flex: 1 1 160px;
  min-width: 0;
}
.trailing {
  margin-left: auto;
}

/* Surfaces */
.card,
.table {
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow);
}
.card {
  padding: 20px;
}
.empty {
  padding: 48px 20px;
  color: var(--muted);
  text-align: center;
}
.inset {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--page);
}
.inset dd + dt {
  margin-top: 8px;
}
.thumbnail {
  display: block;
  width: 112px;
  height: 112px;
  border-radius: 12px;
  object-fit: cover;
}
.notice {
  min-height: 48px;
  padding: 2px 16px;
  border-radius: 12px;
  font-weight: 600;
}
.tag {
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--track);
  font-size: 0.8125rem;
  font-weight: 600;
}
.table {
  overflow-x: auto;
}
table {
  width: 100%;
  min-width: 560px;
  border-collapse: collapse;
}
th,
td {
  max-width: 420px;
  padding: 12px 16px;
  text-align: left;
}
tbody tr {
  border-top: 1px solid var(--border);
}
td.actions {
  width: 1%;
  padding: 0 8px;
}

/* Controls */
button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 18px;
  border: 0;
  border-radius: 14px;
  background: var(--brand);
  color: var(--on-brand);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
:is(button, .button):active {
  opacity: 0.7;
}
.notice,
.secondary,
.success {
  background: var(--tint);
  color: var(--accent);
}
.danger {
  background: var(--error-tint);
  color: var(--error);
}
.plain {
  background: none;
  color: var(--accent);
}
.hero {
  background: var(--hero-tile);
  color: var(--on-hero);
  white-space: nowrap;
}
.search {
  flex: 1 1 280px;
  flex-wrap: nowrap;
}
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 16px;
}
.field {
  display: grid;
  align-content: start;
  gap: 4px;
}
.field.wide {
  grid-column: 1 / -1;
}
.field > label,
legend {
  padding: 0;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 700;
}
.required::after {
  content: ' (required)';
  font-weight: 400;
}
fieldset {
  padding: 4px 0 0;
  border: 0;
}
.choice {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding-right: 8px;
}
.choice input {
  width: 24px;
  height: 24px;
  accent-color: var(--brand);
}
input:not([type='checkbox']),
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 9px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--input);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}
::file-selector-button {
  margin-right: 12px;
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--tint);
  color: var(--accent);
  font: inherit;
  font-weight: 700;
}
.field > .choice {
  margin-top: 23px;
}
textarea {
  resize: vertical;
}
.field [aria-invalid='true'] {
  border-color: var(--error);
}
main :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

@media (max-width: 760px) {
  .workspace {
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
    padding: 16px;
  }
  .sections {
    display: flex;
    overflow-x: auto;
  }
  .sections .overline,
  .operator {
    display: none;
  }
}
