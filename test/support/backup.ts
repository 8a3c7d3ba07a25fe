import { runQueries } from './database';
import type { TestServer } from './server';

/** Parents before children. */
const DIARY_TABLES = [
  'users',
  'tokens',
  'spaces',
  'space_commits',
  'members',
  'sync_rows',
  'accepted_mutations',
  'media',
  'media_references',
  'blob_chunks',
];

/** Copies the diary's tables and returns the function that restores them. The fault suite uses pg_dump. */
export async function backUpDiaries({ databaseUrl }: TestServer) {
  const jsonByTable = new Map<string, string>();
  await runQueries(databaseUrl, async (client) => {
    for (const table of DIARY_TABLES) {
      const { rows } = await client.query(`select json_agg(${table})::text as json from ${table}`);
      jsonByTable.set(table, rows[0].json);
    }
  });
  return () =>
    runQueries(databaseUrl, async (client) => {
      await client.query('begin');
      for (const table of DIARY_TABLES.toReversed()) await client.query(`delete from ${table}`);
      for (const [table, json] of jsonByTable)
        await client.query(`insert into ${table} select * from json_populate_recordset(null::${table}, $1)`, [
          json,
        ]);
      await client.query('commit');
    });
}
