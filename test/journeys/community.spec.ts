import { readFileSync } from 'node:fs';
import { createAnswer, createPost, createQuestion, uploadImage } from '../support/community';
import {
  CAT_PHOTO_PATH,
  chooseFiles,
  chooseOption,
  disconnectApi,
  fillField,
  getButton,
  getSheet,
  getVisibleText,
  listAxeViolations,
  openTab,
  saveSheet,
} from './support/actions';
import { choosePostAction, createMember, getPostCard } from './support/community';
import { expect, test } from './support/fixtures';

const listOwnTexts = async (account) =>
  (await account.listItems('/posts?filter=mine')).map(({ text }) => text);

test('a first post with images needs a name and the guidelines, and reaches a reader', async ({
  server,
  account,
  openApp,
}) => {
  const page = await openApp(account);
  await openTab(page, 'Community');
  await getButton(page, 'New post').click();
  await fillField(page, 'Display name', 'Newcomer');
  await saveSheet(page);
  await getButton(page, 'I agree').click();
  await fillField(page, 'Your post', 'Two views of one nap');
  await chooseFiles(page, 'Choose photo', [CAT_PHOTO_PATH, CAT_PHOTO_PATH]);
  await expect(getButton(page, 'Remove photo 2')).toBeVisible();
  await saveSheet(page, 'Post');
  await expect(getPostCard(page, 'Two views of one nap')).toBeVisible();

  const readerPage = await openApp(await createMember(server, 'Reader'), 'community');
  await expect(getPostCard(readerPage, 'Newcomer').locator('img[src^="blob:"]')).toHaveCount(2);
  expect(await listAxeViolations(readerPage)).toEqual([]);
});

test('an author edits the text and photos of a post', async ({ server, openApp }) => {
  const author = await createMember(server, 'Editor');
  const mediaKeys = [await uploadImage(author), await uploadImage(author)];
  const post = await createPost(author, { text: 'A tpyo', mediaKeys });
  const page = await openApp(author, 'community');
  await choosePostAction(page, 'A tpyo', 'Edit post');
  await fillField(page, 'Your post', 'No typo');
  await getButton(page, 'Remove photo 1').click();
  await chooseFiles(page, 'Choose photo', CAT_PHOTO_PATH);
  await expect(getButton(page, 'Remove photo 2')).toBeVisible();
  await saveSheet(page);
  await expect(getPostCard(page, 'No typo')).toContainText('Edited');
  expect(await author.listItems('/posts?filter=mine')).toMatchObject([
    { id: post.id, mediaKeys: [post.mediaKeys[1], expect.any(String)] },
  ]);
});

test('an author edits an answer in its thread', async ({ server, account, openApp }) => {
  const author = await createMember(server, 'Editor');
  const question = await createQuestion(account);
  await createAnswer(author, question, 'Once a year');
  const page = await openApp(author, `community/questions/${question.id}`);
  await choosePostAction(page, 'Once a year', 'Edit answer');
  await fillField(page, 'Your answer', 'Once a month');
  await saveSheet(page);
  await expect(getPostCard(page, 'Once a month')).toContainText('Edited');
});

test('markup in a post is text', async ({ account, openApp }) => {
  const text = '<script>throw new Error("ran")</script><b>bold</b>';
  await createPost(account, { text });
  await expect(getVisibleText(await openApp(account, 'community'), text)).toBeVisible();
});

