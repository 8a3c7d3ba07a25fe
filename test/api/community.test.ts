import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pawmanac/core/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount } from '../support/account';
import {
  createAnswer,
  createPost,
  createQuestion,
  editPost,
  isInFeed,
  uploadImage,
} from '../support/community';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';

describe.each(BACKENDS)('community on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let author, reader;
  const getPost = async (viewer, { id }) => (await viewer.request('GET', `/posts/${id}`)).body;
  const listIds = async (viewer, query: string) =>
    (await viewer.listItems(`/posts?${query}`)).map(({ id }) => id);

  beforeEach(async () => {
    [author, reader] = await Promise.all([
      createAccount(server, { displayName: 'Author' }),
      createAccount(server),
    ]);
  });

  describe('feed', () => {
    test('a post shows its author by display name and never by address', async () => {
      await createPost(author);
      const [post] = await reader.listItems('/posts');
      expect(post.authorName).toBe('Author');
      expect(JSON.stringify(post)).not.toContain(author.user.email);
    });

    test('a post made between two pages repeats and skips nothing', async () => {
      const expectedIds = [];
      for (let index = 0; index < 25; index++) expectedIds.unshift((await createPost(author)).id);
      const { items, next } = (await author.request('GET', '/posts?filter=mine')).body;
      await createPost(author);
      const secondPageIds = await listIds(author, `filter=mine&after=${next}`);
      expect([...items.map(({ id }) => id), ...secondPageIds]).toEqual(expectedIds);
    });

    test('concurrent retries make one post', async () => {
      const fields = { id: randomUUID(), mediaKeys: [await uploadImage(author)] };
      await Promise.all([createPost(author, fields), createPost(author, fields), createPost(author, fields)]);
      expect(await listIds(author, 'filter=mine')).toEqual([fields.id]);
    });

    test('an id that is reused for other content is a conflict', async () => {
      const { id } = await createPost(author);
      expect((await author.request('POST', '/posts', { id, text: 'Changed' })).status).toBe(409);
    });

    test.each([
      ['neither text nor an image', { text: ' ' }],
      ['too much text', { text: 'a'.repeat(LIMITS.textLength + 1) }],
      ['ten images', { mediaKeys: Array(10).fill(`${randomUUID()}_a.jpg`) }],
      ['the answer kind but no question', { kind: 'answer', text: 'Yes' }],
    ])('a post with %s is refused', async (_description, body) => {
      expect((await author.request('POST', '/posts', body)).status).toBe(400);
    });

    test('the 31st post in an hour is refused', async () => {
      for (let index = 0; index < LIMITS.postsPerHour; index++) await createPost(author);
      expect((await author.request('POST', '/posts', { text: 'One more' })).status).toBe(429);
    });

    test('a repeated like counts once', async () => {
      const post = await createPost(author);
      await reader.request('PUT', `/posts/${post.id}/like`);
      await reader.request('PUT', `/posts/${post.id}/like`);
      expect(await getPost(reader, post)).toMatchObject({ likeCount: 1, isLiked: true });
    });

    test('a like can be withdrawn', async () => {
      const post = await createPost(author);
      await reader.request('PUT', `/posts/${post.id}/like`);
      await reader.request('DELETE', `/posts/${post.id}/like`);
      expect(await getPost(reader, post)).toMatchObject({ likeCount: 0, isLiked: false });
    });

    test('only the author can delete a post', async () => {
      const post = await createPost(author);
      expect((await reader.request('DELETE', `/posts/${post.id}`)).status).toBe(403);
    });

    test('a deletion can be undone', async () => {
      const post = await createPost(author);
      await author.request('DELETE', `/posts/${post.id}`);
      expect(await isInFeed(reader, post)).toBe(false);
      await author.request('POST', `/posts/${post.id}/restore`);
      expect(await isInFeed(reader, post)).toBe(true);
    });

    test('a purged post cannot be restored', async () => {
      const post = await createPost(author);
      await author.request('DELETE', `/posts/${post.id}`);
      await server.context.database.stores.community.purgePosts(new Date(Date.now() + 1));
      expect((await author.request('POST', `/posts/${post.id}/restore`)).status).toBe(404);
    });
  });

  describe('images', () => {
    test('a reader gets the copy in the post and not the diary photo', async () => {
      const diaryKey = await uploadImage(author);
      const post = await createPost(author, { text: '', mediaKeys: [diaryKey] });
      const original = await author.request('GET', `/media/${diaryKey}`);
      expect((await reader.request('GET', `/media/${post.mediaKeys[0]}`)).bytes).toEqual(original.bytes);
      expect((await reader.request('GET', `/media/${diaryKey}`)).status).toBe(404);
    });

    test("another user's photo cannot be posted", async () => {
      const mediaKeys = [await uploadImage(author)];
      expect((await reader.request('POST', '/posts', { mediaKeys })).status).toBe(404);
    });

    test("a deleted question takes its answers' images with it", async () => {
      const question = await createQuestion(author);
      const mediaKeys = [await uploadImage(author)];
      const answer = await createPost(author, { kind: 'answer', parentId: question.id, mediaKeys });
      await author.request('DELETE', `/posts/${question.id}`);
      expect((await reader.request('GET', `/media/${answer.mediaKeys[0]}`)).status).toBe(404);
    });
  });

  describe('editing', () => {
    let post;

    beforeEach(async () => {
      post = await createPost(author, { mediaKeys: [await uploadImage(author)] });
    });

    test('new text is marked as edited and leaves the other fields', async () => {
      await editPost(author, post, { text: 'A rainy nap', kind: 'question', authorId: reader.user.id });
      expect(await getPost(reader, post)).toEqual({
        ...post,
        text: 'A rainy nap',
        editedAt: expect.any(String),
      });
    });

    test('a post that is sent back unchanged is not marked', async () => {
      expect((await editPost(author, post, post)).body).toEqual({ ...post, editedAt: null });
    });

    test('an added image is a copy that a reader can get', async () => {
      const uploadedKey = await uploadImage(author);
      const { body } = await editPost(author, post, { mediaKeys: [uploadedKey, ...post.mediaKeys] });
      expect(body.mediaKeys).toEqual([expect.not.stringContaining(uploadedKey), ...post.mediaKeys]);
      expect((await reader.request('GET', `/media/${body.mediaKeys[0]}`)).status).toBe(200);
    });

    test('a retry adds no image twice', async () => {
      const edit = { mediaKeys: [...post.mediaKeys, await uploadImage(author)] };
      const { body } = await editPost(author, post, edit);
      expect((await editPost(author, post, edit)).body).toEqual(body);
    });

    test('a reader cannot get a removed image', async () => {
      await editPost(author, post, { mediaKeys: [] });
      expect((await reader.request('GET', `/media/${post.mediaKeys[0]}`)).status).toBe(404);
    });

    test("another user's photo cannot be added", async () => {
      expect((await editPost(author, post, { mediaKeys: [await uploadImage(reader)] })).status).toBe(404);
    });

    test('a post cannot be emptied', async () => {
      expect((await editPost(author, post, { text: ' ', mediaKeys: [] })).status).toBe(400);
    });

    test('a deleted post cannot be edited', async () => {
      await author.request('DELETE', `/posts/${post.id}`);
      expect((await editPost(author, post)).status).toBe(404);
    });

    test('edits count towards the hourly limit of posts', async () => {
      for (let index = 1; index < LIMITS.postsPerHour; index++) await editPost(author, post);
      expect((await editPost(author, post)).status).toBe(429);
    });

    test('a question is found by its new words only', async () => {
      const question = await createQuestion(author, 'Which kibble?');
      await editPost(author, question, { text: 'Which litter?' });
      expect(await listIds(author, 'filter=mine&q=litter')).toEqual([question.id]);
      expect(await listIds(author, 'filter=mine&q=kibble')).toEqual([]);
    });
  });

  describe('questions', () => {
    const acceptAnswer = (user, question, answer) =>
      user.request('PUT', `/posts/${question.id}/accepted-answer`, { answerId: answer.id });
    const countNewAnswers = async () =>
      (await author.request('GET', '/community/status')).body.newAnswerCount;

    test('the latest accepted answer comes first, then the others from the oldest', async () => {
      const question = await createQuestion(author);
      const answers = [];
      for (let index = 0; index < 3; index++) answers.push(await createAnswer(reader, question));
      await acceptAnswer(author, question, answers[1]);
      await acceptAnswer(author, question, answers[2]);
      expect(await listIds(reader, `parentId=${question.id}`)).toEqual(
        [2, 0, 1].map((index) => answers[index].id),
      );
    });

    test('only the asker can accept an answer', async () => {
      const question = await createQuestion(author);
      expect((await acceptAnswer(reader, question, await createAnswer(reader, question))).status).toBe(403);
    });

    test('an answer to another question cannot be accepted', async () => {
      const answer = await createAnswer(reader, await createQuestion(reader));
      expect((await acceptAnswer(author, await createQuestion(author), answer)).status).toBe(400);
    });

    test('only a question can be answered', async () => {
      await expect(createAnswer(reader, await createPost(author))).rejects.toThrow('400');
    });

    test('the unanswered filter leaves out a question with an answer', async () => {
      const [unanswered, answered] = [await createQuestion(author), await createQuestion(author)];
      await createAnswer(reader, answered);
      expect((await listIds(reader, 'kind=question&filter=unanswered'))[0]).toBe(unanswered.id);
    });

    test("another user's answer is new until the asker has seen it", async () => {
      const question = await createQuestion(author);
      await createAnswer(author, question);
      const answer = await createAnswer(reader, question);
      expect((await getPost(author, question)).newAnswerIds).toEqual([answer.id]);
      expect(await countNewAnswers()).toBe(1);
      await author.request('POST', `/posts/${question.id}/seen-answers`, { answerIds: [answer.id] });
      expect(await countNewAnswers()).toBe(0);
    });

    test.each([
      ['pate', 'Is PÂTÉ too rich?', true],
      ['ＶＡＣＣ kitten', 'Kitten vaccination dates', true],
      ['worm', 'How often is deworming needed?', true],
      ['vaccinations', 'Is she vaccinated?', false],
      ['驱虫', '体内驱虫多久一次', true],
      ['猫', '怎么给3岁的cat剪指甲？布偶猫', true],
      ["o'clock & !(dinner:*) \\", "Dinner at six o'clock", true],
      ['驱虫药', '体内驱虫多久一次', false],
      ['kitten teeth', 'Kitten vaccination dates', false],
      ['%', 'Any text', false],
    ])('a search for %j in %j matches: %s', async (query, text, isMatch) => {
      const question = await createQuestion(author, text);
      const ids = await listIds(author, `kind=question&filter=mine&q=${encodeURIComponent(query)}`);
      expect(ids).toEqual(isMatch ? [question.id] : []);
    });

    test.each([
      ['ear', 'Éar drops', 'Heart rate'],
      ['ear drop', 'Which (ear) drops?', 'Heart rate dropped'],
      ['ear 驱虫', '体内驱虫和ear', '驱虫 heartworm'],
    ])('a search for %j ranks %j before the newer %j', async (query, ...texts) => {
      for (const text of texts) await createQuestion(author, text);
      const found = await author.listItems(`/posts?filter=mine&q=${encodeURIComponent(query)}`);
      expect(found.map(({ text }) => text)).toEqual(texts);
    });

    test.each([5, 20, 22])(
      '%i word-start matches and then inner ones are paged in order',
      async (startCount) => {
        const ids = [];
        for (let index = 0; index < 25; index++)
          ids.push((await createQuestion(author, index < startCount ? 'Worms?' : 'Deworming?')).id);
        const { body: firstPage } = await author.request('GET', '/posts?filter=mine&q=worm');
        const laterIds = await listIds(author, `filter=mine&q=worm&after=${firstPage.next}`);
        expect([...firstPage.items.map(({ id }) => id), ...laterIds]).toEqual([
          ...ids.slice(0, startCount).reverse(),
          ...ids.slice(startCount).reverse(),
        ]);
      },
    );

    test('a question of the maximum length without spaces is searchable', async () => {
      // Each Hangul syllable is normalized to as many as three 3-byte letters, which gives the largest index.
      const syllables = Array.from({ length: LIMITS.textLength }, (_, index) =>
        String.fromCodePoint(0xac00 + index),
      );
      const question = await createQuestion(author, syllables.join(''));
      const query = encodeURIComponent(syllables.slice(-4).join(''));
      expect(await listIds(author, `filter=mine&q=${query}`)).toEqual([question.id]);
    });
  });

  test("a coupon is listed through its last day on the device's calendar", async () => {
    const coupons = ['2990-06-01', '2990-06-02'].map((validTo) => ({
      id: randomUUID(),
      title: 'Offer',
      code: validTo,
      validTo,
    }));
    await server.context.database.stores.catalogs.insertItems('coupons', coupons);
    expect(await reader.listItems('/coupons?today=2990-06-02')).toEqual([coupons[1]]);
  });
});
