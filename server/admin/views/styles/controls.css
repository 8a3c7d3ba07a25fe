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
