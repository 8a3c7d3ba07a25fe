import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { RefreshControl } from 'react-native';
import { communityApi } from '@/redux/community/api';
import { enterText, pressLabel, renderApp, TEST_USER } from './support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const STATUS = { hasAcceptedGuidelines: true, isSuspended: false, newAnswerCount: 0 };

function buildPost(fields: object) {
  return {
    id: randomUUID(),
    authorId: randomUUID(),
    authorName: 'Author',
    kind: 'post',
    parentId: null,
    mediaKeys: [],
    hidden: false,
    createdAt: new Date().toISOString(),
    likeCount: 0,
    isLiked: false,
    answerCount: 0,
    acceptedAnswerId: null,
    newAnswerIds: [],
    ...fields,
  };
}

function buildReplies(postFields: object, status = STATUS) {
  return { 'GET /community/status': status, 'GET /posts': { items: [buildPost(postFields)], next: null } };
}

describe('community', () => {
  // RTK Query would otherwise expire its cache on a timer, after jest has torn the environment down.
  afterEach(async () => {
    const { store } = await jest.requireMock('@/redux/session').openSession.mock.results[0].value;
    screen.unmount();
    store.dispatch(communityApi.util.resetApiState());
    await new Promise(requestAnimationFrame);
  });

  test('the feed says Offline when the server is unreachable', async () => {
    await renderApp('community');
    expect(await screen.findByRole('heading', { name: 'Offline' })).toBeOnTheScreen();
  });

  test('pulling the feed down loads new posts', async () => {
    const replies = buildReplies({ text: 'Older post' });
    await renderApp('community', { replies });
    await screen.findByText('Older post');
    Object.assign(replies, buildReplies({ text: 'Newer post' }));
    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(await screen.findByText('Newer post')).toBeOnTheScreen();
  });

  test.each([
    [{ hasAcceptedGuidelines: false }, 'I agree'],
    [{ isSuspended: true }, 'You can’t post right now'],
  ])('with the status %j the composer shows %j', async (status, text) => {
    await renderApp('community', { replies: buildReplies({ text: 'A post' }, { ...STATUS, ...status }) });
    await pressLabel('New post');
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('an edited post shows its new text and a mark', async () => {
    const fields = { id: randomUUID(), authorId: TEST_USER.id };
    const replies = buildReplies({ ...fields, text: 'A tpyo' });
    await renderApp('community', { replies });
    await pressLabel('More options');
    await pressLabel('Edit post');
    await screen.findByDisplayValue('A tpyo');
    await enterText('Your post', 'No typo');
    const edited = buildPost({ ...fields, text: 'No typo', editedAt: new Date().toISOString() });
    Object.assign(replies, buildReplies(edited), { [`PATCH /posts/${fields.id}`]: edited });
    await pressLabel('Save');
    expect(await screen.findByText('Just now · Edited')).toBeOnTheScreen();
  });

  test('a failed post keeps its text', async () => {
    await renderApp('community', { replies: buildReplies({ text: 'A post' }) });
    await pressLabel('New post');
    await enterText('Your post', 'Not sent yet');
    await pressLabel('Post');
    await screen.findByText(/^Can’t connect/);
    expect(screen.getByDisplayValue('Not sent yet')).toBeOnTheScreen();
  });

  test('a post can be reported without a reason', async () => {
    const id = randomUUID();
    await renderApp('community', {
      replies: { ...buildReplies({ id, text: 'A post' }), [`POST /posts/${id}/report`]: '' },
    });
    await pressLabel('More options');
    await pressLabel('Report');
    await pressLabel('Send report');
    expect(await screen.findByText('Thanks. A moderator will take a look.')).toBeOnTheScreen();
  });

  test('a question shows the number of its new answers', async () => {
    await renderApp('community', {
      replies: buildReplies({ text: 'Why?', answerCount: 2, newAnswerIds: [randomUUID()] }),
    });
    await pressLabel('Q&A');
    expect(await screen.findByLabelText('Why? · 2 answers · 1 new')).toBeOnTheScreen();
  });

  test('the asker is offered to accept an answer', async () => {
    const question = buildPost({ kind: 'question', text: 'Why?', authorId: TEST_USER.id });
    const replies = {
      ...buildReplies({ kind: 'answer', text: 'Because' }),
      [`GET /posts/${question.id}`]: question,
    };
    await renderApp(`community/questions/${question.id}`, { replies });
    expect(await screen.findByLabelText('Accept answer')).toBeOnTheScreen();
  });

  test("a coupon's code is copied to the clipboard", async () => {
    const coupon = { id: randomUUID(), title: 'Offer', code: 'PAWS10', validTo: '2990-01-01' };
    await renderApp('community', { replies: { 'GET /coupons': { items: [coupon] } } });
    await pressLabel('Coupons');
    await pressLabel('Copy code PAWS10');
    expect(setStringAsync).toHaveBeenCalledWith('PAWS10');
  });

  test('a blocked user can be unblocked from the list', async () => {
    const items = [{ userId: randomUUID(), displayName: 'Spammer' }];
    await renderApp('community/blocked', { replies: { 'GET /blocks': { items } } });
    expect(await screen.findByLabelText('Unblock Spammer')).toBeOnTheScreen();
  });
});
