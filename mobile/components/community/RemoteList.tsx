import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, View } from 'react-native';
import { RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { useDebouncedValue } from '@/hooks/community/useDebouncedValue';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { PAGE_LIST_PADDING } from '../ui/Page';
import { RequestNotice, StaleContentBanner, type RequestState } from './RequestNotice';

/** A quicker request shows no spinner over content, so that the screen does not flicker. */
const SLOW_REQUEST_MS = 300;

export interface RemoteListProps<Item> extends Pick<FlashListProps<Item>, 'keyExtractor' | 'onEndReached'> {
  /** Undefined until the first reply. */
  items: readonly Item[] | undefined;
  request: RequestState;
  renderItem: (item: Item) => ReactNode;
  header?: ReactElement;
  emptyNotice: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

/** A list from the server, with pull to refresh and its loading, offline and empty states. */
export function RemoteList<Item>({
  items,
  request,
  renderItem,
  header,
  emptyNotice,
  ...listProps
}: RemoteListProps<Item>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { accent } = useTheme().colors;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isUpdating = request.isFetching && items !== undefined && !isRefreshing;
  const isSlow = useDebouncedValue(isUpdating, SLOW_REQUEST_MS) && isUpdating;

  function refreshItems(): void {
    setIsRefreshing(true);
    void request.refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <View style={styles.frame}>
      {items && request.error && (
        <View style={styles.banner}>
          <StaleContentBanner request={request} />
        </View>
      )}
      <FlashList
        {...listProps}
        data={items ?? []}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshItems}
            tintColor={accent}
            colors={[accent]}
          />
        }
        ListHeaderComponent={header}
        ListEmptyComponent={items ? emptyNotice : <RequestNotice request={request} />}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      />
      {isSlow && <ActivityIndicator aria-label={t('labels.loading')} color={accent} style={styles.spinner} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  frame: { flex: 1 },
  banner: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  content: { ...PAGE_LIST_PADDING, paddingTop: SPACING.sm },
  item: { paddingBottom: ROW_GAP },
  spinner: {
    position: 'absolute',
    bottom: SPACING.xl,
    alignSelf: 'center',
    padding: ROW_GAP,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
