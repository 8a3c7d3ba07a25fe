import { createAccount, setCarer } from './account';
import { openDevice, syncDevices } from './device';
import type { TestServer } from './server';

/** A pet with one record by its owner, and a synced device for the owner and for a carer. */
export async function createSharedPet(server: TestServer) {
  const [owner, carer] = [await createAccount(server), await createAccount(server)];
  const pet = await owner.createPet();
  const record = await owner.createRecord(pet.id, { text: 'Original' });
  await setCarer(server, pet.id, carer);
  const [ownerDevice, carerDevice] = [await openDevice(server, owner), await openDevice(server, carer)];
  await syncDevices(ownerDevice, carerDevice);
  return { owner, carer, pet, record, ownerDevice, carerDevice };
}