test.describe('after the reply to a post is lost and the form is reopened', () => {
  let author, page;

  test.beforeEach(async ({ server, openApp }) => {
    author = await createMember(server, 'Author');
    page = await openApp(author, 'community');
    await getButton(page, 'New post').click();
    await fillField(page, 'Your post', 'Lost reply');
    server.setFault(({ method, path }) =>
      method === 'POST' && path === '/posts' ? { kind: 'dropReply' } : undefined,
    );
    await getButton(page, 'Post').click();
    await expect(getSheet(page).getByRole('alert')).toContainText('Can’t connect');
    server.setFault(undefined);
    await getButton(page, 'Close').click();
    await getButton(page, 'New post').click();
  });

  test('the draft is kept and a retry posts once', async () => {
    await expect(page.getByLabel('Your post')).toHaveValue('Lost reply');
    await saveSheet(page, 'Post');
    expect(await listOwnTexts(author)).toEqual(['Lost reply']);
  });

  test('an edited draft becomes a second post only after a warning', async () => {
    await fillField(page, 'Your post', 'Edited');
    await getButton(page, 'Post').click();
    await expect(getSheet(page).getByRole('alert')).toContainText('Your earlier version was posted');
    await saveSheet(page, 'Post');
    expect(await listOwnTexts(author)).toEqual(['Edited', 'Lost reply']);
  });
});

