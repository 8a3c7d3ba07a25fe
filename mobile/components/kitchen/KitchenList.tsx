import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { PageList, type PageListProps } from '../lists/PageList';
import { Column } from '../ui/Layout';

interface KitchenListProps<Item> extends Omit<PageListProps<Item>, 'getKey' | 'paddingTop'> {
  /** Search and filters, which stay above the list. */
  controls?: ReactNode;
}

export function KitchenList<Item extends { id: string }>({
  controls,
  ...listProps
}: KitchenListProps<Item>): ReactNode {
  return (
    <>
      <Column gap={SPACING.xs} style={styles.controls}>
        {controls}
      </Column>
      <PageList {...listProps} getKey={({ id }) => id} paddingTop={SPACING.xs} />
    </>
  );
}

const styles = StyleSheet.create({ controls: { paddingTop: ROW_GAP, paddingHorizontal: SPACING.md } });
