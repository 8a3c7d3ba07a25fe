import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, View } from 'react-native';
import { RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { PageList, type PageListProps } from '../lists/PageList';
import { RequestNotice, StaleContentBanner, type RequestState } from './RequestNotice';

/** A quicker request shows no spinner over content, so that the screen does not flicker. */
const SLOW_REQUEST_MS = 300;

export interface RemoteListProps<Item> extends Pick<PageListProps<Item>, 'onEndReached' | 'ref'> {
  /** Undefined until the first reply. */
  items: readonly Item[] | undefined;
  request: RequestState;
  keyExtractor: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactElement;
  emptyNotice: ReactElement;
}

/** A list from the server, with pull to refresh and its loading, offline and empty states. */
export function RemoteList<Item>({
  items,
  request,
  keyExtractor,
  renderItem,
  emptyNotice,
  onEndReached,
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
      <PageList
        {...listProps}
        items={items ?? []}
        getKey={keyExtractor}
        renderRow={renderItem}
        pageSize={Infinity}
        onEndReached={onEndReached}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshItems}
            tintColor={accent}
            colors={[accent]}
          />
        }
        emptyNotice={items ? emptyNotice : <RequestNotice request={request} />}
        paddingTop={SPACING.sm}
        rowGap={ROW_GAP}
        headerGap={0}
      />
      {isSlow && <ActivityIndicator aria-label={t('labels.loading')} color={accent} style={styles.spinner} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  frame: { flex: 1 },
  banner: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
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
