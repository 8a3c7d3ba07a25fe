import { MINUTE_MS, SECOND_MS } from '@pawmanac/core/limits';
import type { HealRequest, Mutation, MutationResult, PullReply } from '@pawmanac/core/sync/protocol';
import type { ApiClient } from './client';

/** Below the idle timeout of common proxies. */
const PULL_WAIT_SECONDS = 25;
const PULL_WAIT_TIMEOUT_MS = (PULL_WAIT_SECONDS + 15) * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 15 * MINUTE_MS;

export async function fetchPage(api: ApiClient, since: string): Promise<PullReply> {
  return (await api.get<PullReply>('/sync', { params: { since } })).data;
}

/** The server holds this request until something changes. */
export async function waitForPage(api: ApiClient, since: string, signal: AbortSignal): Promise<PullReply> {
  return (
    await api.get<PullReply>('/sync', {
      params: { since, wait: PULL_WAIT_SECONDS },
      timeout: PULL_WAIT_TIMEOUT_MS,
      signal,
    })
  ).data;
}

export async function sendMutations(api: ApiClient, mutations: Mutation[]): Promise<MutationResult[]> {
  return (await api.post<{ results: MutationResult[] }>('/sync', { mutations })).data.results;
}

export async function sendHealRequest(api: ApiClient, request: HealRequest): Promise<void> {
  await api.post('/sync/heal', request);
}

export async function fetchResetCursor(api: ApiClient, since: string, space: string): Promise<string> {
  return (await api.post<{ cursor: string }>('/sync/reset', { since, space })).data.cursor;
}

export async function fetchMissingMediaKeys(api: ApiClient, keys: string[]): Promise<string[]> {
  return (await api.post<{ keys: string[] }>('/sync/missing-media', { keys })).data.keys;
}

export async function uploadMedia(
  api: ApiClient,
  key: string,
  file: Blob,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const form = new FormData();
  form.append('key', key);
  form.append('file', file);
  const { data } = await api.postForm<{ key?: string }>('/media', form, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  // A proxy's own page can have status 200, and the device releases a file that it takes for uploaded.
  if (data.key !== key) throw new Error(`POST /media did not confirm key ${key}`);
}
