import type { ComponentType, ReactNode } from 'react';
import { createLazyComponent } from '@/lib/lazyComponent';
import type * as deferred from './deferred';

type DeferredName = keyof typeof deferred;
type DeferredProps<Name extends DeferredName> =
  (typeof deferred)[Name] extends ComponentType<infer Props> ? Props & object : never;

/** The export `name` of `deferred.ts`, loaded on first use. `fallback` shows until then, or if that fails. */
export function deferComponent<Name extends DeferredName>(
  name: Name,
  fallback?: () => ReactNode,
): (props: DeferredProps<Name>) => ReactNode {
  return createLazyComponent(
    async () => (await import('./deferred'))[name] as ComponentType<DeferredProps<Name>>,
    fallback,
  );
}
