import { ARCHIVE_LIMITS } from '@pawmanac/core/archive/limits';
import type { ArchivePreview, ImportProgress } from '@pawmanac/core/archive/protocol';
import { importRequestSchema } from '@pawmanac/core/archive/schemas';
import { parseInput } from '@pawmanac/core/entities/validate';
import { Router, type Response } from 'express';
import type { ServerContext } from '../context';
import { enforceHourlyLimit } from '../rateLimits/enforce';
import { exportArchive } from './exportArchive';
import { importArchive } from './importArchive';
import { parseArchive } from './parseArchive';
import { previewArchive } from './previewArchive';
import { runInTemporaryDirectory } from './temporaryDirectory';
import { openParts, renewUpload, storeParts } from './uploadParts';
import { createUpload, deleteUpload, parseUploadHeaders } from './uploads';
import { verifyArchive } from './verifyArchive';
import { readZip } from './zipReader';

/** Progress lines also keep proxies and phones from timing out during a long import. */
function sendProgress(response: Response, line: ImportProgress): void {
  if (!response.headersSent)
    response
      .type('application/x-ndjson')
      .set({ 'Cache-Control': 'no-store, no-transform', 'X-Accel-Buffering': 'no' });
  response.write(`${JSON.stringify(line)}\n`);
}

export function createArchiveRouter(context: ServerContext): Router {
  const enforceTransferLimit = (name: string, userId: string): Promise<void> =>
    enforceHourlyLimit(context, { name, subject: userId, maximum: ARCHIVE_LIMITS.transfersPerHour });

  return Router()
    .get('/archive', async (_request, response) => {
      const { user } = response.locals;
      await enforceTransferLimit('archive exports', user.id);
      await exportArchive(context, user, () => response.attachment('pawmanac.zip'));
    })
    .post('/archive/uploads', async (request, response) => {
      const { user } = response.locals;
      const byteCount = parseUploadHeaders(request);
      await enforceTransferLimit('archive uploads', user.id);
      const upload = await createUpload(context, user.id, byteCount);
      try {
        const summary = await runInTemporaryDirectory(async (directory) => {
          await storeParts(context, upload, directory, request);
          return readZip(openParts(context, upload, directory), async (files) => {
            const archive = await parseArchive(files);
            await verifyArchive(archive);
            return previewArchive(context.database.stores, user.id, archive);
          });
        });
        response.status(201).json({ uploadId: upload.id, ...summary } satisfies ArchivePreview);
      } catch (error) {
        await deleteUpload(context, upload);
        throw error;
      }
    })
    .post('/archive/imports', async (request, response) => {
      const { user } = response.locals;
      const { uploadId, petIds } = parseInput(importRequestSchema, request.body);
      const upload = await renewUpload(context, user.id, uploadId);
      await enforceTransferLimit('archive imports', user.id);
      const result = await runInTemporaryDirectory((directory) =>
        readZip(openParts(context, upload, directory), async (files) =>
          importArchive(context, user, await parseArchive(files), {
            petIds,
            onProgress: (progress) => sendProgress(response, { progress }),
          }),
        ),
      );
      // If the client has disconnected, the upload stays so that it can retry and learn the outcome.
      if (response.destroyed) return;
      sendProgress(response, { progress: 1, result });
      response.end();
      await deleteUpload(context, upload);
    });
}
