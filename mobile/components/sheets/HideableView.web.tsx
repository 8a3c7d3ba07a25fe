import { useImperativeHandle, useRef, type CSSProperties, type ReactNode, type Ref } from 'react';
import type { Hideable } from '@/hooks/forms/useSheetForm';

const STYLE: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  willChange: 'opacity',
};

/** Fills its parent. Hiding it changes a compositor layer, without rendering or repainting `children`. */
export function HideableView({ ref, children }: { ref?: Ref<Hideable>; children: ReactNode }): ReactNode {
  const elementRef = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ hide: () => elementRef.current?.style.setProperty('opacity', '0') }), []);
  return (
    <div ref={elementRef} style={STYLE}>
      {children}
    </div>
  );
}
