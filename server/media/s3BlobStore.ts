import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import type { BlobStore } from './blobStore';

export interface S3Settings {
  /** The bucket's URL, optionally followed by a key prefix. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const NOT_FOUND = 404;

class S3Error extends Error {
  override readonly name = 'S3Error';
  /** The HTTP status. */
  readonly code: number;

  constructor(method: string, status: number) {
    super(`the S3 store answered ${method} with status ${status}`);
    this.code = status;
  }
}

export function isMissingObjectError(error: unknown): boolean {
  return error instanceof S3Error && error.code === NOT_FOUND;
}

export function createS3BlobStore({ bucketUrl, ...credentials }: S3Settings): BlobStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  async function requestObject(blobId: string, init: RequestInit & { method: string }): Promise<Response> {
    // To be able to follow a redirect, fetch would buffer the whole request body.
    const response = await client.fetch(`${bucketUrl.replace(/\/$/, '')}/${blobId}`, {
      ...init,
      redirect: 'error',
    });
    if (response.ok) return response;
    await response.body?.cancel();
    throw new S3Error(init.method, response.status);
  }

  return {
    async putBlob(blobId, content) {
      const { body } = await requestObject(blobId, { method: 'PUT', body: content });
      await body?.cancel();
    },
    async readBlob(blobId, { start, end }) {
      const { body } = await requestObject(blobId, {
        method: 'GET',
        headers: { Range: `bytes=${start}-${end}` },
      });
      return Readable.from(body ?? [], { objectMode: false });
    },
    async deleteBlob(blobId) {
      await requestObject(blobId, { method: 'DELETE' });
    },
  };
}
