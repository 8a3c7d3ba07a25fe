import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { User } from '@pawmanac/core/accounts/user';
import type { Post } from '@pawmanac/core/community/post';
import { newPostSchema, type NewPost } from '@pawmanac/core/community/schemas';
import { createMediaKey } from '@pawmanac/core/media/keys';
import { acceptAnswer } from '@pawmanac/server/community/authorActions';
import { publishPost } from '@pawmanac/server/community/publishPost';
import { reportPost } from '@pawmanac/server/community/safety';
import { preparePhoto } from '@pawmanac/server/media/preparePhoto';
import { saveMedia } from '@pawmanac/server/media/saveMedia';
import { getDateDaysAgo, type DemoHousehold } from './household';

const CAT_PHOTO_PATH = path.join(import.meta.dirname, '../../../test/fixtures/cat.jpg');

export async function seedCommunity({ context, owner, carer }: DemoHousehold): Promise<void> {
  const { catalogs, community } = context.database.stores;
  const createPost = (author: User, fields: Partial<NewPost>): Promise<Post> =>
    publishPost(context, author.id, newPostSchema.parse(fields));

  const advert = await createPost(carer, {
    text: 'A demo advert, reported so that the moderation queue has an entry.',
  });
  await reportPost(context, owner.id, advert.id, 'spam');

  const photoKey = createMediaKey(owner.id, randomUUID(), 'photo');
  await saveMedia(context, owner.id, photoKey, await preparePhoto(CAT_PHOTO_PATH));
  await createPost(carer, { text: 'Three weeks of practice, and Biscuit finally waits at the kerb.' });
  const photoPost = await createPost(owner, {
    text: 'Miso has found the only sunny spot in the flat.',
    mediaKeys: [photoKey],
  });
  await community.setLike(photoPost.id, carer.id, true);

  const solvedQuestion = await createPost(carer, {
    kind: 'question',
    text: 'How do you get a cat used to her carrier?',
  });
  const answer = await createPost(owner, {
    kind: 'answer',
    parentId: solvedQuestion.id,
    text: 'We leave ours open in the living room with a blanket inside. Now she naps in it.',
  });
  await acceptAnswer(context.database, carer.id, solvedQuestion.id, answer.id);
  const openQuestion = await createPost(owner, {
    kind: 'question',
    text: 'Our Labrador finishes his bowl in seconds. What slows yours down?',
  });
  await createPost(carer, {
    kind: 'answer',
    parentId: openQuestion.id,
    text: 'A puzzle bowl worked for us.',
  });
  await createPost(carer, { kind: 'question', text: 'Which brush works for a short-haired cat?' });

  await catalogs.insertItems('coupons', [
    {
      id: randomUUID(),
      title: 'Demo offer: 15% off dry food',
      code: 'DEMO-FOOD15',
      validTo: getDateDaysAgo(-30),
    },
    {
      id: randomUUID(),
      title: 'Demo offer: a free nail trim',
      code: 'DEMO-TRIM',
      validTo: getDateDaysAgo(-365),
    },
  ]);
}
