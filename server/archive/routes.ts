import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { ARCHIVE_LIMITS } from '@pawmanac/core/archive/limits';
import type { ArchivePreview, ImportProgress } from '@pawmanac/core/archive/protocol';
import { importRequestSchema } from '@pawmanac/core/archive/schemas';
import { parseInput } from '@pawmanac/core/entities/validate';
import { AppError } from '@pawmanac/core/errors';
import { Router, type Response } from 'express';
import type { ServerContext } from '../context';
import { enforceHourlyLimit } from '../rateLimits/enforce';
import { exportArchive } from './exportArchive';
import { importArchive } from './importArchive';
import { parseArchive } from './parseArchive';
import { previewArchive } from './previewArchive';
import { assertUploadHeaders, getUploadPath, hasUpload, receiveUpload } from './uploads';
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
      assertUploadHeaders(request);
      await enforceTransferLimit('archive uploads', user.id);
      const uploadId = randomUUID();
      const uploadPath = getUploadPath(user.id, uploadId);
      try {
        await receiveUpload(user.id, uploadId, request);
        const preview = await readZip(uploadPath, async (files): Promise<ArchivePreview> => {
          const archive = await parseArchive(files);
          await verifyArchive(archive);
          return { uploadId, ...(await previewArchive(context.database.stores, user.id, archive)) };
        });
        response.status(201).json(preview);
      } catch (error) {
        await rm(uploadPath, { force: true });
        throw error;
      }
    })
    .post('/archive/imports', async (request, response) => {
      const { user } = response.locals;
      const { uploadId, petIds } = parseInput(importRequestSchema, request.body);
      if (!(await hasUpload(user.id, uploadId)))
        throw new AppError('not_found', 'uploadId: unknown or expired');
      await enforceTransferLimit('archive imports', user.id);
      const uploadPath = getUploadPath(user.id, uploadId);
      const result = await readZip(uploadPath, async (files) =>
        importArchive(context, user, await parseArchive(files), {
          petIds,
          onProgress: (progress) => sendProgress(response, { progress }),
        }),
      );
      // If the client has disconnected, the file stays so that it can retry and learn the outcome.
      if (!response.destroyed) await rm(uploadPath, { force: true });
      sendProgress(response, { progress: 1, result });
      response.end();
    });
}
