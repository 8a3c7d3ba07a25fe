import pg from 'pg';

/** SQLSTATE: connection, deadlock, resources, shutdown or statement timeout, idle timeout, read-only standby. */
const TRANSIENT_SQL_STATE = /^(08|40|53|57|25P03|25006)/;
const NETWORK_ERROR_CODE = /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** node-postgres gives these errors no code. */
const DRIVER_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|Query read timeout|timeout exceeded when trying to connect)/;

/** True if `error` or one of its causes is a failure that the same request can succeed after. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQL_STATE.test(error.code ?? '');
  return (
    ('code' in error && NETWORK_ERROR_CODE.test(String(error.code))) ||
    DRIVER_MESSAGE.test(error.message) ||
    isTransientError(error.cause)
  );
}
