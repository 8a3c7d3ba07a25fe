import { waitForDelay } from '@pawmanac/core/async';
import {
  createElement,
  startTransition,
  useEffect,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';

const PRELOAD_INTERVAL_MS = 20;

const loaders: (() => Promise<unknown>)[] = [];

/**
 * A component whose code loads on first use. Unlike `React.lazy` it does not suspend, which would
 * delay its first appearance by React's 300 ms fallback throttle.
 */
export function createLazyComponent<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
  fallback?: ComponentType<Props>,
): (props: Props) => ReactNode {
  let loaded: ComponentType<Props> | undefined;
  const loadComponent = async (): Promise<ComponentType<Props>> => (loaded ??= await importComponent());
  loaders.push(loadComponent);

  return function LazyComponent(props) {
    const [state, setState] = useState<{ component?: ComponentType<Props>; error?: Error }>({
      component: loaded,
    });
    useEffect(() => {
      if (!state.component)
        loadComponent().then(
          (component) => startTransition(() => setState({ component })),
          (error: Error) => setState({ error }),
        );
    }, [state.component]);
    const component = state.component ?? fallback;
    if (!component && state.error) throw state.error;
    return component ? createElement(component, props) : null;
  };
}

/** Loads the remaining code in the background, so that no screen needs the network later. */
export async function preloadLazyComponents(signal: AbortSignal): Promise<void> {
  for (const loadComponent of loaders) {
    await waitForDelay(PRELOAD_INTERVAL_MS, signal);
    if (signal.aborted) return;
    // A failure is retried, and reported, when the component is first rendered.
    await loadComponent().catch(() => undefined);
  }
}
