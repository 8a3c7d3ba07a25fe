import { randomInt } from 'node:crypto';
import type { ServerContext } from '../context';
import type { Stores } from '../db/stores';
import type { Space } from './store';

const MAX_TAG = 2 ** 48 - 1;

/** Gives each locked space a new random tag, which changes the cursor of every member. */
export async function commitSpaces(
  stores: Stores,
  spaces: readonly Pick<Space, 'id' | 'version'>[],
): Promise<void> {
  await stores.spaces.saveCommits(
    spaces.map(({ id, version }) => ({ id, version, tag: randomInt(1, MAX_TAG) })),
  );
}

/** Runs a change of membership or profile under the spaces' locks, then wakes their waiting pulls. */
export async function changeSpaces<Result>(
  { database, changes }: ServerContext,
  spaceIds: readonly string[],
  run: (stores: Stores) => Promise<Result>,
): Promise<Result> {
  const result = await database.transaction(async (stores) => {
    await commitSpaces(stores, await stores.spaces.lockSpaces(spaceIds));
    return run(stores);
  });
  changes.publish(spaceIds);
  return result;
}
