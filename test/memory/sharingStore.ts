import type { SharingStore } from '@pawmanac/server/sharing/store';
import type { Tables } from './tables';

export function createSharingStore(tables: Tables): SharingStore {
  return {
    insertInvite: async (invite) => tables.insertRow('invites', invite.code, invite),
    findInvite: async (code) => tables.getTable('invites').get(code),
    listInvites: async (petId) => tables.listRows('invites').filter((invite) => invite.petId === petId),
    markInviteUsed: async (code, usedBy) => void tables.updateRow('invites', code, { usedBy }),
    deleteInvites: async (codes) => codes.forEach((code) => tables.getTable('invites').delete(code)),
  };
}
