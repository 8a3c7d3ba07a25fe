import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { runInTemporaryDirectory } from '@pawmanac/server/archive/temporaryDirectory';
import { expect, test } from 'vitest';
import { createAccount } from '../support/account';
import { uploadArchive } from '../support/archive';
import { registerSuiteDeployment } from './support/suiteDeployment';

const FIXTURE_PATH = path.join(import.meta.dirname, '../fixtures/archive-v1.zip');

const deployment = registerSuiteDeployment();

test('an archive uploaded to one process is imported by another that shares no directory with it', async () => {
  const account = await createAccount(await deployment.startServer());
  const { body: preview } = await runInTemporaryDirectory(async (directory) =>
    uploadArchive(await deployment.startServer({ TMPDIR: directory }), account, await readFile(FIXTURE_PATH)),
  );

  await account.request('POST', '/archive/imports', { uploadId: preview.uploadId });

  expect(await account.listItems('/pets')).toHaveLength(2);
});
