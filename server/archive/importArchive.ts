import type { User } from '@pawmanac/core/accounts/user';
import { isCountedType } from '@pawmanac/core/archive/counts';
import type { ImportResult } from '@pawmanac/core/archive/protocol';
import { isImportedType } from '@pawmanac/core/archive/remap';
import { AppError } from '@pawmanac/core/errors';
import { LIMITS } from '@pawmanac/core/limits';
import { canOwnAnotherPet } from '@pawmanac/core/pets/tier';
import type { ServerContext } from '../context';
import type { Stores } from '../db/stores';
import { importEntries } from './importEntries';
import { importMediaFile, planMediaImport } from './importMedia';
import { listLivePets } from './listLivePets';
import type { Archive } from './parseArchive';
import { planImport } from './planImport';

/** For progress only: storing a file takes about as long as this many entries. */
const ENTRIES_PER_FILE = 500;

interface ImportOptions {
  /** The archive's ids of the pets to import; all of them if undefined. */
  petIds: readonly string[] | undefined;
  /** First called once the import has passed its limit checks. `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
}

async function assertPetCapacity(stores: Stores, user: User, addedPetCount: number): Promise<void> {
  if (addedPetCount === 0) return;
  const pets = await listLivePets(stores, user.id);
  const ownedPetCount = pets.filter(({ role }) => role === 'owner').length;
  if (!canOwnAnotherPet(user, ownedPetCount + addedPetCount - 1))
    throw new AppError(
      'premium_required',
      `petIds: the free tier is limited to ${LIMITS.freePets} owned pets`,
    );
  if (pets.length + addedPetCount > LIMITS.visiblePets)
    throw new AppError('limit_exceeded', `petIds: an account is limited to ${LIMITS.visiblePets} pets`);
}

/** Adds what the user lacks of a verified archive. After an interruption, running it again completes it. */
export async function importArchive(
  context: ServerContext,
  user: User,
  archive: Archive,
  { petIds, onProgress }: ImportOptions,
): Promise<ImportResult> {
  const { stores } = context.database;
  const { targetIds: replacements, pets, mediaKeysBySpace } = await planImport(stores, user.id, archive);
  const selectedPets = pets.filter(({ id }) => !petIds || petIds.includes(id));
  const spaceIds = new Set([archive.manifest.userId, ...selectedPets.map(({ id }) => id)]);
  const addedPetIds = new Set(
    selectedPets.filter(({ isInDiary }) => !isInDiary).map(({ id }) => replacements.get(id)),
  );
  await assertPetCapacity(stores, user, addedPetIds.size);
  const mediaKeys = new Set([...spaceIds].flatMap((spaceId) => [...(mediaKeysBySpace.get(spaceId) ?? [])]));
  const { stored, missing, deferredVideoCount } = await planMediaImport(stores, user, archive, mediaKeys);

  const result = {
    addedPetCount: 0,
    addedEntryCount: 0,
    addedMediaCount: 0,
    deferredVideoCount,
    refusedCount: 0,
  };
  const totalWork = archive.manifest.entryCount + missing.length * ENTRIES_PER_FILE;
  let completedWork = 0;
  function reportWork(amount: number): void {
    completedWork += amount;
    onProgress(completedWork / totalWork);
  }
  onProgress(0);

  // Files are stored first, so that no device receives a row whose file is not there yet.
  for (const { sourceKey, targetKey } of stored) replacements.set(sourceKey, targetKey);
  for (const file of missing) {
    if (await importMediaFile(context, user.id, file)) {
      replacements.set(file.sourceKey, file.targetKey);
      result.addedMediaCount++;
    } else {
      result.refusedCount++;
    }
    reportWork(ENTRIES_PER_FILE);
  }

  const entryImport = { context, user, remapping: { userId: user.id, replacements }, addedPetIds };
  for await (const page of archive.readPages()) {
    const entries = page.filter(({ type, space }) => isImportedType(type) && spaceIds.has(space));
    const { addedTypes, refusedCount } = await importEntries(entryImport, entries);
    result.addedPetCount += addedTypes.filter((type) => type === 'pet').length;
    result.addedEntryCount += addedTypes.filter(isCountedType).length;
    result.refusedCount += refusedCount;
    reportWork(page.length);
  }
  return result;
}
