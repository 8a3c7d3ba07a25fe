import { asc, eq } from 'drizzle-orm';
import { matchesAny, type Connection } from '../db/connection';
import { invites } from '../db/schema/care';

export type Invite = typeof invites.$inferSelect;

export interface SharingStore {
  /** Returns false if the code exists. */
  insertInvite(invite: Invite): Promise<boolean>;
  findInvite(code: string): Promise<Invite | undefined>;
  /** Oldest first, used and expired ones included. */
  listInvites(petId: string): Promise<Invite[]>;
  markInviteUsed(code: string, usedBy: string): Promise<void>;
  deleteInvites(codes: readonly string[]): Promise<void>;
}

export function createSharingStore(connection: Connection): SharingStore {
  return {
    async insertInvite(invite) {
      const inserted = await connection.insert(invites).values(invite).onConflictDoNothing().returning();
      return inserted.length > 0;
    },
    async findInvite(code) {
      const [invite] = await connection.select().from(invites).where(eq(invites.code, code));
      return invite;
    },
    listInvites: (petId) =>
      connection.select().from(invites).where(eq(invites.petId, petId)).orderBy(asc(invites.expiresAt)),
    async markInviteUsed(code, usedBy) {
      await connection.update(invites).set({ usedBy }).where(eq(invites.code, code));
    },
    async deleteInvites(codes) {
      await connection.delete(invites).where(matchesAny(invites.code, codes));
    },
  };
}
