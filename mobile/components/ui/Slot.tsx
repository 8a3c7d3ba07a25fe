import { createElement, type ComponentType, type ReactNode } from 'react';
import { useFeatures } from '@/hooks/useFeatures';
import { sortByOrder, type SlotProps } from '@/lib/features';

/** Renders what the features contribute to the extension point `name`. */
export function Slot<Name extends keyof SlotProps>({
  name,
  props,
}: {
  name: Name;
  props: SlotProps[Name];
}): ReactNode {
  const contributions = useFeatures().flatMap<{ order: number; component: ComponentType<SlotProps[Name]> }>(
    ({ slots }) => slots?.[name] ?? [],
  );
  return sortByOrder(contributions).map(({ component }, index) =>
    createElement(component, { ...props, key: index }),
  );
}
