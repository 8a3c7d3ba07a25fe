import { moveBlobs } from '../media/moveBlobs';
import { createS3BlobStore } from '../media/s3BlobStore';
import { runProcess } from '../runProcess';

await runProcess(async ({ database, logger }, { s3 }) => {
  if (!s3) throw new Error('S3_URL: must name the bucket to move the media to');
  const blobCount = await moveBlobs(database.connection, createS3BlobStore(s3));
  logger.info({ blobCount }, 'media moved');
});
