import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';

const SHOWN_STYLE: CSSProperties = { contain: 'layout style' };
const HIDDEN_STYLE: CSSProperties = { ...SHOWN_STYLE, contentVisibility: 'hidden' };

/** Unlike `display: none`, this keeps the layout of hidden `children`, so that showing them only paints them. */
export function Offscreen({ isHidden, children }: { isHidden: boolean; children: ReactNode }): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  // The browser lays out hidden content only when it is measured.
  useEffect(() => void containerRef.current?.firstElementChild?.getBoundingClientRect(), []);
  return (
    <div ref={containerRef} aria-hidden={isHidden} style={isHidden ? HIDDEN_STYLE : SHOWN_STYLE}>
      {children}
    </div>
  );
}
