import pg from 'pg';

/** The names of the tables in which any column of any row contains `text`. Bytes read as hexadecimal. */
export async function listTablesContaining(databaseUrl: string, text: string): Promise<string[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    const { rows: tables } = await client.query(
      "select tablename from pg_tables where schemaname = 'public' order by 1",
    );
    const tableNames = [];
    for (const { tablename } of tables) {
      const { rowCount } = await client.query(
        `select 1 from ${pg.escapeIdentifier(tablename)} as scanned where strpos(scanned::text, $1) > 0 limit 1`,
        [text],
      );
      if (rowCount > 0) tableNames.push(tablename);
    }
    return tableNames;
  } finally {
    await client.end();
  }
}
