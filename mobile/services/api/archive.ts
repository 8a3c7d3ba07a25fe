import type { ImportProgress, ImportResult } from '@pawmanac/core/archive/protocol';
import { HttpStatusCode } from 'axios';
import { RequestError, type ApiClient } from './client';

/** The text after the last line break is an incomplete line. */
function parseLastLine(text: string): ImportProgress | undefined {
  const line = text.split('\n').at(-2);
  return line ? (JSON.parse(line) as ImportProgress) : undefined;
}

export async function importUploadedArchive(
  api: ApiClient,
  request: { uploadId: string; petIds: readonly string[] },
  onProgress: (progress: number) => void,
): Promise<ImportResult> {
  const { data } = await api.post<ImportProgress | undefined>('/archive/imports', request, {
    responseType: 'text',
    timeout: 0,
    transformResponse: (body: string, _headers, status): unknown =>
      status === HttpStatusCode.Ok ? parseLastLine(body) : JSON.parse(body),
    onDownloadProgress({ event }) {
      const { status, responseText } = (event as { target: XMLHttpRequest }).target;
      if (status === HttpStatusCode.Ok) onProgress(parseLastLine(responseText)?.progress ?? 0);
    },
  });
  const result = data?.result;
  if (!result) throw new RequestError('offline', 'the import response ended before its result');
  return result;
}
