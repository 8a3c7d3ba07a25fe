/** In-memory tables, created on first use. Replace a row instead of mutating it, so that rollback works. */
export class Tables {
  private rowsByTable = new Map();

  getTable(name: string) {
    if (!this.rowsByTable.has(name)) this.rowsByTable.set(name, new Map());
    return this.rowsByTable.get(name);
  }

  listRows(name: string) {
    return [...this.getTable(name).values()];
  }

  /** Returns false if `key` exists. */
  insertRow(name: string, key: string, row: object) {
    if (this.getTable(name).has(key)) return false;
    this.getTable(name).set(key, row);
    return true;
  }

  updateRow(name: string, key: string, changes: object) {
    const table = this.getTable(name);
    if (table.has(key)) table.set(key, { ...table.get(key), ...changes });
    return table.get(key);
  }

  createSavepoint() {
    const copy = new Map([...this.rowsByTable].map(([name, rows]) => [name, new Map(rows)]));
    return () => (this.rowsByTable = copy);
  }
}
