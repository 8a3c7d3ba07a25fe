import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import type { User } from '@pawmanac/core/accounts/user';
import { mediaKeyField } from '@pawmanac/core/entities/fields';
import { parseInput } from '@pawmanac/core/entities/validate';
import { AppError } from '@pawmanac/core/errors';
import { LIMITS } from '@pawmanac/core/limits';
import { createMediaKey, getMediaKind, isUploadedBy, MEDIA_KEY_PATTERN } from '@pawmanac/core/media/keys';
import { Router } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { createFileReceiver } from '../http/fileReceiver';
import { canReadMedia } from './access';
import { prepareUpload } from './prepareUpload';
import { saveMedia } from './saveMedia';
import { sendMedia } from './sendMedia';

const uploadBodySchema = z.object({ key: mediaKeyField.optional() });

async function storeUpload(
  context: ServerContext,
  user: User,
  filePath: string,
  requestedKey: string | undefined,
): Promise<string> {
  if (requestedKey && !isUploadedBy(requestedKey, user.id))
    throw new AppError('invalid', "key: must start with the uploader's user id");
  if (requestedKey && (await context.database.stores.media.findMedia(requestedKey))) return requestedKey;
  const prepared = await prepareUpload(filePath);
  const key = requestedKey ?? createMediaKey(user.id, randomUUID(), prepared.kind);
  if (getMediaKind(key) !== prepared.kind)
    throw new AppError('invalid', `key: extension does not match the file's kind, ${prepared.kind}`);
  if (prepared.kind === 'video' && !user.isPremium)
    throw new AppError('premium_required', 'file: uploading a video requires the premium tier');
  await saveMedia(context, user.id, key, prepared);
  return key;
}

export function createMediaRouter(context: ServerContext): Router {
  const { stores } = context.database;
  return Router()
    .post('/media', createFileReceiver(LIMITS.videoBytes), async (request, response) => {
      if (!request.file) throw new AppError('invalid', 'file: multipart field is missing');
      try {
        const { key } = parseInput(uploadBodySchema, request.body);
        response
          .status(201)
          .json({ key: await storeUpload(context, response.locals.user, request.file.path, key) });
      } finally {
        await rm(request.file.path, { force: true });
      }
    })
    .get('/media/:key', async (request, response) => {
      const { key } = request.params;
      const isReadable =
        MEDIA_KEY_PATTERN.test(key) && (await canReadMedia(stores, response.locals.user.id, key));
      const file = isReadable ? await stores.media.findMedia(key) : undefined;
      if (!file) throw new AppError('not_found', 'key: media not found');
      await sendMedia(context.blobs, file, request, response);
    });
}
