import sharp from 'sharp';
import { createAccount, type TestAccount } from './account';
import type { TestServer } from './server';

export function createPost(author: TestAccount, fields = {}) {
  return author.createResource('/posts', { text: 'A sunny nap', ...fields });
}

export function createQuestion(author: TestAccount, text = 'How often should I trim claws?') {
  return createPost(author, { kind: 'question', text });
}

export function createAnswer(author: TestAccount, question: { id: string }, text = 'Every other week') {
  return createPost(author, { kind: 'answer', parentId: question.id, text });
}

export function editPost(
  author: TestAccount,
  post: { id: string },
  fields: object = { text: 'A rainy nap' },
) {
  return author.request('PATCH', `/posts/${post.id}`, fields);
}

export async function uploadImage(account: TestAccount) {
  const image = sharp({ create: { width: 40, height: 30, channels: 3, background: 'green' } });
  return (await account.uploadFile(await image.jpeg().toBuffer())).body.key;
}

/** Reports the post from `reporterCount` new accounts at once, and returns those accounts. */
export async function addReports(server: TestServer, post: { id: string }, reporterCount: number) {
  const reporters = await Promise.all(Array.from({ length: reporterCount }, () => createAccount(server)));
  await Promise.all(reporters.map((reporter) => reporter.createResource(`/posts/${post.id}/report`, {})));
  return reporters;
}

export async function isInFeed(viewer: TestAccount, post: { id: string }) {
  return (await viewer.listItems('/posts')).some(({ id }) => id === post.id);
}
