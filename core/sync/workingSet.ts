import type { Role } from '../accounts/user';
import { AppError, type ErrorBody } from '../errors';
import { getRowKey, type SyncRow } from './protocol';

interface RowSource {
  findRow(space: string, id: string): SyncRow | undefined;
}

/** Uncommitted changes laid over stored rows. */
export class WorkingSet {
  readonly changedRows = new Map<string, SyncRow>();
  private readonly source: RowSource;
  /** The writer's role in each of their spaces, including the ones created here. */
  roles: ReadonlyMap<string, Role>;

  constructor(source: RowSource, roles: ReadonlyMap<string, Role>) {
    this.source = source;
    this.roles = roles;
  }

  findRow(space: string, id: string): SyncRow | undefined {
    return this.changedRows.get(getRowKey(space, id)) ?? this.source.findRow(space, id);
  }

  findRowsInAllSpaces(id: string): SyncRow[] {
    return [...this.roles.keys()].flatMap((space) => this.findRow(space, id) ?? []);
  }

  listLivePets(): SyncRow[] {
    return [...this.roles.keys()]
      .flatMap((space) => this.findRow(space, space) ?? [])
      .filter((row) => row.type === 'pet' && !row.data.deleted);
  }

  putRow(row: SyncRow): void {
    this.changedRows.set(getRowKey(row.space, row.id), row);
  }

  addOwnedSpace(space: string): void {
    this.roles = new Map(this.roles).set(space, 'owner');
  }

  fork(): WorkingSet {
    return new WorkingSet(this, this.roles);
  }

  /** Keeps all that `change` writes, or none of it if it throws an `AppError`, which is returned. */
  tryChange(change: (fork: WorkingSet) => void): ErrorBody | undefined {
    const fork = this.fork();
    try {
      change(fork);
    } catch (error) {
      if (error instanceof AppError) return error.toBody();
      throw error;
    }
    for (const row of fork.changedRows.values()) this.putRow(row);
    this.roles = fork.roles;
    return undefined;
  }
}
