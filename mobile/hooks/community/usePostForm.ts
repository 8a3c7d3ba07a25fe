import { newPostSchema, type NewPost } from '@pawmanac/core/community/schemas';
import type { Attachment } from '@pawmanac/core/media/keys';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetProps } from '@/lib/features';
import { communityApi } from '@/redux/community/api';
import { uploadPhoto } from '@/redux/community/uploadPhoto';
import { useSheetForm, type SheetSubmission } from '../forms/useSheetForm';
import type { ValidatedForm } from '../forms/useValidatedForm';
import { useOverlays } from '../useOverlays';
import { useSession } from '../useSession';

interface PostValues {
  /** A new post gets it at the first attempt. It is then part of the draft, so that a retry cannot post twice. */
  id: string;
  text: string;
  photos: Attachment[];
}

type PostForm = ValidatedForm<PostValues> & SheetSubmission;

export function usePostForm({ kind, parentId, photo, post, onPublished }: SheetProps['composer']): {
  form: PostForm;
  uploadedFraction: number;
} {
  const { t } = useTranslation();
  const session = useSession();
  const { showToast } = useOverlays();
  const [publishPost, publication] = communityApi.usePublishPostMutation();
  const [editPost] = communityApi.useEditPostMutation();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const uploadedKeys = useRef(new Set<string>());

  async function uploadPhotos(photos: readonly Attachment[]): Promise<void> {
    setUploadedFraction(0);
    for (const [index, attachment] of photos.entries()) {
      if (uploadedKeys.current.has(attachment.key)) continue;
      await uploadPhoto(session, attachment, (fraction) =>
        setUploadedFraction((index + fraction) / photos.length),
      );
      uploadedKeys.current.add(attachment.key);
    }
  }

  async function publishDraft(newPost: NewPost, values: PostValues): Promise<void> {
    const id = values.id || session.createId();
    form.setValue('id', id);
    publication.reset();
    await uploadPhotos(values.photos);
    const { error } = await publishPost({ ...newPost, id });
    // An earlier attempt arrived although its reply did not, and the draft has been edited since.
    if (error?.code === 'conflict') form.setValue('id', '');
    if (error) throw error;
    showToast({ message: t('community.composer.published') });
    onPublished?.();
  }

  async function saveEdit({ text, mediaKeys }: NewPost, { id, photos }: PostValues): Promise<void> {
    await uploadPhotos(photos);
    await editPost({ id, text, mediaKeys }).unwrap();
  }

  // A card's image gets a new key on each capture, so all cards share one draft.
  const subject = post?.id ?? parentId ?? (photo?.localUri ? 'card' : photo?.key) ?? '';
  const form: PostForm = useSheetForm<PostValues, typeof newPostSchema>({
    draftKey: `composer:${kind}:${subject}`,
    defaultValues: post
      ? { id: post.id, text: post.text, photos: post.mediaKeys.map((key) => ({ key })) }
      : { id: '', text: '', photos: photo ? [photo] : [] },
    definition: { schema: newPostSchema },
    toInput: ({ text, photos }) => ({ kind, parentId, text, mediaKeys: photos.map(({ key }) => key) }),
    onSubmit: post ? saveEdit : publishDraft,
  });

  const submitError =
    publication.error?.code === 'conflict' ? t('community.composer.alreadyPosted') : form.submitError;
  return { form: { ...form, submitError }, uploadedFraction };
}
