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
