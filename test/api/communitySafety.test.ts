import { beforeEach, describe, expect, test, vi } from 'vitest';
import { DEMO_EMAILS } from '../../dev/server/demo/household';
import { createAccount } from '../support/account';
import {
  addReports,
  createAnswer,
  createPost,
  createQuestion,
  editPost,
  isInFeed,
  uploadImage,
} from '../support/community';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';

describe.each(BACKENDS)('community safety on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let author, reader, post;

  beforeEach(async () => {
    [author, reader] = await Promise.all([createAccount(server), createAccount(server)]);
    post = await createPost(author, { mediaKeys: [await uploadImage(author)] });
  });

  describe('reports', () => {
    test('a reporter stops seeing the post at once', async () => {
      const [reporter] = await addReports(server, post, 1);
      expect(await isInFeed(reporter, post)).toBe(false);
    });

    test('one person reporting three times hides nothing', async () => {
      const reporter = await createAccount(server);
      for (let index = 0; index < 3; index++)
        await reporter.createResource(`/posts/${post.id}/report`, { reason: 'Spam' });
      expect(await isInFeed(reader, post)).toBe(true);
    });

    test('two reporters hide nothing', async () => {
      await addReports(server, post, 2);
      expect(await isInFeed(reader, post)).toBe(true);
    });

    test('three concurrent reporters hide the post and its images', async () => {
      await addReports(server, post, 3);
      expect(await isInFeed(reader, post)).toBe(false);
      expect((await reader.request('GET', `/media/${post.mediaKeys[0]}`)).status).toBe(404);
    });

    test('the author sees that the post is under review', async () => {
      await addReports(server, post, 3);
      expect((await author.listItems('/posts'))[0]).toMatchObject({ id: post.id, hidden: true });
    });

    test('deleting and restoring does not unhide a post', async () => {
      await addReports(server, post, 3);
      await author.request('DELETE', `/posts/${post.id}`);
      await author.createResource(`/posts/${post.id}/restore`, {});
      expect(await isInFeed(reader, post)).toBe(false);
    });

    test('an edit does not unhide a post', async () => {
      await addReports(server, post, 3);
      await editPost(author, post, { text: 'A rainy nap', hidden: false });
      expect(await isInFeed(reader, post)).toBe(false);
    });

    test('reports made before an edit still count', async () => {
      await addReports(server, post, 2);
      await editPost(author, post);
      await addReports(server, post, 1);
      expect(await isInFeed(reader, post)).toBe(false);
    });

    test('the operators get one mail when a post is hidden', async () => {
      await addReports(server, post, 4);
      const mails = server.mail.messages.filter(({ text }) => text.includes(post.id));
      expect(mails.map(({ to }) => to)).toEqual([DEMO_EMAILS.operator]);
    });

    test('a post is hidden even if the mail fails', async () => {
      vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));
      await addReports(server, post, 3);
      expect(await isInFeed(reader, post)).toBe(false);
    });

    test('an author cannot report their own post', async () => {
      expect((await author.request('POST', `/posts/${post.id}/report`)).status).toBe(403);
    });
  });

  describe('blocks', () => {
    beforeEach(() => reader.createResource('/blocks', { userId: author.user.id }));

    test('a block works both ways', async () => {
      const readerPost = await createPost(reader);
      expect([await isInFeed(reader, post), await isInFeed(author, readerPost)]).toEqual([false, false]);
    });

    test("a blocked user cannot answer the blocker's question", async () => {
      await expect(createAnswer(author, await createQuestion(reader))).rejects.toThrow('404');
    });

    test('only the blocker has the block in their list', async () => {
      expect(await reader.listItems('/blocks')).toEqual([{ userId: author.user.id, displayName: '' }]);
      expect(await author.listItems('/blocks')).toEqual([]);
    });

    test('only the blocker can end a block', async () => {
      await author.request('DELETE', `/blocks/${reader.user.id}`);
      expect(await isInFeed(reader, post)).toBe(false);
      await reader.request('DELETE', `/blocks/${author.user.id}`);
      expect(await isInFeed(reader, post)).toBe(true);
    });
  });
});