test('scrolling loads older posts', async ({ account, openApp }) => {
  for (let index = 1; index <= 30; index++) await createPost(account, { text: `Scrolled post ${index}.` });
  const page = await openApp(account, 'community');
  await getPostCard(page, 'Scrolled post 30.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(getPostCard(page, 'Scrolled post 1.')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('a like is counted', async ({ server, account, openApp }) => {
  const post = await createPost(await createMember(server, 'Author'), { text: 'Worth a like' });
  const page = await openApp(account, 'community');
  await getPostCard(page, post.text).getByRole('checkbox').click();
  await expect(getPostCard(page, post.text).getByRole('checkbox', { name: 'Like · 1' })).toBeChecked();
  await expect.poll(async () => (await account.request('GET', `/posts/${post.id}`)).body.likeCount).toBe(1);
});

test('a like that fails is taken back', async ({ server, account, openApp }) => {
  const post = await createPost(account, { text: 'Liked while offline' });
  const page = await openApp(account, 'community');
  const like = getPostCard(page, post.text).getByRole('checkbox');
  await expect(like).toBeVisible();
  disconnectApi(server);
  await like.click();
  await expect(page.getByRole('status')).toContainText('Can’t connect');
  await expect(like).not.toBeChecked();
});

test('deleting a post offers Undo', async ({ account, openApp }) => {
  const { text } = await createPost(account, { text: 'Deleted by mistake' });
  const page = await openApp(account, 'community');
  await choosePostAction(page, text, 'Delete post');
  await expect(page.getByText(text)).toHaveCount(0);
  await getButton(page, 'Undo').click();
  await expect(getPostCard(page, text)).toBeVisible();
});

test("a diary photo is posted without its record's text", async ({ server, openApp }) => {
  const author = await createMember(server, 'Author');
  const { key } = (await author.uploadFile(readFileSync(CAT_PHOTO_PATH))).body;
  await author.createRecord((await author.createPet()).id, { text: 'Private note', mediaKeys: [key] });
  const page = await openApp(author, 'records');
  await getButton(page, 'Open photo 1').click();
  await getButton(page, 'Post to community').click();
  await saveSheet(page, 'Post');
  expect(await author.listItems('/posts?filter=mine')).toMatchObject([
    { text: '', mediaKeys: [expect.not.stringContaining(key)] },
  ]);
});

test("a pet's card is posted as an image", async ({ server, openApp }) => {
  const author = await createMember(server, 'Author');
  const page = await openApp(author, `pets/${(await author.createPet()).id}/cards`);
  await getButton(page, 'Post card').click();
  await saveSheet(page, 'Post');
  const [{ mediaKeys }] = await author.listItems('/posts?filter=mine');
  const reader = await createMember(server, 'Reader');
  expect((await reader.request('GET', `/media/${mediaKeys[0]}`)).headers.get('content-type')).toBe(
    'image/jpeg',
  );
});

test('a post that arrives after its form was closed leaves no draft', async ({ server, openApp }) => {
  const page = await openApp(await createMember(server, 'Author'), 'community');
  const heldRoutes = [];
  await page.route(/\/posts$/, (route) => heldRoutes.push(route));
  await getButton(page, 'New post').click();
  await fillField(page, 'Your post', 'Sent slowly');
  await getButton(page, 'Post').click();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await getButton(page, 'Close').click();
  await heldRoutes[0].continue();
  await expect(getPostCard(page, 'Sent slowly')).toBeVisible();
  await getButton(page, 'New post').click();
  await expect(page.getByLabel('Your post')).toHaveValue('');
});

test('a question gets an answer, which is marked as new and then accepted', async ({ server, openApp }) => {
  const askerPage = await openApp(await createMember(server, 'Asker'), 'community');
  await openTab(askerPage, 'Q&A');
  await getButton(askerPage, 'Ask a question').click();
  await fillField(askerPage, 'Your question', 'Which litter tracks least?');
  await saveSheet(askerPage, 'Post');

  const answererPage = await openApp(await createMember(server, 'Answerer'), 'community');
  await openTab(answererPage, 'Q&A');
  await getButton(answererPage, /^Which litter tracks least/).click();
  await getButton(answererPage, 'Write an answer').click();
  await fillField(answererPage, 'Your answer', 'Wood pellets');
  await saveSheet(answererPage, 'Post');
  await expect(getPostCard(answererPage, 'Wood pellets')).toBeVisible();

  await getButton(askerPage, 'Refresh').click();
  await expect(askerPage.getByRole('tab', { name: 'Q&A · 1 new' })).toBeVisible();
  await getButton(askerPage, /^Which litter tracks least.*1 answer · 1 new$/).click();
  await getButton(askerPage, 'Accept answer').click();
  await expect(getPostCard(askerPage, 'Wood pellets')).toContainText('Accepted answer');
  expect(await listAxeViolations(askerPage)).toEqual([]);
  await getButton(askerPage, 'Back').click();
  await expect(getButton(askerPage, /^Which litter tracks least.*1 answer · Solved$/)).toBeVisible();
});

test('questions are narrowed by search and filters', async ({ server, account, openApp }) => {
  const other = await createMember(server, 'Asker');
  await createAnswer(other, await createQuestion(account, '体内驱虫多久一次'));
  await createQuestion(other, '体外驱虫用什么');
  await createQuestion(other, 'An unrelated question');
  const page = await openApp(account, 'community');
  const rows = getButton(page, / answers?\b/);
  await openTab(page, 'Q&A · 1 new');
  await page.getByRole('searchbox').fill('驱虫');
  await expect(rows).toHaveCount(2);
  await chooseOption(page, 'Unanswered');
  await expect(rows).toHaveText([/体外/]);
  await chooseOption(page, 'Mine');
  await expect(rows).toHaveText([/体内/]);
});

test('a blocked author disappears until they are unblocked in Profile', async ({
  server,
  account,
  openApp,
}) => {
  const { text } = await createPost(await createMember(server, 'Spammer'), { text: 'Unwanted advert' });
  const page = await openApp(account, 'community');
  await choosePostAction(page, text, 'Block Spammer');
  await expect(page.getByText(text)).toHaveCount(0);

  await page.goto(`${server.url}/app/profile`);
  await getButton(page, 'Blocked people').click();
  await getButton(page, 'Unblock Spammer').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await page.goto(`${server.url}/app/community`);
  await expect(getPostCard(page, text)).toBeVisible();
});

for (const section of ['Feed', 'Q&A', 'Coupons']) {
  test(`${section} says Offline, then shows progress during a slow retry`, async ({
    server,
    account,
    openApp,
  }) => {
    disconnectApi(server);
    const page = await openApp(account, 'community');
    const offlineHeading = page.getByRole('heading', { name: 'Offline' });
    const progress = page.getByRole('progressbar', { name: 'Loading' });
    await openTab(page, section);
    await expect(offlineHeading).toBeVisible();

    const heldRoutes = [];
    await page.route(/\/(posts|coupons)\?/, (route) => heldRoutes.push(route), { times: 1 });
    server.setFault(undefined);
    await getButton(page, 'Try again').click();
    await expect(progress).toBeVisible();
    await expect.poll(() => heldRoutes.length).toBe(1);
    await heldRoutes[0].continue();
    await expect(progress).toBeHidden();
    await expect(offlineHeading).toBeHidden();
  });
}
