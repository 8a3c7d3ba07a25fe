import type { BlockedUser } from '@pawmanac/core/community/post';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { useRequestFeedback } from '@/hooks/community/useRequestFeedback';
import { formatMemberName } from '@/lib/community/display';
import { communityApi } from '@/redux/community/api';
import { Button } from '../ui/Button';
import { EmptyNotice } from '../ui/EmptyNotice';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { StackPage } from '../ui/Page';
import { RemoteList } from './RemoteList';

function BlockedUserRow({ userId, displayName }: BlockedUser): ReactNode {
  const { t } = useTranslation();
  const showOutcome = useRequestFeedback();
  const [unblockUser, { isLoading }] = communityApi.useUnblockUserMutation();
  const name = formatMemberName(displayName);
  return (
    <ListRow icon="account-cancel" tone="neutral" title={name}>
      <Button
        variant="secondary"
        label={t('community.blocks.unblock')}
        accessibilityLabel={t('community.blocks.unblockNamed', { name })}
        onPress={() =>
          void showOutcome(unblockUser(userId), { message: t('community.blocks.unblocked', { name }) })
        }
        isBusy={isLoading}
        isCompact
      />
    </ListRow>
  );
}

export function BlockedUsersView(): ReactNode {
  const { t } = useTranslation();
  const request = communityApi.useListBlocksQuery(undefined);
  return (
    <StackPage title={t('community.blocks.title')}>
      <Column gap={0} isFlexible style={styles.list}>
        <RemoteList
          items={request.data?.items}
          request={request}
          keyExtractor={({ userId }) => userId}
          renderItem={(blockedUser) => <BlockedUserRow {...blockedUser} />}
          emptyNotice={
            <EmptyNotice
              icon="account-heart-outline"
              title={t('community.blocks.emptyTitle')}
              message={t('community.blocks.emptyMessage')}
            />
          }
        />
      </Column>
    </StackPage>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: SPACING.sm } });
