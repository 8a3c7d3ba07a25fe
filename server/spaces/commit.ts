import { randomInt } from 'node:crypto';
import type { Member } from '@pawmanac/core/accounts/user';
import type { Logger } from 'pino';
import type { ServerContext } from '../context';
import type { Stores } from '../db/stores';
import type { CommitContent } from '../sync/writeStore';
import type { Space } from './store';

const MAX_TAG = 2 ** 48 - 1;

/** Stores `content` and gives each locked space a new random tag, which changes the cursor of every member. */
export async function commitSpaces(
  stores: Stores,
  spaces: readonly Pick<Space, 'id' | 'version'>[],
  content?: CommitContent,
): Promise<void> {
  const commits = spaces.map(({ id, version }) => ({ id, version, tag: randomInt(1, MAX_TAG) }));
  await stores.writes.saveCommits(commits, content);
}

/** `afterRestore` repeats these log lines. */
function logMembershipChanges(logger: Logger, before: readonly Member[], after: readonly Member[]): void {
  for (const { petId, userId, role, leftAt } of after) {
    const previous = before.find((member) => member.petId === petId && member.userId === userId);
    if (!previous || previous.leftAt) continue;
    if (leftAt) logger.info({ petId, userId }, 'member removed');
    else if (role === 'owner' && previous.role !== 'owner') logger.info({ petId, userId }, 'pet handed over');
  }
}

/** Runs a change of membership or profile under the spaces' locks, then wakes their waiting pulls. */
export async function changeSpaces<Result>(
  { database, changes, logger }: ServerContext,
  spaceIds: readonly string[],
  run: (stores: Stores) => Promise<Result>,
): Promise<Result> {
  const { membersBefore, result, membersAfter } = await database.transaction(async (stores) => {
    await commitSpaces(stores, await stores.spaces.lockSpaces(spaceIds));
    return {
      membersBefore: await stores.spaces.listMembers(spaceIds),
      result: await run(stores),
      membersAfter: await stores.spaces.listMembers(spaceIds),
    };
  });
  logMembershipChanges(logger, membersBefore, membersAfter);
  changes.publish(spaceIds);
  return result;
}
