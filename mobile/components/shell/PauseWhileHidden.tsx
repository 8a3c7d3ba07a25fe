import { SECOND_MS } from '@pawmanac/core/limits';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';
import { useIsTabSelected } from '@/hooks/useIsTabSelected';
import { createPausableStore } from '@/redux/pausableStore';

const CATCH_UP_DELAY_MS = SECOND_MS;

interface PauseWhileHiddenProps {
  /** Keeps the selected tab current under another screen, where a back swipe reveals it before it is focused. */
  updatesWhileCovered?: boolean;
  children: ReactNode;
}

/**
 * Keeps a hidden tab's `children` from rendering on each change, such as each chunk of an import. They catch up
 * when the tab is shown, or when changes have stopped while another tab shows.
 */
export function PauseWhileHidden({
  updatesWhileCovered = false,
  children,
}: PauseWhileHiddenProps): ReactNode {
  const source = useStore();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isTabSelected = useIsTabSelected();
  const isActive = updatesWhileCovered ? isTabSelected : isFocused;
  const { store, pause, resume } = useMemo(() => createPausableStore(source), [source]);

  useLayoutEffect(() => {
    if (isActive) return resume();
    pause();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = source.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(() => navigation.getParent()?.isFocused() && pause(), CATCH_UP_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isActive, navigation, source, pause, resume]);

  return <Provider store={store}>{children}</Provider>;
}
