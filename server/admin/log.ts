import type { Response } from 'express';
import type { ServerContext } from '../context';
import type { Stores } from '../db/stores';

type LoggedAction = Omit<Parameters<Stores['admin']['insertLogEntry']>[0], 'operatorHash' | 'createdAt'>;

/** Commits `applyChange` together with the log entry that it returns, and returns the entry's id. */
export function commitLoggedChange(
  { database, getTime }: ServerContext,
  response: Response,
  applyChange: (stores: Stores) => Promise<LoggedAction>,
): Promise<number> {
  const { operatorHash } = response.locals.operator;
  return database.transaction(async (stores) =>
    stores.admin.insertLogEntry({
      ...(await applyChange(stores)),
      operatorHash,
      createdAt: new Date(getTime()),
    }),
  );
}
