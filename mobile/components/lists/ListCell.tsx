import { useLayoutEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { LIST_CELL_PROPS } from '@/services/listKeys/listKeys';
import { FocusCountContext } from './RecycledRow';

interface ListCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/**
 * FlashList's `CellRendererComponent`. A layout event can arrive after a search has shortened the
 * list, and FlashList 2.0 throws on the stale index, so events go to the current handler or nowhere.
 */
export function ListCell({ index: _index, onLayout, ...viewProps }: ListCellProps): ReactNode {
  const [focusCount, setFocusCount] = useState(0);
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return (
    <FocusCountContext value={focusCount}>
      <View
        {...viewProps}
        {...LIST_CELL_PROPS}
        onLayout={onLayout && ((event) => currentHandler.current?.(event))}
        onFocus={() => setFocusCount(focusCount + 1)}
      />
    </FocusCountContext>
  );
}
