import type { PostKind } from '@pawmanac/core/community/post';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePostForm } from '@/hooks/community/usePostForm';
import { usePhotoPicker } from '@/hooks/media/usePhotoPicker';
import type { SheetProps } from '@/lib/features';
import { i18n } from '@/lib/i18n';
import type { SubjectIconName } from '@/lib/icons';
import { communityApi } from '@/redux/community/api';
import { PhotosField } from '../media/PhotosField';
import { FormSheet } from '../sheets/FormSheet';
import { Sheet } from '../sheets/Sheet';
import { TextField } from '../sheets/TextField';
import { Banner } from '../ui/Banner';
import { EmptyNotice } from '../ui/EmptyNotice';
import { GuidelinesSheet } from './GuidelinesSheet';
import { RequestNotice } from './RequestNotice';

const ICONS: Record<PostKind, SubjectIconName> = {
  post: 'image-edit',
  question: 'comment-question',
  answer: 'comment-text',
};

function formatComposerTitle({ kind, post }: SheetProps['composer']): string {
  return i18n.t(post ? `community.menu.edit.${kind}` : `community.composer.${kind}.title`);
}

function PostFormSheet(props: SheetProps['composer']): ReactNode {
  const { t } = useTranslation();
  const picker = usePhotoPicker();
  const { form, uploadedFraction } = usePostForm(props);
  const { kind } = props;
  const submitLabel =
    form.isSubmitting && uploadedFraction > 0
      ? t('community.composer.uploading', { percent: Math.round(uploadedFraction * 100) })
      : t(props.post ? 'actions.save' : 'community.composer.submit');
  return (
    <FormSheet
      form={form}
      icon={ICONS[kind]}
      title={formatComposerTitle(props)}
      submitLabel={submitLabel}
      isBusy={picker.isBusy}
    >
      <TextField
        control={form.control}
        name="text"
        label={t(`community.composer.${kind}.label`)}
        placeholder={t(`community.composer.${kind}.placeholder`)}
        hint={t('community.composer.audience')}
        autoFocus={!props.photo}
        readOnly={form.isSubmitting}
        multiline
      />
      <PhotosField
        control={form.control}
        name="photos"
        label={t('community.composer.photos')}
        picker={picker}
      />
      {kind === 'question' && <Banner message={t('community.vetNote')} />}
    </FormSheet>
  );
}

/** Shows the form only to a user who has accepted the guidelines and is not suspended. */
export function ComposerSheet(props: SheetProps['composer']): ReactNode {
  const { t } = useTranslation();
  const request = communityApi.useGetStatusQuery(undefined);
  const status = request.data;
  if (status && !status.isSuspended)
    return status.hasAcceptedGuidelines ? (
      <PostFormSheet {...props} />
    ) : (
      <GuidelinesSheet requiresAcceptance />
    );
  return (
    <Sheet icon={ICONS[props.kind]} title={formatComposerTitle(props)}>
      {status ? (
        <EmptyNotice
          icon="account-cancel-outline"
          title={t('community.suspendedTitle')}
          message={t('community.suspendedMessage')}
        />
      ) : (
        <RequestNotice request={request} />
      )}
    </Sheet>
  );
}
