import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestFeedback } from '@/hooks/community/useRequestFeedback';
import { useCloseSheet, useOverlays } from '@/hooks/useOverlays';
import { useStoreSelector } from '@/hooks/useSession';
import { formatMemberName } from '@/lib/community/display';
import type { SheetProps } from '@/lib/features';
import { communityApi } from '@/redux/community/api';
import { Sheet } from '../sheets/Sheet';
import { Button } from '../ui/Button';
import { Typography } from '../ui/Typography';

function AuthorActions({ post }: SheetProps['postMenu']): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { openSheet } = useOverlays();
  const showOutcome = useRequestFeedback();
  const [deletePost, { isLoading }] = communityApi.useDeletePostMutation();
  const [restorePost] = communityApi.useRestorePostMutation();

  function openEditor(): void {
    closeSheet();
    openSheet('composer', { kind: post.kind, parentId: post.parentId, post });
  }

  async function deleteWithUndo(): Promise<void> {
    const action = { label: t('actions.undo'), onPress: () => void showOutcome(restorePost(post.id)) };
    if (await showOutcome(deletePost(post.id), { message: t('community.menu.deleted'), action }))
      closeSheet();
  }

  return (
    <>
      <Button
        variant="neutral"
        icon="create-outline"
        label={t(`community.menu.edit.${post.kind}`)}
        onPress={openEditor}
      />
      <Button
        variant="dangerSoft"
        icon="trash-outline"
        label={t(`community.menu.delete.${post.kind}`)}
        isBusy={isLoading}
        onPress={() => void deleteWithUndo()}
      />
    </>
  );
}

function ReaderActions({ post }: SheetProps['postMenu']): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { openSheet } = useOverlays();
  const showOutcome = useRequestFeedback();
  const [blockUser, { isLoading }] = communityApi.useBlockUserMutation();
  const [unblockUser] = communityApi.useUnblockUserMutation();
  const name = formatMemberName(post.authorName);

  function openReport(): void {
    closeSheet();
    openSheet('postReport', { post });
  }

  async function blockWithUndo(): Promise<void> {
    const action = { label: t('actions.undo'), onPress: () => void showOutcome(unblockUser(post.authorId)) };
    const message = t('community.blocks.blocked', { name });
    if (await showOutcome(blockUser(post.authorId), { message, action })) closeSheet();
  }

  return (
    <>
      <Button
        variant="neutral"
        icon="flag-outline"
        label={t('community.report.title')}
        onPress={openReport}
      />
      <Button
        variant="dangerSoft"
        icon="ban-outline"
        label={t('community.blocks.block', { name })}
        isBusy={isLoading}
        onPress={() => void blockWithUndo()}
      />
      <Typography variant="caption" color="muted" isCentered>
        {t('community.blocks.explanation')}
      </Typography>
    </>
  );
}

export function PostMenuSheet({ post }: SheetProps['postMenu']): ReactNode {
  const { t } = useTranslation();
  const isAuthor = useStoreSelector((state) => state.account.user.id === post.authorId);
  return (
    <Sheet icon="dots-horizontal-circle" title={t('community.menu.title')}>
      {isAuthor ? <AuthorActions post={post} /> : <ReaderActions post={post} />}
    </Sheet>
  );
}
